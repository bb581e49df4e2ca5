import { importWorkbook } from '../../server/xlsform/import/importWorkbook.js';
import { choicesOf, workbookOf } from './workbooks.js';

const CHOICES = choicesOf({ yn: ['yes', 'no'], crops: ['maize', 'rice', 'none'] });

/** A survey row, labelled with its name. */
export const row = (type, name, more) => ({ type, name, label: name, ...more });

/** Imports these survey rows. Adds the fields `byKey`, and the report as short `lines`. */
export const imported = (survey, sheets, options) => {
  const { form, report } = importWorkbook(
    workbookOf({ survey, choices: CHOICES, ...sheets }),
    options,
  );
  const lines = report.map((entry) => `${entry.row} ${entry.name} ${entry.code}`);
  return {
    ...form,
    report,
    lines,
    byKey: Object.fromEntries(form.fields.map((one) => [one.key, one])),
  };
};

export const is = (field, value) => ({ field, op: 'eq', value });
