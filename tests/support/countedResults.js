import { startCounting } from '../../domain/indicators/counting.js';
import { definitionOf } from '../../domain/indicators/definition.js';
import { enteredFigure } from '../../domain/indicators/entered.js';
import { entriesOf, openRecord } from '../../domain/indicators/entries.js';
import { countedResults } from '../../domain/indicators/figures.js';

const USUAL = { baseline: 0, target: 100, direction: 'increase', frequency: 'monthly' };

const define = ({ yearStartMonth = 1, ...details }) => ({
  ...definitionOf({ ...USUAL, ...details }),
  yearStartMonth,
});

/** An indicator's results, with no server. A record is `[day of capture, answers]`. */
export const resultsFrom = (form, details, records) => {
  const indicator = define({ source: 'form', formId: 'form', ...details });
  const { tallies, add } = startCounting(indicator);
  records.forEach(([day, answers], seq) => {
    const capturedAt = `${day}T09:00:00Z`;
    const submission = { seq, capturedAt, capturedMs: Date.parse(capturedAt) };
    entriesOf(indicator, openRecord(form, submission, answers, 'UTC')).forEach(add);
  });
  return { ...indicator, ...countedResults(indicator, tallies) };
};

/** The results of an indicator that is entered by hand, from each period's number or whole entry. */
export const resultsEntered = (details, byPeriod) => {
  const indicator = define({ source: 'manual', ...details });
  const values = Object.entries(byPeriod).map(([periodStart, given]) =>
    enteredFigure(indicator, periodStart, typeof given === 'number' ? { value: given } : given),
  );
  return { ...indicator, values };
};
