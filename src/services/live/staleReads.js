import { INBOX_READS } from '../../api/notifications.js';
import { inBatches } from './inBatches.js';

const SUBMISSION_READS = ['submissions.mine', 'submissions.one', 'submissions.list', 'map.points'];
const FIGURE_READS = ['indicators.list', 'indicators.report', 'projects.list', 'portfolios.list'];
const READS_BY_TRIGGER = { task_due: ['tasks.list'], indicator_below: FIGURE_READS };

/** Fetches again what the socket's news has made stale, and returns a function to stop. */
export const refreshOnNews = ({ account, socket, clock }) => {
  const stale = inBatches(clock, (names) => account.refreshReads([...new Set(names)]));
  let wasConnected = false;

  // The queue refreshes these itself, once it has finished with the link.
  const isOwnUpload = ({ id, status }) =>
    status === 'submitted' &&
    account.queue.ledger.all().some(({ record }) => record === `submission:${id}`);

  socket.on('connect', () => {
    account.refreshReads(wasConnected ? [...INBOX_READS, ...SUBMISSION_READS] : INBOX_READS);
    wasConnected = true;
  });
  socket.on('notification:new', ({ trigger }) =>
    stale.add(...INBOX_READS, ...(READS_BY_TRIGGER[trigger] ?? [])),
  );
  socket.on('submission:status', (change) => {
    if (isOwnUpload(change)) return;
    stale.add(...SUBMISSION_READS, ...(change.status === 'submitted' ? [] : FIGURE_READS));
  });
  return stale.stop;
};
