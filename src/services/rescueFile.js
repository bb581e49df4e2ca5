import { localPhotoName } from '../../domain/localPhotos.js';
import { photoNamesIn } from './drafts.js';
import { bodyOf } from './queue/items.js';

// A browser cannot read a text of more than 512 MB, and a photo takes up to 1.4 MB in base64.
const PHOTOS_PER_FILE = 300;

const describe = (item) =>
  item.state === 'unreadable'
    ? { id: item.id, unreadable: item.text ?? null }
    : {
        kind: item.write,
        formName: item.arg.formName,
        about: item.arg.about,
        method: item.request.method.toUpperCase(),
        url: item.request.url,
        params: item.request.params,
        // Local names, since the photos come with the file.
        body: bodyOf({ ...item, photos: [] }),
        queuedAt: new Date(item.queuedAt).toISOString(),
        refusal: item.refusal,
      };

/** Divides the work among as few files as its photos allow, keeping its order. */
const divide = (items, drafts) => {
  const files = [];
  const add = (list, entry, names) => {
    if (files.length === 0 || files.at(-1).names.length >= PHOTOS_PER_FILE) {
      files.push({ queue: [], drafts: [], names: [] });
    }
    files.at(-1)[list].push(entry);
    files.at(-1).names.push(...names);
  };
  for (const item of items)
    add(
      'queue',
      describe(item),
      item.photos.map(({ name }) => name),
    );
  for (const draft of drafts) add('drafts', draft, photoNamesIn(draft.answers));
  return files;
};

/**
 * All unsent work as JSON files, nearly always one, for when it cannot be sent: the queue, the
 * drafts, and their photos in base64. A file comes in parts, to hold one photo in memory at a time.
 */
export const rescueFiles = async ({ account, user, photoFiles, now }) => {
  const savedAt = new Date(now).toISOString();
  const photoPart = (name, index) => async () => {
    const bytes = (await photoFiles.exists(name)) ? await photoFiles.readBase64(name) : null;
    return `${index > 0 ? ',' : ''}\n${JSON.stringify(name)}:${JSON.stringify(bytes)}`;
  };
  const toFile = ({ names, ...work }, index) => {
    const head = JSON.stringify({ format: 1, savedAt, server: account.serverUrl, user, ...work });
    return {
      fileName: `fieldframe-unsent-${savedAt.slice(0, 10)}${index > 0 ? `-part-${index + 1}` : ''}.json`,
      type: 'application/json',
      parts: [`${head.slice(0, -1)},"photos":{`, ...names.map(photoPart), '}}\n'],
    };
  };
  return divide(account.queue.items.unsent(), await account.drafts.list()).map(toFile);
};

const textOf = (value) => (typeof value === 'string' ? value : undefined);

const toRecord = (entry, position) => {
  const { kind, url, body, formName, about } = entry ?? {};
  const corrects = kind === 'submissions.correct' && /^\/submissions\/([\w-]+)$/.exec(url)?.[1];
  if (kind !== 'submissions.create' && !corrects) return [];
  return {
    position,
    corrects,
    body: { ...body },
    formName: textOf(formName),
    about: textOf(about),
  };
};

/**
 * Reads a rescue file's new and corrected `records`, or gives nothing if it is not such a file.
 * Anyone may have edited it, so none of the requests that it names is ever made as written.
 */
export const readRescueFile = (text) => {
  try {
    // Trimming also takes off the byte-order mark that Notepad may add.
    const { format, user, savedAt, queue, drafts, photos } = JSON.parse(text.trim());
    if (format !== 1 || !textOf(user.id)) return undefined;
    const records = queue.flatMap(toRecord);
    return {
      author: { id: user.id, name: textOf(user.name) },
      savedAt: Date.parse(savedAt) || undefined,
      records,
      leftOut: queue.length - records.length + (drafts?.length ?? 0),
      photos: { ...photos },
    };
  } catch {
    return undefined;
  }
};

const withoutValues = (held, isUnwanted) => {
  if (typeof held !== 'object' || held === null) return held;
  const rest = (value) => withoutValues(value, isUnwanted);
  return Array.isArray(held)
    ? held.filter((value) => !isUnwanted(value)).map(rest)
    : Object.fromEntries(Object.entries(held).map(([key, value]) => [key, rest(value)]));
};

/** The request that delivers a record of a file, if asked without the photos that the file lacks. */
export const deliveryOf = (file, { corrects, body }, { dropMissingPhotos } = {}) => {
  const names = photoNamesIn(body.answers).filter((name) => textOf(file.photos[name]));
  const isMissing = (value) => localPhotoName(value) && !names.includes(localPhotoName(value));
  return {
    method: 'POST',
    url: corrects ? `/submissions/${corrects}/rescue` : '/submissions/rescue',
    data: {
      ...body,
      answers: dropMissingPhotos ? withoutValues(body.answers, isMissing) : body.answers,
      authorId: file.author.id,
      photos: Object.fromEntries(names.map((name) => [name, file.photos[name]])),
    },
  };
};
