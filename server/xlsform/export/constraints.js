import { isSet } from '../../../domain/forms/values.js';
import { conditionToFormula } from '../../../domain/formulas/conditionToFormula.js';
import { numberLiteral, textLiteral } from '../../../domain/formulas/literals.js';
import { parseFormula } from '../../../domain/formulas/parseFormula.js';

const BOUNDED = {
  number: '.',
  date: '.',
  text: 'string-length(.)',
  multiselect: 'count-selected(.)',
};

/** Joins formulas. Brackets go around each that is joined by the other operator. */
const joined = (operator, formulas) => {
  const parts = formulas.filter(Boolean);
  const other = operator === 'and' ? 'or' : 'and';
  const isLoose = (part) => parts.length > 1 && parseFormula(part).tree?.op === other;
  return parts.map((part) => (isLoose(part) ? `(${part})` : part)).join(` ${operator} `);
};

const boundLiteral = (bound) => {
  if (typeof bound === 'number') return numberLiteral(bound);
  return bound === 'today' ? 'today()' : `date('${bound}')`;
};

const boundsOf = ({ type, min, max }) => {
  const limit = (operator, bound) =>
    BOUNDED[type] && isSet(bound) && `${BOUNDED[type]} ${operator} ${boundLiteral(bound)}`;
  return joined('and', [limit('>=', min), limit('<=', max)]);
};

/** An exclusive option must stand alone, and is then exempt from the bounds. */
const limitsOf = (field) => {
  const exclusive = field.type === 'multiselect' ? (field.exclusiveOptions ?? []) : [];
  const chosen = exclusive.map((value) => `selected(., ${textLiteral(value)})`);
  return [
    ...chosen.map((one) => `not(${one} and count-selected(.) > 1)`),
    field.min > 1 ? joined('or', [...chosen, boundsOf(field)]) : boundsOf(field),
  ];
};

/** The one formula that accepts the answers which a field's limits and checks do. */
export const constraintOf = (field, form) => {
  const checks = (field.checks ?? []).map(({ rule }) =>
    conditionToFormula(rule, form, { self: field.key, isCheck: true }),
  );
  const ordinary = joined('and', [...limitsOf(field), ...checks]);
  const specials = field.type === 'number' ? (field.specialValues ?? []) : [];
  const codes = specials.map(({ value }) => `. = ${numberLiteral(value)}`);
  return ordinary && joined('or', [ordinary, ...codes]);
};
