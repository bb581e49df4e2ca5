import { EXTRA, fromJsonCell } from '../extraColumns.js';
import { readConstraint } from './readConstraint.js';
import { readParameters } from './rowTypes.js';

const DEFAULT_MESSAGE = 'This answer is not allowed.';

const listIn = (cell, fits) => [fromJsonCell(cell)].flat().filter((entry) => entry && fits(entry));

const isText = (value) => typeof value === 'string' && value.trim() !== '';

/** A range question's limits, as the constraint that says the same. */
const rangeConstraint = (cells) => {
  const { start = '1', end = '10' } = readParameters(cells.parameters);
  const [low, high] = Number(start) > Number(end) ? [end, start] : [start, end];
  return `. >= ${low} and . <= ${high}`;
};

/** The field settings that a row's constraint gives. What it cannot give is reported. */
export const constraintSettings = ({ row, kind, message }, scope, report) => {
  const { cells } = row;
  const sources = [
    kind.isRange ? rangeConstraint(cells) : kind.constraint,
    cells.constraint,
  ].filter(Boolean);
  if (sources.length === 0) return {};
  const source = sources.length > 1 ? sources.map((one) => `(${one})`).join(' and ') : sources[0];
  const listedChecks = listIn(
    cells[EXTRA.checks],
    (one) => isText(one.constraint) && isText(one.message),
  );
  const labelled = listIn(cells[EXTRA.specialValues], ({ label }) => isText(label));
  const listedCodes = labelled.map(({ value }) => value);
  const { bounds, codes, exclusive, checks, cause, skipped } = readConstraint(
    { source, message: message || DEFAULT_MESSAGE, listedChecks, listedCodes },
    scope,
  );

  const labelOf = (code) => labelled.find(({ value }) => value === code)?.label;
  const specialValues = codes.map((value) => ({ value, label: labelOf(value) ?? String(value) }));
  const lists = Object.entries({ specialValues, exclusiveOptions: exclusive, checks });
  const settings = {
    ...bounds,
    ...Object.fromEntries(lists.filter(([, list]) => list.length > 0)),
  };

  const isPartial = Object.keys(settings).length > 0;
  if (cause) {
    report.changed(row, isPartial ? 'constraintWeakened' : 'constraintDropped', { source }, cause);
  }
  skipped.forEach((name) => report.changed(row, 'checkSkipped', { name }));
  return settings;
};
