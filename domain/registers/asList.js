import { listNamed, valueColumnOf } from '../forms/lists.js';
import { oncePerObject } from '../memoize.js';
import { isActive, LABEL } from './register.js';

// To the engine, a register is one more list.

export const columnsOf = ({ properties }) => ['name', LABEL, ...properties];

/** The lists of a form that stand for registers. */
export const registerListsOf = (form) => form?.lists?.filter(({ register }) => register) ?? [];

/** The key of the register whose entries a question chooses, if it does. */
export const registerPickedBy = (form, field) =>
  field?.type.endsWith('select') && valueColumnOf(field) === 'name'
    ? listNamed(form, field.list)?.register
    : undefined;

const unlistedLabelsIn = (entries) => {
  const former = entries.filter((entry) => !isActive(entry));
  const labels = new Map(former.length > 0 ? entries.map(({ id, label }) => [id, label]) : []);
  return new Map(former.map(({ id, mergedInto }) => [id, labels.get(mergedInto ?? id)]));
};

/**
 * Entries as a list's `columns` and `rows`. Those that are no longer offered are in `unlistedLabels`,
 * since earlier records still name them.
 */
export const tableOfEntries = (register, entries) => ({
  columns: columnsOf(register),
  personal: register.personal,
  rows: entries
    .filter(isActive)
    .map(({ id, label, properties }) => [
      id,
      label,
      ...register.properties.map((name) => properties[name] ?? ''),
    ]),
  unlistedLabels: unlistedLabelsIn(entries),
});

const lastLoaded = oncePerObject(() => ({ tables: [] }));

/**
 * The form with its registers' rows in place. `readTable(key)` gives a `tableOfEntries`, if it can.
 * It is the same object while the tables are, since the engine compiles each form object anew.
 */
export const withRegisterRows = async (form, readTable) => {
  if (registerListsOf(form).length === 0) return form;
  const tables = await Promise.all(
    form.lists.map(({ register }) => register && readTable(register)),
  );
  const last = lastLoaded(form);
  if (!last.form || tables.some((table, at) => table !== last.tables[at])) {
    const load = (list, at) =>
      list.register ? { columns: ['name', LABEL], rows: [], ...list, ...tables[at] } : list;
    Object.assign(last, { tables, form: { ...form, lists: form.lists.map(load) } });
  }
  return last.form;
};

const lastMarked = oncePerObject(() => ({}));

/** The form with the present `columns` and `personal` marks of those of its registers that have any. */
export const withPersonalMarks = (form, registers) => {
  const marks = (form.lists ?? []).map((list) => {
    const register = registers.find(({ key }) => key === list.register);
    return (
      register?.personal.length > 0 && { columns: columnsOf(register), personal: register.personal }
    );
  });
  if (!marks.some(Boolean)) return form;
  const [last, signature] = [lastMarked(form), JSON.stringify(marks)];
  if (last.signature !== signature) {
    const lists = form.lists.map((list, at) => (marks[at] ? { ...list, ...marks[at] } : list));
    Object.assign(last, { signature, form: { ...form, lists } });
  }
  return last.form;
};

export const lacksFile = ({ files }, { file, rows }) =>
  Boolean(file) && !rows && !files?.some(({ name }) => name === file);

/** Makes each list whose file the form lacks stand for the register of that name, if there is one. */
export const withRegistersLinked = (form, registers) => {
  const link = (list) => {
    const found =
      lacksFile(form, list) &&
      registers.find(({ key }) => key.toLowerCase() === list.name.toLowerCase());
    return found ? { name: list.name, register: found.key, columns: columnsOf(found) } : list;
  };
  return form.lists ? { ...form, lists: form.lists.map(link) } : form;
};
