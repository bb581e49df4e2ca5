import { findPasswordAccount } from '../accounts/users.js';
import { openStore } from '../db/store.js';
import { createResetLink, PASSED_ON_HOURS } from '../passwords/resets.js';

// A busy server leaves SQLite's write lock free only for moments.
const LOCK_WAIT_MS = 60_000;

export const summary = "Print a link that sets a person's password";
export const parameters = ['EMAIL'];

export const run = async (settings, email) => {
  const store = await openStore({ ...settings, lockWaitMs: LOCK_WAIT_MS });
  try {
    const user = await findPasswordAccount(store.db, email);
    if (!user) throw new Error(`Nobody signs in with a password as ${email}`);
    const origin = settings.publicUrl ?? `http://localhost:${settings.port}`;
    const wanted = { userId: user.id, origin, validSeconds: PASSED_ON_HOURS * 3600 };
    const link = await store.write((trx) => createResetLink(trx, wanted));
    process.stdout.write(
      `Give this link to ${user.email}. It works once, for ${PASSED_ON_HOURS} hours.\n${link}\n`,
    );
  } finally {
    await store.close();
  }
};
