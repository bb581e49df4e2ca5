import { specialValueOf } from '../answers/values.js';
import { hasOptions } from '../forms/fieldTypes.js';
import { yesAndNoIn } from '../forms/languages.js';
import { choiceLabel } from '../forms/lists.js';
import { textIn } from '../forms/texts.js';
import { entryOf } from '../memoize.js';

/** Makes a function that gives a field's answer with labels in place of codes, if it has codes. */
export const labellerFor = (form, field, language) => {
  if (hasOptions(field)) {
    const labels = new Map();
    const labelOf = (code) => entryOf(labels, code, () => choiceLabel(form, field, code, language));
    return (answer) => (Array.isArray(answer) ? answer.map(labelOf).join('; ') : labelOf(answer));
  }
  if (field.type === 'yesno' || field.type === 'calculated') {
    const [yes, no] = yesAndNoIn(language);
    return (answer) => (typeof answer === 'boolean' ? (answer && yes) || no : answer);
  }
  if (!field.specialValues) return undefined;
  return (answer) => {
    const special = specialValueOf(field, answer);
    return special ? textIn(special, 'label', language) : answer;
  };
};

const wordingOf = ({ heading, label = heading, option, part }) =>
  [label, option?.label ?? part].filter(Boolean).join(' / ').replace(/\s+/g, ' ');

/** A table headed by its questions' wording. Columns that read alike also keep their own name. */
export const withWordedHeadings = (table) => {
  const uses = new Map();
  const usesOf = (column) => entryOf(uses, wordingOf(column).toLowerCase(), () => []);
  table.columns.forEach((column) => usesOf(column).push(column));
  const headingOf = (column) =>
    column.label && usesOf(column).length > 1
      ? `${wordingOf(column)} (${column.heading})`
      : wordingOf(column);
  const columns = table.columns.map((column) => ({ ...column, heading: headingOf(column) }));
  return { ...table, columns };
};
