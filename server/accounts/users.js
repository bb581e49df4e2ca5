import { normalEmail } from '../../domain/emails.js';
import { ApiError } from '../errors.js';

/** What a collector's rows of `users` and `memberships` hold in place of an address. */
export const NO_EMAIL = '';

/** A collector's account has no address and no password. It signs in with a manager's code. */
export const isCollector = ({ email }) => email === NO_EMAIL;

/** How a person's address stands in any reply. */
export const describeEmail = (person) =>
  isCollector(person) ? { email: null, isCollector: true } : { email: person.email };

export const describeUser = (user) => ({
  id: user.id,
  name: user.name,
  ...describeEmail(user),
  hasPassword: Boolean(user.passwordHash),
});

export const findPasswordAccount = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', normalEmail(email))
    .where('passwordHash', 'is not', null)
    .executeTakeFirst();

/** Its managers can sign in as a collector, so the account must open nothing outside their reach. */
export const requireOwnAccount = (user) => {
  if (!isCollector(user)) return;
  const message = "A collector's account cannot create or join another organisation";
  throw new ApiError(403, 'collector_account', message);
};
