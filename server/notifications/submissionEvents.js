import { recipientsOf } from '../../domain/notifications/recipients.js';
import { activeRules } from '../../domain/notifications/rules.js';
import { can } from '../../domain/roles.js';
import { announce } from '../db/transactions.js';
import { distinct } from '../db/rows.js';
import { readAudiences } from './audience.js';
import { itemsFor, storeItems } from './items.js';

const MAX_REASON_SHOWN = 300;
const TRIGGER_FOR = { submitted: 'submission_received', rejected: 'submission_rejected' };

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

const notify = async (trx, submissions, audiences) => {
  const detailsOf = await readDetails(trx, submissions);
  const items = submissions.flatMap((submission) => {
    const project = audiences.get(submission.projectId);
    const trigger = TRIGGER_FOR[submission.status];
    const recipients = recipientsOf(trigger, {
      people: project.people,
      rules: activeRules(project.rules, trigger),
      concernedId: submission.submittedBy,
    });
    const details = detailsOf(submission);
    const { id: entityId, syncedAt: since } = submission;
    return itemsFor(project, recipients, { trigger, entityId, details, since });
  });
  await storeItems(trx, items);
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
  const notable = submissions.filter(({ status }) => TRIGGER_FOR[status]);
  if (notable.length > 0) await notify(trx, notable, audiences);
  const changes = submissions.map((row) => statusChangeOf(row, audiences.get(row.projectId)));
  announce(trx, 'submissions:changed', changes);
};
