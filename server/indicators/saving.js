import { randomUUID } from 'node:crypto';
import {
  changedProperties,
  countsTheSame,
  definitionOf,
  withTarget,
} from '../../domain/indicators/definition.js';
import messages from '../../domain/indicators/messages.js';
import { findIndicatorProblems, MAX_INDICATORS } from '../../domain/indicators/problems.js';
import { valuesOf } from '../../domain/sync/edits.js';
import { requireUnchanged } from '../changes/conflicts.js';
import { advanceRevision, readRevision } from '../db/documents.js';
import { findRows } from '../db/rows.js';
import { breaksRule, conflict, refuseProblems } from '../errors.js';
import { followClosing } from './closings.js';
import { startRecounts } from './counts.js';
import { deleteIndicators, takeOutOfBin } from './deleting.js';
import { definitionChanges, logChanges } from './history.js';
import { checkSource } from './sources.js';
import {
  COLUMNS,
  findIndicators,
  idsOf,
  requireIndicator,
  stampFigures,
  storeIndicators,
} from './stored.js';
import { hasEnteredValues } from './values.js';

const refuse = (problems, name) => refuseProblems('invalid_indicator', messages, problems, name);

const requireRoomFor = (count) => {
  const problem = { code: 'tooManyIndicators', params: { max: MAX_INDICATORS } };
  if (count > MAX_INDICATORS) refuse({ indicators: problem });
};

const findFrequencyLock = async (trx, before, after) => {
  if (before.project.closedThrough) return 'frequencyClosed';
  if (await hasEnteredValues(trx, before.id)) return 'frequencyHasValues';
  const keepsTargets = changedProperties(before, after, ['targets']).length === 0;
  return keepsTargets && after.targets.length > 0 && 'frequencyHasTargets';
};

/** Only a changed source is checked, so a form's later edits never block a new name or target. */
const checkIndicator = async (trx, project, before, after) => {
  const { name, frequency, formId } = after;
  const lock =
    before && before.frequency !== frequency && (await findFrequencyLock(trx, before, after));
  if (lock) refuse({ frequency: { code: lock } }, name);
  refuse(findIndicatorProblems(after, project), name);
  if (formId && !(before && countsTheSame(before, after))) {
    refuse(await checkSource(trx, project.id, after), name);
  }
};

/** Counts these stored indicators afresh, and closes their past if that is done at once. */
const recount = async (trx, ids, earlier) => {
  const indicators = await findIndicators(trx, 'id', ids);
  await startRecounts(trx, indicators, earlier);
  await followClosing(trx, indicators);
};

/** Checks and stores definitions, each with its `position`. The one way in for every route. */
const save = async (trx, userId, projectId, indicators) => {
  const earlier = await findIndicators(trx, 'id', idsOf(indicators));
  if (earlier.some((indicator) => indicator.projectId !== projectId)) {
    throw conflict('id_taken', 'Another record has this id');
  }
  const stored = new Map(earlier.map((indicator) => [indicator.id, indicator]));
  const [project] = (await findRows(trx, 'projects', [projectId], ['yearStartMonth'])).values();
  const nodeIds = indicators.map(({ nodeId }) => nodeId);
  const nodes = await findRows(trx, 'logframeNodes', nodeIds, ['projectId']);
  for (const indicator of indicators) {
    const { id, nodeId, name } = indicator;
    if (nodes.get(nodeId)?.projectId !== projectId)
      refuse({ nodeId: { code: 'unknownNode' } }, name);
    await checkIndicator(trx, project, stored.get(id), indicator);
  }
  await storeIndicators(trx, projectId, indicators);
  const changes = indicators.flatMap((one) => definitionChanges(stored.get(one.id), one));
  await logChanges(trx, userId, changes);
  const isCounted = (one) => stored.has(one.id) && countsTheSame(stored.get(one.id), one);
  await recount(trx, idsOf(indicators.filter((one) => !isCounted(one))), earlier);
  await stampFigures(trx, projectId);
};

/**
 * Replaces a project's indicators. With `nodeIds`, the save covers only those log frame nodes:
 * indicators on a node that the caller did not see stay.
 */
