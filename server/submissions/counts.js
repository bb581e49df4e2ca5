import { sortedByName } from '../../domain/typed/compareNames.js';

/** For each of a project's forms that has records, how many have each status. It reads only an index. */
export const countByForm = (db, projectId) =>
  db
    .selectFrom('submissions')
    .select((eb) => [
      'formId',
      ...['submitted', 'approved', 'rejected'].map((status) =>
        eb.fn.countAll().filterWhere('status', '=', status).as(status),
      ),
    ])
    .where('formId', 'in', db.selectFrom('forms').select('id').where('projectId', '=', projectId))
    .groupBy('formId')
    .execute();

/** A thread's job: everyone who has a record in a form, those who have since left included. */
export const listSubmitters = async (db, formId) => {
  const authors = db.selectFrom('submissions').select('submittedBy').where('formId', '=', formId);
  const users = db.selectFrom('users').select(['id', 'name']).where('id', 'in', authors);
  return sortedByName(await users.execute());
};
