import { rowTitleAt, shortened } from '../../../domain/answers/overview';
import { isBlank, specialValueOf } from '../../../domain/answers/values';
import { hasOptions } from '../../../domain/forms/fieldTypes';
import { outlineOf } from '../../../domain/forms/outline';
import { textIn } from '../../../domain/forms/texts';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { t } from '../../i18n';
import { formatDate, formatExact, formatFacts } from '../../i18n/format';

// Answers and their questions in words. A `source` is `{ form, reading, language }`, where `reading`
// is the engine's filling, or its reading of a stored record.

/** A label may hold a whole consent script, which nobody needs to read again beside its answer. */
const MAX_LABEL_LENGTH = 400;

const DATE_PARTS = { month: { month: 'long', year: 'numeric' }, year: { year: 'numeric' } };

/** A question's label or a repeat's title, with the answers that it quotes. Its key stands in for none. */
export const labelAt = ({ form, reading }, path) => {
  const { key, field, section } = outlineOf(form).nodeOf(path.at(-1));
  const label = field
    ? reading.plainTextOf(field, 'label', path) || reading.plainTextOf(field, 'hint', path)
    : reading.plainTextOf(section, 'title', path.slice(0, -1)) || t('fill.rows.untitled');
  return label?.trim() || key;
};

/** The labels of these notes, those that show, on one line. */
export const captionAt = ({ reading }, nodes, rowPath) =>
  formatFacts(
    ...nodes.map(({ key, field }) => {
      const path = [...rowPath, key];
      return reading.isShown(path) && reading.plainTextOf(field, 'label', path);
    }),
  );

export const rowNameAt = (source, rowPath) =>
  rowTitleAt(source, rowPath) || t('fill.rows.numbered', { number: rowPath.at(-1) + 1 });

/** The names of the rows that a path lies in, outermost first. */
export const rowNamesAround = (source, path) =>
  formatFacts(
    ...path.map((step, at) => typeof step === 'number' && rowNameAt(source, path.slice(0, at + 1))),
  );

/** A language's name without its code, unless only the code tells it from one of the `others`. */
export const languageTitle = (name, others = []) => {
  const bare = (text) => text.replace(/\s*\([\w-]+\)\s*$/, '') || text;
  return others.some((other) => other !== name && bare(other) === bare(name)) ? name : bare(name);
};

/** A time reads as it did on the clock where it was entered. */
const wordsFor = (source, field, path, value) => {
  if (hasOptions(field)) {
    return [value]
      .flat()
      .map((one) => source.reading.labelAt(path, one))
      .join('\n');
  }
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  const special = specialValueOf(field, value);
  if (special) return textIn(special, 'label', source.language);
  if (field.type === 'text' || typeof value !== 'string') return String(formatExact(value));
  if (isCalendarDate(value)) return formatDate(value, DATE_PARTS[field.precision]);
  const [, date, time] = /^(?:([\d-]{10})T)?(\d\d:\d\d)\S*$/.exec(value) ?? [];
  if (isCalendarDate(date)) return `${formatDate(date)}, ${time}`;
  return field.type === 'time' ? (time ?? value) : value;
};

/** Answer's props for what stands at `path`. */
export const describeAnswer = (source, path, value = source.reading.valueAt(path)) => {
  const { field } = outlineOf(source.form).nodeOf(path.at(-1));
  const isInWords = !isBlank(value) && !['gps', 'photo'].includes(field.type);
  const text = isInWords ? wordsFor(source, field, path, value) : undefined;
  return { field, value, text, label: shortened(labelAt(source, path), MAX_LABEL_LENGTH) };
};
