import { enteredFigure } from '../../domain/indicators/entered.js';
import { withClosedValues } from '../../domain/indicators/figures.js';
import { frequencyOf } from '../../domain/indicators/periods.js';
import { distinct } from '../db/rows.js';
import { findPersonalKeys } from '../submissions/personal.js';
import { findCounts } from './counts.js';
import { idsOf, joinGroups, readWhereIn, rowsBy } from './stored.js';
import { readCounted } from './zeros.js';

/** Makes a function that gives an indicator's personal questions, which may have been marked since. */
const findPersonal = async (db, indicators) => {
  const byForm = new Map();
  for (const formId of distinct(indicators, 'formId').filter(Boolean)) {
    byForm.set(formId, await findPersonalKeys(db, formId));
  }
  return ({ formId }) => byForm.get(formId) ?? [];
};

const talliesIn = (rows, parse) => {
  const tallies = {};
  for (const row of rows) {
    tallies[row.series] ??= {};
    tallies[row.series][row.periodStart] = parse('tally', row);
  }
  return tallies;
};

/** What was typed for a row of `indicatorValues`: `{ value, top?, bottom?, parts?, comment? }`. */
export const entryOf = ({ value, details }) => ({ value, ...JSON.parse(details) });

const withClosed = (indicator, values, rows, parse) => {
  if (!indicator.closedThrough) return { values };
  const isPeriod = (span) => frequencyOf(span, indicator.yearStartMonth) === indicator.frequency;
  const periods = rows.filter(isPeriod).map((row) => parse('figure', row));
  return {
    values: withClosedValues(indicator, values, periods),
    closedSpans: rows
      .filter((row) => !isPeriod(row))
      .map((row) => ({ ...parse('figure', row), from: row.from || undefined, to: row.to })),
  };
};

/**
 * These indicators as `Results` (see domain/indicators/figures.js), also with the `rows` that
 * their values came from. One that is being recounted comes as it was before, with its `recount`.
 */
export const readResults = async (db, stored, { withGroups = true } = {}) => {
  const groups = withGroups ? ['groups'] : [];
  const countsOf = await findCounts(db, stored);
  const indicators = stored.map((indicator) => {
    const { recount } = countsOf(indicator);
    if (!recount) return indicator;
    const { before, done, total } = recount;
    return { ...indicator, ...JSON.parse(before), recount: { done: Math.min(done, total), total } };
  });
  const read = async (query, column, owners) =>
    rowsBy(column, await readWhereIn(query, column, idsOf(owners)));
  const talliesOf = await read(
    db
      .selectFrom('indicatorTallies')
      .select(['id', 'countId', 'series', 'periodStart', 'tally', ...groups]),
    'countId',
    indicators.map((indicator) => countsOf(indicator).finished).filter(Boolean),
  );
  const enteredOf = await read(
    db
      .selectFrom('indicatorValues')
      .leftJoin('users', 'users.id', 'enteredBy')
      .selectAll('indicatorValues')
      .select('users.name as enteredByName')
      .orderBy('periodStart'),
    'indicatorId',
    indicators.filter(({ source }) => source === 'manual'),
  );
  const closedOf = await read(
    db
      .selectFrom('closedFigures')
      .select(['indicatorId', 'from', 'to', 'figure', ...groups])
      .orderBy('to'),
    'indicatorId',
    indicators.filter(({ closedThrough }) => closedThrough),
  );

  const personalOf = await findPersonal(
    db,
    indicators.filter((one) => withGroups && one.breakdowns.length > 0),
  );

  const results = [];
  for (const indicator of indicators) {
    const parse = (column, row) => {
      const parsed = joinGroups(column, row);
      for (const key of personalOf(indicator)) delete parsed.groups[key];
      return parsed;
    };
    const isCounted = indicator.source === 'form';
    const rows = isCounted ? talliesOf(countsOf(indicator).finished?.id) : enteredOf(indicator.id);
    const figureOf = (row) => enteredFigure(indicator, row.periodStart, entryOf(row));
    const { values, tallies } = isCounted
      ? await readCounted(db, indicator, talliesIn(rows, parse))
      : { values: rows.map(figureOf) };
    const shown = withClosed(indicator, values, closedOf(indicator.id), parse);
    results.push({ ...indicator, rows, tallies, ...shown });
  }
  return results;
};

/** `readResults` without breakdowns, which is several times quicker. */
export const readTotals = (db, indicators) => readResults(db, indicators, { withGroups: false });
