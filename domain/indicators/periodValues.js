// Apart from progress.js, so that the app's first download needs no decimal library.

/** Sorts period values, oldest first. */
export const byPeriod = (a, b) => (a.periodStart < b.periodStart ? -1 : 1);

/** Whether period values build up as submissions come in, and so are low until the period ends. */
export const buildsUp = ({ source, aggregation }) => source === 'form' && aggregation !== 'average';
