import { dayBounds, todayOf } from '../../domain/calendar.js';
import { recipientsOf } from '../../domain/notifications/recipients.js';
import { activeRules } from '../../domain/notifications/rules.js';
import { can } from '../../domain/roles.js';
import { announce } from '../db/transactions.js';
import { distinct } from '../db/rows.js';
import { readAudiences } from './audience.js';
import { contentFor, itemsFor, storeItems } from './items.js';
import { storeNewSubmissionItems } from './newSubmissions.js';
import { spendOccasions } from './occasions.js';

const MAX_REASON_SHOWN = 300;

const shorten = (text) => {
  const characters = [...text];
  if (characters.length <= MAX_REASON_SHOWN) return text;
  return `${characters.slice(0, MAX_REASON_SHOWN).join('')}…`;
};

const findNames = (db, formIds, versions, userIds) =>
  db
    .selectFrom('formVersions')
    .select(['formId as id', 'version', 'name'])
    .where('formId', 'in', formIds)
    .where('version', 'in', versions)
    .unionAll((eb) =>
      eb
        .selectFrom('users')
        .select(['id', eb.lit(0).as('version'), 'name'])
        .where('id', 'in', userIds),
    )
    .execute();

/** Makes a function that gives a submission's placeholder values. */
const readDetails = async (trx, submissions) => {
  const rows = await findNames(
    trx,
    distinct(submissions, 'formId'),
    distinct(submissions, 'formVersion'),
    [...distinct(submissions, 'submittedBy'), ...distinct(submissions, 'reviewedBy')],
  );
  const names = new Map(rows.map(({ id, version, name }) => [`${id} ${version}`, name]));
  const nameOf = (id, version = 0) => names.get(`${id} ${version}`);
  return ({ formId, formVersion, submittedBy, reviewedBy, rejectReason }) => ({
    form: nameOf(formId, formVersion),
    submitter: nameOf(submittedBy),
    ...(rejectReason && { reviewer: nameOf(reviewedBy), reason: shorten(rejectReason) }),
  });
};

const recipientsFor = (trigger, project, { submittedBy }) =>
  recipientsOf(trigger, {
    people: project.people,
    rules: activeRules(project.rules, trigger),
    concernedId: submittedBy,
  });

/** A record counts as received once a day, however often it is corrected. */
const firstToday = async (trx, submissions, audiences) => {
  const first = [];
  for (const submission of submissions) {
    const { id, projectId, revision, syncedAt } = submission;
    const project = audiences.get(projectId);
    const occasion = revision > 0 && { entityId: id, occasion: todayOf(project) };
    const isRepeat =
      occasion &&
      (Date.parse(syncedAt) >= dayBounds(todayOf(project), project.timeZone).start ||
        (await spendOccasions(trx, [occasion])).length === 0);
    if (!isRepeat) first.push(submission);
  }
  return first;
};

const receivedItems = (project, submission, details) => {
  const { id: entityId, projectId, formId, submittedBy } = submission;
  const trigger = 'submission_received';
  return recipientsFor(trigger, project, submission).map(({ userId, rule }) => {
    const isReceipt = userId === submittedBy || undefined;
    const content = contentFor(project, rule, { trigger, entityId, details, isReceipt });
    return { userId, projectId, formId, content };
  });
};

const rejectedItems = (project, submission, details) => {
  const trigger = 'submission_rejected';
  const series = `${trigger} ${submission.rejectReason}`;
  const event = { trigger, series, entityId: submission.id, details };
  return itemsFor(project, recipientsFor(trigger, project, submission), event);
};

const notify = async (trx, submissions, audiences) => {
  const detailsOf = await readDetails(trx, submissions);
  const itemsOf = (make, rows) =>
    rows.flatMap((row) => make(audiences.get(row.projectId), row, detailsOf(row)));
  const having = (status) => submissions.filter((row) => row.status === status);
  const received = await firstToday(trx, having('submitted'), audiences);
  await storeNewSubmissionItems(trx, itemsOf(receivedItems, received));
  await storeItems(trx, itemsOf(rejectedItems, having('rejected')));
};

const statusChangeOf = ({ id, projectId, formId, status, submittedBy }, { people }) => ({
  change: { id, projectId, formId, status },
  userIds: people
    .filter(({ userId, role }) => userId === submittedBy || can(role, 'viewAllSubmissions'))
    .map(({ userId }) => userId),
});

/**
 * Tells people of rows of `submissions` that have arrived, or been reviewed or corrected. Who may
 * hear is settled in the same transaction as the change.
 */
export const notifyOfSubmissions = async (trx, submissions) => {
  const audiences = await readAudiences(
    trx,
    distinct(submissions, 'projectId'),
    distinct(submissions, 'submittedBy'),
  );
  const notable = submissions.filter(({ status }) => status !== 'approved');
  if (notable.length > 0) await notify(trx, notable, audiences);
  const changes = submissions.map((row) => statusChangeOf(row, audiences.get(row.projectId)));
  announce(trx, 'submissions:changed', changes);
};
