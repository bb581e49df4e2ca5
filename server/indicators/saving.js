import { randomUUID } from 'node:crypto';
import {
  countsTheSame,
  definitionOf,
  findIndicatorProblems,
  findSourceProblems,
  MAX_INDICATORS,
} from '../../domain/indicators/definition.js';
import messages from '../../domain/indicators/messages.js';
import { advanceRevision, readRecords, replaceRecords } from '../db/documents.js';
import { findRow } from '../db/rows.js';
import { refuseProblems } from '../errors.js';
import { contentOf, findVersion } from '../forms/versions.js';
import { recount } from './counting.js';

const refuse = (problems, name) => refuseProblems('invalid_indicator', messages, problems, name);

/** The type of every question that a form of this project has, or has ever published. */
const readFieldTypes = async (trx, projectId, formId) => {
  const form = await findRow(trx, 'forms', formId);
  if (form?.projectId !== projectId) return undefined;
  const { fields } = contentOf(await findVersion(trx, formId, form.newestVersion));
  const published = Object.entries(JSON.parse(form.publishedTypes));
  return new Map([...fields.map(({ key, type }) => [key, type]), ...published]);
};

const hasManualValues = (trx, indicatorId) =>
  trx
    .selectFrom('indicatorValues')
    .select('id')
    .where((eb) => eb.and({ indicatorId, origin: 'manual' }))
    .limit(1)
    .executeTakeFirst();

const checkDefinitions = async (trx, projectId, indicators) => {
  if (indicators.length > MAX_INDICATORS) {
    refuse({ indicators: { code: 'tooManyIndicators', params: { max: MAX_INDICATORS } } });
  }
  const nodes = trx.selectFrom('logframeNodes').select('id').where('projectId', '=', projectId);
  const nodeIds = new Set((await nodes.execute()).map(({ id }) => id));
  const seen = new Set();
  for (const indicator of indicators) {
    const { id, nodeId, name } = indicator;
    if (seen.has(id)) refuse({ id: { code: 'repeatedId' } }, name);
    if (!nodeIds.has(nodeId)) refuse({ nodeId: { code: 'unknownNode' } }, name);
    refuse(findIndicatorProblems(indicator), name);
    seen.add(id);
  }
};

/** Only changed sources are checked, so a form's later edits never block other indicators' saves. */
const checkNewSources = async (trx, projectId, changed, stored) => {
  const types = new Map();
  for (const indicator of changed) {
    const { id, name, formId, frequency } = indicator;
    if (stored.get(id)?.frequency !== frequency && (await hasManualValues(trx, id))) {
      refuse({ frequency: { code: 'frequencyHasValues' } }, name);
    }
    if (formId) {
      if (!types.has(formId)) types.set(formId, await readFieldTypes(trx, projectId, formId));
      refuse(findSourceProblems(indicator, types.get(formId)), name);
    }
  }
};

/**
 * Replaces a project's indicators, and recounts those that now read other answers. With `nodeIds`,
 * the save covers only those log frame nodes: indicators on a node that the user did not see stay.
 */
export const saveIndicators = async (trx, projectId, { revision, indicators: given, nodeIds }) => {
  await advanceRevision(trx, 'indicators', projectId, revision);
  const before = await readRecords(trx, 'indicators', projectId);
  const stored = new Map(before.map((indicator) => [indicator.id, indicator]));
  const unseen = nodeIds ? before.filter(({ nodeId }) => !nodeIds.includes(nodeId)) : [];
  const kept = unseen.filter(({ id }) => !given.some((indicator) => indicator.id === id));
  const indicators = [...given, ...kept].map((indicator) =>
    definitionOf({ id: randomUUID(), ...indicator }),
  );
  await checkDefinitions(trx, projectId, indicators);

  const changed = indicators.filter(
    (indicator) => !stored.has(indicator.id) || !countsTheSame(stored.get(indicator.id), indicator),
  );
  await checkNewSources(trx, projectId, changed, stored);
  await replaceRecords(trx, 'indicators', projectId, indicators);
  await recount(trx, changed, await findRow(trx, 'projects', projectId));
};
