import { choiceLabel } from '../../../domain/forms/lists';
import { outlineOf } from '../../../domain/forms/outline';
import { plainTextIn } from '../../../domain/forms/texts';
import { oncePerObject } from '../../../domain/memoize';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { t } from '../../i18n';
import { formatDate, formatExact } from '../../i18n/format';

/** Stands in a sentence for what has not been chosen yet. */
export const UNFINISHED = '…';

const LONGEST_NAME = 80;

/** What to call a field or a section: the start of its wording, or else its key. */
export const nameOfEntry = oncePerObject((entry) => {
  const text = (plainTextIn(entry, 'label') || plainTextIn(entry, 'title'))
    .replace(/\s+/g, ' ')
    .trim();
  return (
    (text.length > LONGEST_NAME ? `${text.slice(0, LONGEST_NAME).trim()}…` : text) || entry.key
  );
});

export const quoted = (text) => t('builder.conditions.quoted', { text });

/** The question or section with this key, as a sentence names it. */
export const quotedName = (form, key) => {
  const node = key && outlineOf(form).nodeOf(key);
  return node ? quoted(nameOfEntry(node.field ?? node.section)) : UNFINISHED;
};

/** A question or a repeat of the outline as a picker's option. */
export const pickerOption = ({ key, field, section, index }) => ({
  value: key,
  label: field
    ? `${index + 1}. ${nameOfEntry(field)}`
    : t('builder.conditions.rowsOf', { name: nameOfEntry(section) }),
});

/** A possible answer to a field, in words. */
export const valueName = (form, field, value) => {
  if ((value ?? '') === '') return UNFINISHED;
  if (Array.isArray(value)) return value.map((one) => valueName(form, field, one)).join(', ');
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (field?.options || field?.list) return choiceLabel(form, field, String(value));
  const special = field?.specialValues?.find((code) => code.value === value)?.label;
  return special || (isCalendarDate(value) ? formatDate(value) : formatExact(value));
};
