import { malformed, notFound } from '../errors.js';
import { accessToOrg, accessToProject } from './roles.js';

// A scope finds the caller's access to what a request names. Its `source` says where the id is,
// such as 'params.id', 'query.projectId' or 'body.orgId'.

const scope = (source, findAccess) => {
  const [part, name] = source.split('.');
  const idIn = (request) => request[part]?.[name];
  return {
    isNamedBy: (request) => idIn(request) !== undefined,
    find: async (db, request) => {
      const id = idIn(request);
      if (typeof id !== 'string') {
        const message = `${name} ${id === undefined ? 'is required' : 'must be an id'}`;
        throw malformed(message, { [name]: message });
      }
      const access = await findAccess(db, request.userId, id);
      if (!access) throw notFound();
      return access;
    },
  };
};

const through = (table, column, findAccess) => (db, userId, id) =>
  findAccess(db, userId, db.selectFrom(table).select(column).where('id', '=', id));

export const inOrg = (source = 'params.id') => scope(source, accessToOrg);

export const inProject = (source = 'params.id') => scope(source, accessToProject);

/** The organisation of a row in a table that has `orgId`. */
export const inOrgOf = (table, source = 'params.id') =>
  scope(source, through(table, 'orgId', accessToOrg));

/** The project of a row in a table that has `projectId`. */
export const inProjectOf = (table, source = 'params.id') =>
  scope(source, through(table, 'projectId', accessToProject));

/** A list's optional filter. The list's own query must keep to what the caller may see. */
export const ifGiven = ({ isNamedBy, find }) => ({
  find: (db, request) => (isNamedBy(request) ? find(db, request) : undefined),
});

/** The route names several records, and checks the action on each of them itself. */
export const perRecord = { find: () => undefined };
