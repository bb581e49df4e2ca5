import { randomUUID } from 'node:crypto';
import { findLogframeProblems } from '../../domain/logframe/findLogframeProblems.js';
import messages from '../../domain/logframe/messages.js';
import { advanceRevision, readRecords, readRevision, replaceRecords } from '../db/documents.js';
import { breaksRule, refuseProblems } from '../errors.js';
import { deleteIndicatorsOn } from '../indicators/deleting.js';

export const readLogframe = async (db, projectId) => ({
  revision: await readRevision(db, 'logframeNodes', projectId),
  nodes: await readRecords(db, 'logframeNodes', projectId),
});

export const nodeOf = (given, index) => ({
  id: given.id ?? randomUUID(),
  parentId: given.parentId ?? null,
  level: given.level,
  order: given.order ?? index,
  narrative: given.narrative.trim(),
  assumptions: given.assumptions?.trim() ?? '',
});

export const checkNodes = (nodes) => {
  const problems = findLogframeProblems(nodes).map(({ id = 'nodes', ...problem }) => [id, problem]);
  refuseProblems('invalid_logframe', messages, Object.fromEntries(problems));
};

/** A delete must not take an indicator, with its values, that was added after the user agreed. */
export const refuseUnseenLosses = async (trx, projectId, { nodeIds, indicatorIds }) => {
  const [deleted, seen] = [new Set(nodeIds), new Set(indicatorIds)];
  const indicators = await trx
    .selectFrom('indicators')
    .select(['id', 'nodeId', 'name'])
    .where('projectId', '=', projectId)
    .execute();
  const unseen = indicators.find(({ id, nodeId }) => deleted.has(nodeId) && !seen.has(id));
  if (unseen) {
    throw breaksRule('unseen_indicator', `This would also delete the indicator "${unseen.name}"`);
  }
};

/** Replaces the tree. The indicators of removed nodes are deleted, and their tasks unlinked. */
export const saveLogframe = async (
  trx,
  userId,
  projectId,
  { revision, nodes: given, confirmed },
) => {
  await advanceRevision(trx, 'logframeNodes', projectId, revision);
  const nodes = given.map(nodeOf);
  checkNodes(nodes);
  if (confirmed) await refuseUnseenLosses(trx, projectId, confirmed);
  const kept = new Set(nodes.map(({ id }) => id));
  const stored = await readRecords(trx, 'logframeNodes', projectId);
  await deleteIndicatorsOn(
    trx,
    userId,
    stored.map(({ id }) => id).filter((id) => !kept.has(id)),
  );
  await replaceRecords(trx, 'logframeNodes', projectId, nodes);
  return readLogframe(trx, projectId);
};
