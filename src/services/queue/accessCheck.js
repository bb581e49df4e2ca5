import { can } from '../../../domain/roles.js';
import { asWaiting } from './items.js';

const CHECK_EVERY_MS = 600_000;
const AFTER_NO_ANSWER_MS = 30_000;

/**
 * Puts `noAccess` records back in the queue once their author may submit to the project again. It
 * asks about the project, which costs far less than sending each record to be refused anew.
 */
export const createAccessCheck = ({ client, clock, items, onAllowed }) => {
  let cancelTimer = null;
  let isStopped = false;

  const lockedOut = () => items.unsent().filter(({ state }) => state === 'noAccess');

  const checkProject = async (projectId) => {
    const { data } = await client.request({ url: `/projects/${projectId}` });
    if (data.id !== projectId) throw new Error('Not an answer from our server');
    if (!can(data.role, 'submit')) return;
    const ids = lockedOut().flatMap(({ id, arg }) => (arg.projectId === projectId ? [id] : []));
    await items.update(ids, (item) => (item.state === 'noAccess' ? asWaiting(item) : item));
    await onAllowed();
  };

  const checkAfter = (ms) => {
    cancelTimer?.();
    cancelTimer = !isStopped && lockedOut().length > 0 ? clock.after(ms, () => check()) : null;
  };

  const check = async () => {
    const projectIds = [...new Set(lockedOut().map(({ arg }) => arg.projectId))];
    const results = await Promise.allSettled(projectIds.map(checkProject));
    const isAnswered = results.every(({ reason }) => !reason || [403, 404].includes(reason.status));
    checkAfter(isAnswered ? CHECK_EVERY_MS : AFTER_NO_ANSWER_MS);
  };

  items.subscribe((changed) => {
    if (!cancelTimer && changed.some(({ state }) => state === 'noAccess'))
      checkAfter(CHECK_EVERY_MS);
  });

  return {
    check,
    stop: () => {
      isStopped = true;
      cancelTimer?.();
    },
  };
};
