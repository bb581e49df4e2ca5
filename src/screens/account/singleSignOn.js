import { finishSingleSignOn, startSingleSignOn } from '../../api/account';
import ApiError from '../../api/ApiError';
import { storage } from '../../device/storage';
import { openPage, returnTo } from '../../device/systemBrowser';

// In storage, because a browser unloads the app meanwhile, and a phone may kill it.
const PENDING = 'singleSignOn';
const USED_HERE = 'singleSignOnUsed';

/**
 * Sends the user to the server's sign-in provider: in the system browser, or in this tab. Signing
 * out here leaves the provider's own session open, so on a device that somebody has used before,
 * the provider is told to ask who is there.
 */
export const leaveForProvider = async ({ serverUrl, inviteCode, lastEmail }) => {
  const askAgain = Boolean(lastEmail || (await storage.getItem(USED_HERE)));
  const { url, ...secrets } = await startSingleSignOn(serverUrl, { returnTo, askAgain });
  await storage.setItem(USED_HERE, 'true');
  await storage.setItem(PENDING, JSON.stringify({ serverUrl, inviteCode, secrets }));
  await openPage(url);
};

/** Trades the provider's answer for `{ idToken, serverUrl, inviteCode }`, if we asked for it. */
export const returnFromProvider = async (answer = '') => {
  const pending = JSON.parse(await storage.getItem(PENDING));
  if (!pending) throw new ApiError({ code: 'sso_refused' });
  const { secrets, serverUrl, inviteCode } = pending;
  const { idToken } = await finishSingleSignOn(serverUrl, { ...secrets, answer });
  await storage.removeItem(PENDING);
  return { idToken, serverUrl, inviteCode };
};
