import { parseFormula } from '../../../domain/formulas/parseFormula.js';
import { joinedBy } from '../../../domain/xlsform/formulas.js';
import { EXTRA, fromJsonCell } from '../extraColumns.js';
import { takeLimits } from './limits.js';
import { readFormula, readParameters } from './rowTypes.js';
import { takeCodes } from './specialValues.js';

/** A range question's `start`, `end` and `step`, as written. */
export const rangeOf = ({ parameters }) => {
  const { start = '1', end = '10', step = '1' } = Object.fromEntries(readParameters(parameters));
  return { start, end, step };
};

const rangeConstraint = (cells) => {
  const { start, end, step } = rangeOf(cells);
  const [low, high] = Number(start) > Number(end) ? [end, start] : [start, end];
  const within = `. >= ${low} and . <= ${high}`;
  if (Math.abs(step) === 1 && Number.isInteger(Number(start))) return within;
  const steps = `(. - ${start}) div ${step}`;
  return `${within} and round(${steps}, 6) = round(${steps})`;
};

const declaredIn = (cells) =>
  [fromJsonCell(cells[EXTRA.specialValues])]
    .flat()
    .filter((special) => Number.isFinite(special?.value) && typeof special.label === 'string');

/** The requirements that are left, each part as its author wrote it. */
const formulaOf = (requirements, source) =>
  requirements
    .map((alternatives) => {
      const text = alternatives.map(({ start, end }) => source.slice(start, end)).join(' or ');
      return alternatives.length > 1 && requirements.length > 1 ? `(${text})` : text;
    })
    .join(' and ');

/** A constraint as the requirements that must all hold, each a list of alternatives. */
const requirementsOf = (tree) => joinedBy('and', tree).map((part) => joinedBy('or', part));

/**
 * Splits a row's constraint into the field's `limits` (bounds, exclusive options and special values)
 * and the `formula` that is left to check. `guessed` are the special values that nobody declared.
 */
export const readConstraint = ({ row: { cells }, kind }, field, values) => {
  const ofType = kind.isRange ? rangeConstraint(cells) : kind.constraint;
  const sources = [ofType, readFormula(cells.constraint)].filter((one) => one && one !== 'true()');
  const source = sources.length > 1 ? `${sources[0]} and (${sources[1]})` : sources[0];
  const tree = source && parseFormula(source).tree;
  if (!tree) return { limits: {}, guessed: [], formula: source };

  const written = requirementsOf(tree);
  const declared = new Map(declaredIn(cells).map((special) => [special.value, special]));
  const { codes, requirements, range } =
    field.type === 'number'
      ? takeCodes(written, field, [...declared.keys()])
      : { codes: [], requirements: written };
  // Without its codes, `(a and b) or . = 99` is two requirements.
  const split = requirements.flatMap((one) => (one.length > 1 ? [one] : requirementsOf(one[0])));
  const { limits, rest } = takeLimits(split, field, values);
  if (codes.length > 0) {
    for (const side of ['min', 'max'])
      if (Number.isFinite(range[side])) limits[side] ??= range[side];
    limits.specialValues = codes.map(
      (value) => declared.get(value) ?? { value, label: `${value}` },
    );
  }
  return {
    limits,
    guessed: codes.filter((code) => !declared.has(code)),
    formula: Object.keys(limits).length > 0 ? formulaOf(rest, source) : source,
  };
};
