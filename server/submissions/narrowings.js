import * as is from '../http/schemas.js';
import { requireFigure } from '../indicators/behind.js';
import { findFlagged, FLAG_CODES } from '../quality/flagging.js';

/**
 * Filters that other parts of the server work out, by their name in a query. Each has a `schema`,
 * and `find(app, value, filters)`, which gives a Set of the `seq` of the records that it keeps, or
 * a Map from each one's `seq` to the paths of the rows that it keeps.
 */
export const NARROWINGS = {
  flag: { schema: is.oneOf(['any', ...FLAG_CODES]), find: findFlagged },
  figure: {
    schema: { ...is.text, description: "The records behind an indicator's figure, as JSON" },
    find: async ({ db, threads }, text, { formId }) =>
      threads.run('findRowsBehind', await requireFigure(db, text, formId)),
  },
};
