import { isSet } from '../forms/values.js';
import { numberLiteral } from '../formulas/literals.js';
import { entryOf } from '../memoize.js';

/** An import makes a new form, so its report is about that form's first version. */
export const IMPORTED_VERSION = 1;

/** What an entry of an import report can mean for the form, the most pressing first. */
export const REPORT_EFFECTS = ['mustFix', 'toConfirm', 'changed', 'leftOut', 'info'];

/** Whether an entry of an import report asks for the file `params.file`. */
export const asksForFile = ({ code }) => code === 'listFileMissing' || code === 'pictureMissing';

/** The files that a report asks for, as `{ name, kind, usedBy }`, lists first. */
export const filesAskedIn = (report) =>
  report
    .filter(asksForFile)
    .map(({ effect, params, label, name }) => ({
      name: params.file,
      kind: effect === 'mustFix' ? 'list' : 'picture',
      usedBy: label ?? name,
    }))
    .sort((one, other) => (one.kind !== 'list') - (other.kind !== 'list'));

/** The numbers that these entries say were taken for special values. */
export const guessedValuesIn = (entries) =>
  entries.filter(({ code }) => code === 'specialValue').map(({ params }) => params.value);

/**
 * Gathers a report's `entries` by the workbook row that they are about, under the most pressing
 * effect among them. Those that ask for a file are left to the screen that takes files.
 */
export const reportRowsOf = (report) => {
  const rows = new Map();
  for (const entry of report.filter((one) => !asksForFile(one))) {
    entryOf(rows, `${entry.sheet} ${entry.row} ${entry.name}`, () => []).push(entry);
  }
  return [...rows].map(([id, entries]) => {
    const effect = REPORT_EFFECTS.find((one) => entries.some((entry) => entry.effect === one));
    return { ...entries[0], id, effect, entries };
  });
};

/**
 * The changes that make one of a field's special values an ordinary amount. The bounds widen to take
 * it in, and a check goes on refusing the numbers between.
 */
export const asAmount = (field, value) => {
  const { min, max, limitMessage, translations } = field;
  const isIt = `. = ${numberLiteral(value)}`;
  const checks = (field.checks ?? []).map(({ rule, ...check }) => ({
    ...check,
    rule:
      'formula' in rule
        ? { formula: `${rule.formula} or ${isIt}` }
        : { any: [rule, { formula: isIt }] },
  }));
  const changes = {
    checks,
    specialValues: field.specialValues.filter((one) => one.value !== value),
  };
  const isAbove = isSet(max) && value > max;
  if (!isAbove && !(isSet(min) && value < min)) return changes;

  const within = isAbove ? `. <= ${numberLiteral(max)}` : `. >= ${numberLiteral(min)}`;
  const messages = Object.entries(translations ?? {})
    .filter(([, texts]) => texts.limitMessage)
    .map(([language, texts]) => [language, { message: texts.limitMessage }]);
  const gap = {
    rule: { formula: `${within} or ${isIt}` },
    ...(limitMessage && { message: limitMessage }),
    ...(messages.length > 0 && { translations: Object.fromEntries(messages) }),
  };
  return { ...changes, [isAbove ? 'max' : 'min']: value, checks: [gap, ...checks] };
};
