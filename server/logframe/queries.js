import { randomUUID } from 'node:crypto';
import { findLogframeProblems } from '../../domain/logframe/findLogframeProblems.js';
import messages from '../../domain/logframe/messages.js';
import { advanceRevision, readRecords, readRevision, replaceRecords } from '../db/documents.js';
import { refuseProblems } from '../errors.js';

export const readLogframe = async (db, projectId) => ({
  revision: await readRevision(db, 'logframeNodes', projectId),
  nodes: await readRecords(db, 'logframeNodes', projectId),
});

const nodeOf = (given, index) => ({
  id: given.id ?? randomUUID(),
  parentId: given.parentId ?? null,
  level: given.level,
  order: given.order ?? index,
  narrative: given.narrative.trim(),
  assumptions: given.assumptions?.trim() ?? '',
});

/** Replaces the tree. Foreign keys delete the indicators of removed nodes and unlink their tasks. */
export const saveLogframe = async (trx, projectId, { revision, nodes: given }) => {
  await advanceRevision(trx, 'logframeNodes', projectId, revision);
  const nodes = given.map(nodeOf);
  const problems = findLogframeProblems(nodes).map(({ id = 'nodes', ...problem }) => [id, problem]);
  refuseProblems('invalid_logframe', messages, Object.fromEntries(problems));
  await replaceRecords(trx, 'logframeNodes', projectId, nodes);
  return readLogframe(trx, projectId);
};
