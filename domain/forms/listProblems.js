import { hasOptions } from './fieldTypes.js';
import { listNamed, tableOf, valueColumnOf } from './lists.js';
import { outlineOf } from './outline.js';
import { isSet, repeatsIn } from './values.js';

const problem = (code, params = {}) => ({ code, params });

/** Problems with where a select takes its choices from, when that is a list or a repeat. */
export const choiceSourceProblems = (form, field) => {
  const { list, choicesFrom } = field;
  if (!hasOptions(field)) return [];
  if (choicesFrom) {
    const node = outlineOf(form).nodeOf(choicesFrom);
    return node?.field && node.repeat ? [] : [problem('choicesNotFromRows')];
  }
  if (!list) return [];
  if (!listNamed(form, list)) return [problem('unknownList', { list })];
  const { columns, rowCount } = tableOf(form, list) ?? {};
  const column = valueColumnOf(field);
  if (rowCount === 0 && !listNamed(form, list).register) return [problem('emptyList', { list })];
  return columns && !columns.includes(column) ? [problem('listLacksColumn', { list, column })] : [];
};

/** Problems with a form's lists themselves. */
export const listProblems = (form) => {
  const lists = form.lists ?? [];
  return [
    ...repeatsIn(lists.map(({ name }) => name)).map((list) => problem('duplicateList', { list })),
    ...lists
      .filter(({ name, file }) => isSet(file) && !tableOf(form, name))
      .map(({ name, file }) => problem('listFileMissing', { list: name, file })),
  ];
};
