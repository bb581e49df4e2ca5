import { findLogframeProblems } from '../../domain/logframe/findLogframeProblems.js';
import { subtreeIds, withNode, withNodeAt } from '../../domain/logframe/tree.js';
import { requireUnchanged } from '../changes/conflicts.js';
import { advanceRevision } from '../db/documents.js';
import { insertOnce, updateRow } from '../db/rows.js';
import { breaksRule, notFound } from '../errors.js';
import { deleteIndicatorsOn } from '../indicators/deleting.js';
import { checkNodes, nodeOf, readLogframe, refuseUnseenLosses } from './queries.js';

// These change one node, so they never conflict with a change to another. Each moves the log
// frame's revision on, so that an older save of the whole tree cannot undo it.

const TABLE = 'logframeNodes';

/** Two refusals that a colleague's work can cause, so the app words them for its user. */
const refuseIfOvertaken = (nodes) => {
  const codes = findLogframeProblems(nodes).map(({ code }) => code);
  if (codes.includes('secondGoal'))
    throw breaksRule('second_goal', 'The project already has a goal');
  if (codes.includes('unknownParent')) {
    throw breaksRule('unknown_parent', 'The entry above this one is not in the log frame');
  }
};

/** Adds a node after its siblings. Gives `{ node, created }`; `created` is false for a repeat. */
export const addNode = async (trx, projectId, given) => {
  const { revision, nodes } = await readLogframe(trx, projectId);
  const repeated = nodes.find(({ id }) => id === given.id);
  if (repeated) return { node: repeated, created: false };

  const grown = withNode(nodes, { ...nodeOf(given), projectId });
  refuseIfOvertaken(grown);
  checkNodes(grown);
  const { last } = await trx
    .selectFrom(TABLE)
    .select((eb) => eb.fn.max('position').as('last'))
    .where('projectId', '=', projectId)
    .executeTakeFirst();
  await insertOnce(trx, TABLE, { ...grown.at(-1), position: (last ?? -1) + 1 }, ['projectId']);
  await advanceRevision(trx, TABLE, projectId, revision);
  return { node: grown.at(-1), created: true };
};

/** Rewords a node, or moves it to a `position` among its siblings. */
export const changeNode = async (trx, projectId, id, { base, position, ...texts }) => {
  const { revision, nodes } = await readLogframe(trx, projectId);
  const before = nodes.find((node) => node.id === id);
  if (!before) throw notFound('entry');
  const wording = Object.fromEntries(
    Object.entries(texts).map(([key, text]) => [key, text?.trim() ?? '']),
  );
  requireUnchanged(before, { ...wording, base });

  const reworded = withNode(nodes, { id, ...wording });
  const after = position === undefined ? reworded : withNodeAt(reworded, id, position);
  checkNodes(after);
  await updateRow(trx, TABLE, id, wording);
  for (const moved of after.filter(({ order }, at) => order !== nodes[at].order)) {
    await updateRow(trx, TABLE, moved.id, { order: moved.order });
  }
  await advanceRevision(trx, TABLE, projectId, revision);
  return after.find((node) => node.id === id);
};

/** Deletes a node and all under it. `confirmed` names what the caller knows that they will lose. */
export const deleteNode = async (trx, { userId, projectId }, id, confirmed) => {
  const { revision, nodes } = await readLogframe(trx, projectId);
  if (!nodes.some((node) => node.id === id)) return;
  const nodeIds = [...subtreeIds(nodes, id)];
  if (confirmed) {
    if (!nodeIds.every((nodeId) => confirmed.nodeIds.includes(nodeId))) {
      throw breaksRule('unseen_entry', 'This would also delete an entry that was added under it');
    }
    await refuseUnseenLosses(trx, projectId, confirmed);
  }
  await deleteIndicatorsOn(trx, userId, nodeIds);
  await trx.deleteFrom(TABLE).where('id', 'in', nodeIds).execute();
  await advanceRevision(trx, TABLE, projectId, revision);
};