export const saveIndicators = async (trx, userId, projectId, { revision, nodeIds, ...body }) => {
  await advanceRevision(trx, 'indicators', projectId, revision);
  const given = body.indicators.map((indicator) => ({ id: randomUUID(), ...indicator }));
  const ids = new Set();
  for (const { id, name } of given) {
    if (ids.has(id)) refuse({ id: { code: 'repeatedId' } }, name);
    ids.add(id);
  }
  const others = (await findIndicators(trx, 'projectId', [projectId])).filter(
    ({ id }) => !ids.has(id),
  );
  const unseen = others.filter(({ nodeId }) => nodeIds && !nodeIds.includes(nodeId));
  const indicators = [...given, ...unseen].map((one, position) => ({
    ...definitionOf(one),
    position,
  }));
  requireRoomFor(indicators.length);
  await deleteIndicators(
    trx,
    userId,
    others.filter((one) => !unseen.includes(one)),
  );
  await save(trx, userId, projectId, indicators);
};

/** A program that read the whole list before this write must read it again before it saves. */
const outdateList = async (trx, projectId) =>
  advanceRevision(trx, 'indicators', projectId, await readRevision(trx, 'indicators', projectId));

const nextPosition = (indicators) =>
  Math.max(-1, ...indicators.map(({ position }) => position)) + 1;

/** Adds one indicator, and gives `{ id, created }`. An id that the project has is a repeat. */
export const createIndicator = async (trx, userId, projectId, { id = randomUUID(), ...given }) => {
  const others = await findIndicators(trx, 'projectId', [projectId]);
  if (idsOf(others).includes(id)) return { id, created: false };
  requireRoomFor(others.length + 1);
  const indicator = { ...definitionOf({ id, ...given }), position: nextPosition(others) };
  await save(trx, userId, projectId, [indicator]);
  await outdateList(trx, projectId);
  return { id, created: true };
};

const saveEdit = async (trx, userId, { projectId, position, ...stored }, values) => {
  await save(trx, userId, projectId, [{ ...definitionOf({ ...stored, ...values }), position }]);
  await outdateList(trx, projectId);
};

/** Changes the properties that an edit names. See domain/sync/edits.js for its `base`. */
export const changeIndicator = async (trx, userId, id, edit) => {
  const stored = await requireIndicator(trx, id);
  requireUnchanged(stored, edit);
  await saveEdit(trx, userId, stored, valuesOf(edit));
};

/** Sets one period's target, or removes it with null. */
export const setTarget = async (trx, userId, { id, periodStart }, edit) => {
  const stored = await requireIndicator(trx, id);
  requireUnchanged(stored.targets.find((one) => one.periodStart === periodStart) ?? {}, edit);
  const targets = withTarget(stored.targets, { periodStart, value: edit.value });
  await saveEdit(trx, userId, stored, { targets });
};

/** Deletes one indicator. One that is gone already is no fault. */
export const removeIndicator = async (trx, userId, projectId, id) => {
  const found = await findIndicators(trx, 'id', [id]);
  if (found[0]?.projectId !== projectId) return;
  await deleteIndicators(trx, userId, found);
  await outdateList(trx, projectId);
};

/** Brings back a deleted indicator, with its values, closed figures, comments and history. */
export const restoreIndicator = async (trx, userId, projectId, id, { nodeId }) => {
  const others = await findIndicators(trx, 'projectId', [projectId]);
  if (idsOf(others).includes(id)) return;
  requireRoomFor(others.length + 1);
  await takeOutOfBin(trx, userId, { projectId, id }, { nodeId, position: nextPosition(others) });
  await recount(trx, [id]);
  await stampFigures(trx, projectId);
  await outdateList(trx, projectId);
};

/** The first release's app saves the whole list, and would strip the properties that it lacks. */
export const requireFirstFormat = async (trx, projectId) => {
  const isPlain = (indicator) => {
    const known = definitionOf(Object.fromEntries(COLUMNS.map((name) => [name, indicator[name]])));
    return changedProperties(indicator, known).length === 0;
  };
  if ((await findIndicators(trx, 'projectId', [projectId])).every(isPlain)) return;
  // That app shows this sentence as it is, whichever of its two languages it is in.
  const message =
    'Update Fieldframe to edit indicators. Mettez Fieldframe à jour pour les modifier.';
  throw breaksRule('app_too_old', message);
};
