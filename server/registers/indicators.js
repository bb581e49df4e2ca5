import { readPropertyKey } from '../../domain/registers/breakdowns.js';
import { startRecounts } from '../indicators/counts.js';
import { findIndicators } from '../indicators/stored.js';

/**
 * Counting reads entries as they are now. So when one that records name is merged, or changes in a
 * property that splits an indicator, that indicator is counted again. Each move is `{ before, after }`.
 */
export const recountAfter = async (trx, moves) => {
  const formsOf = ({ before, after }) => Object.keys({ ...before?.visits, ...after.visits });
  const differs = ({ before, after }, name) => before?.properties[name] !== after.properties[name];
  const affects = ({ formId, oncePer, breakdowns }) => {
    const properties = breakdowns.flatMap(({ key }) => readPropertyKey(key).property ?? []);
    const bearsOnIt = (move) =>
      move.after.mergedInto
        ? oncePer || properties.length > 0
        : properties.some((name) => differs(move, name));
    return moves.some((move) => formsOf(move).includes(formId) && bearsOnIt(move));
  };
  const formIds = [...new Set(moves.flatMap(formsOf))];
  const affected = (await findIndicators(trx, 'formId', formIds)).filter(affects);
  if (affected.length > 0) await startRecounts(trx, affected, affected);
};
