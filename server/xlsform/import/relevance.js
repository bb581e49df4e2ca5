import { depthOf } from '../../../domain/forms/conditions.js';
import { MAX_CONDITION_DEPTH } from '../../../domain/limits.js';
import { allOf, closeGaps, gap } from '../expression/logic.js';
import { toCondition } from '../expression/toCondition.js';
import { readFlag } from './rowTypes.js';

/**
 * A row's `relevant`, joined to the condition it stands `within`. With a `cause`, some of it was
 * lost and the `condition` holds more often than the original.
 */
export const readRelevance = ({ cells: { relevant } }, scope, within = true) => {
  if (!relevant) return { condition: within };
  const own = closeGaps(readFlag(relevant) ?? toCondition(relevant, scope));
  if (own.condition === false) {
    // `false()` puts a question away on purpose. A test that no answer passes is a slip.
    const isSlip = relevant.includes('${');
    return isSlip ? { condition: within, cause: gap('neverTrue').gap } : { condition: false };
  }
  const condition = allOf([within, own.condition]);
  if (depthOf(condition) > MAX_CONDITION_DEPTH) {
    return { condition: within, cause: gap('tooComplex').gap };
  }
  return { condition, cause: own.cause };
};
