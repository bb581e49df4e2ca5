import { photoNamesIn } from './drafts.js';
import { bodyOf } from './queue/items.js';

const describe = (item) =>
  item.state === 'unreadable'
    ? { id: item.id, unreadable: item.text ?? null }
    : {
        kind: item.write,
        formName: item.arg.formName,
        method: item.request.method.toUpperCase(),
        url: item.request.url,
        params: item.request.params,
        // Local names, since the photos come with the file.
        body: bodyOf({ ...item, photos: [] }),
        queuedAt: new Date(item.queuedAt).toISOString(),
        refusal: item.refusal,
      };

/**
 * All unsent work as one JSON file, for when it cannot be sent: the queue, the drafts, and their
 * photos in base64. It comes in parts, so that only one photo is in memory at a time.
 */
export const rescueFile = async ({ account, user, photoFiles, now }) => {
  const items = account.queue.items.unsent();
  const drafts = await account.drafts.list();
  const names = new Set([
    ...items.flatMap(({ photos }) => photos.map(({ name }) => name)),
    ...drafts.flatMap(({ answers }) => photoNamesIn(answers)),
  ]);
  const savedAt = new Date(now).toISOString();
  const head = JSON.stringify({
    ...{ format: 1, savedAt, server: account.serverUrl, user },
    ...{ queue: items.map(describe), drafts },
  });
  const photoPart = (name, index) => async () => {
    const bytes = (await photoFiles.exists(name)) ? await photoFiles.readBase64(name) : null;
    return `${index > 0 ? ',' : ''}\n${JSON.stringify(name)}:${JSON.stringify(bytes)}`;
  };
  return {
    fileName: `fieldframe-unsent-${savedAt.slice(0, 10)}.json`,
    type: 'application/json',
    parts: [`${head.slice(0, -1)},"photos":{`, ...[...names].map(photoPart), '}}\n'],
  };
};
