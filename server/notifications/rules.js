import { randomUUID } from 'node:crypto';
import messages from '../../domain/notifications/messages.js';
import { findRuleListProblems, ruleOf } from '../../domain/notifications/rules.js';
import { upsertRows } from '../db/rows.js';
import { refuseProblems, requireRevision } from '../errors.js';

/** A project's `{ revision, rules }`. */
export const readRules = async (db, projectId) => {
  const { revision = 0, rules = '[]' } =
    (await db
      .selectFrom('ruleLists')
      .selectAll()
      .where('projectId', '=', projectId)
      .executeTakeFirst()) ?? {};
  return { revision, rules: JSON.parse(rules).map((rule) => ({ ...rule, projectId })) };
};

/** Replaces all of a project's rules. */
export const saveRules = async (trx, projectId, given) => {
  requireRevision(given.revision, (await readRules(trx, projectId)).revision);
  const rules = given.rules.map((rule) => ruleOf({ id: randomUUID(), ...rule }));
  refuseProblems('invalid_rules', messages, findRuleListProblems(rules));
  const list = { projectId, revision: given.revision + 1, rules: JSON.stringify(rules) };
  await upsertRows(trx, 'ruleLists', ['projectId'], [list]);
};
