import { comparisonsIn } from '../../../domain/forms/conditions.js';
import { isSet } from '../../../domain/forms/values.js';
import { codesOf } from '../expression/logic.js';
import { joinAll, joinAny, numberLiteral, toXPath } from '../expression/toXPath.js';
import { EXTRA, toJsonCell } from '../extraColumns.js';
import { escapeMarkup } from '../markup.js';

const BOUNDED = {
  number: '.',
  date: '.',
  text: 'string-length(.)',
  multiselect: 'count-selected(.)',
};

const boundLiteral = (bound) => {
  if (typeof bound === 'number') return numberLiteral(bound);
  return bound === 'today' ? 'today()' : `date('${bound}')`;
};

const boundsOf = ({ type, min, max }) => {
  const limit = (operator, bound) =>
    BOUNDED[type] &&
    isSet(bound) && { text: `${BOUNDED[type]} ${operator} ${boundLiteral(bound)}` };
  return joinAll([limit('>=', min), limit('<=', max)]);
};

/** A check is skipped when a field that it compares with is blank or special. */
const checkOf = (rule, scope) => {
  const others = new Set(comparisonsIn(rule).flatMap(({ otherField }) => otherField ?? []));
  others.delete(scope.self);
  const skips = [...others].flatMap((key) =>
    ["''", ...codesOf(scope.fieldOf(key)).map(numberLiteral)].map((value) => ({
      text: `\${${key}} = ${value}`,
    })),
  );
  return joinAny([...skips, toXPath(rule, scope)]);
};

/** An exclusive option must stand alone, and is then exempt from the bounds. */
const choiceRules = (field, scope) => {
  const exclusive = (field.exclusiveOptions ?? []).filter((value) => field.options.includes(value));
  const chosen = exclusive.map((value) => toXPath({ field: field.key, op: 'has', value }, scope));
  const bounds = boundsOf(field);
  return [
    ...chosen.map(({ text }) => ({ text: `not(${text} and count-selected(.) > 1)` })),
    field.min > 1 ? joinAny([...chosen, bounds]) : bounds,
  ];
};

const jsonCell = (list) => (list.length > 0 ? toJsonCell(list) : undefined);

/** The cells that say which answers a field accepts. */
export const constraintCells = (field, formScope) => {
  if (field.type === 'note') return {};
  const scope = { ...formScope, self: field.key };
  const checks = (field.checks ?? []).map(({ rule, message }) => ({
    ...checkOf(rule, scope),
    message,
  }));
  const limits = field.type === 'multiselect' ? choiceRules(field, scope) : [boundsOf(field)];
  const codes = codesOf(field).map((code) => ({ text: `. = ${numberLiteral(code)}` }));
  return {
    constraint: joinAny([joinAll([...limits, ...checks]), ...codes])?.text,
    constraint_message: escapeMarkup(checks.map(({ message }) => message).join('\n')),
    [EXTRA.checks]: jsonCell(checks.map(({ text, message }) => ({ constraint: text, message }))),
    [EXTRA.specialValues]: jsonCell(codes.length > 0 ? field.specialValues : []),
  };
};
