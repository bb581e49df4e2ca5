import { answerAt, parsePath, withAnswerAt } from '../../../domain/answers/paths.js';
import { newId } from '../newId.js';

/**
 * One write in the queue, as it is stored. It is plain data and holds all that sending needs, so it
 * goes out after a restart even if the code that declared it is never loaded. A change to this
 * shape needs an entry in storageMigrations.js.
 * @typedef {object} QueueItem
 * @property {string} id Also the request's Idempotency-Key.
 * @property {ItemState} state Where it stands.
 * @property {Refusal} [refusal] Why, in any state but `waiting` and `sent`.
 * @property {number} [sent] The counter's value when the server confirmed it.
 * @property {number} order Its place in the queue. It comes from a counter, since clocks go wrong.
 * @property {number} queuedAt The device's time, for display only.
 * @property {string} stamp New at each write to storage, so that a tab can tell if its copy is old.
 * @property {string} write The name of the declared write.
 * @property {object} arg What the screen gave that write. Previews read it.
 * @property {[string, object]} title A translation key and its values.
 * @property {{ method: string, url: string, params?: object, data?: object }} request What to send.
 * @property {string[]} bodyKeys The properties of the body that are stored only in `arg`.
 * @property {string} record What it changes, such as `task:ID`.
 * @property {string[]} dependsOn Records that must reach the server first.
 * @property {string} [creates] The id of the row that it creates.
 * @property {string} [batch] A route that takes several such items at once.
 * @property {string} [splitsBy] For a write to many rows, the list in `arg` that names them.
 * @property {string} [conflictTexts] Where the words for an edit's properties and values are.
 * @property {Photo[]} photos Files to upload first.
 * @property {Record<string, string>} uploaded The address of each uploaded photo, by its name.
 * @property {boolean} [uploadedAgain] The server had cleared its photos, which were sent anew.
 * @property {boolean} merges A newer unsent write to the same record replaces this one.
 * @property {boolean} [tried] A merging write was sent and may have arrived, so it must not change.
 * @property {boolean} [holdsEarlier] It has replaced earlier writes.
 * @property {string} [after] The id of the unsent write that this one continues.
 * @property {string} [document] For a save of a whole document, the url of the server's copy.
 * @property {number} [revision] The revision that it replaces or, once sent, the one that it made.
 * @property {number} [base] The revision at which this chain of saves began.
 */

/**
 * `waiting` items are sent in order. `refused` and `conflict` ones wait for the user. A `noAccess`
 * record waits until its author is back on the project. An `unreadable` item is left as it is. A
 * `sent` one stays as a receipt, so that it still shows over lists downloaded before it.
 * @typedef {'waiting' | 'refused' | 'conflict' | 'noAccess' | 'unreadable' | 'sent'} ItemState
 */

/**
 * @typedef {object} Photo
 * @property {string} name Its file.
 * @property {string} key The path of its answer, such as `members/0/portrait`.
 * @property {number} index Its place in that answer.
 * @property {string} label The question's wording.
 */

/**
 * The stored part of an ApiError, and the photo to blame if there is one.
 * @typedef {{ status: number, code: string, fields?: object, photo?: Photo }} Refusal
 */

const isPlain = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/** Turns a declared write and its argument into a QueueItem, which has no `order` yet. */
export const toItem = (write, arg, queuedAt) => {
  const { data, ...request } = write.request(arg);
  // Most of a body repeats the argument, and a form can be megabytes: store those values once.
  const bodyKeys = Object.keys(isPlain(data) ? data : {}).filter((key) => data[key] === arg[key]);
  const ownEntries = Object.entries(data ?? {}).filter(([key]) => !bodyKeys.includes(key));
  return {
    id: newId(),
    state: 'waiting',
    write: write.name,
    arg,
    request: { ...request, data: isPlain(data) ? Object.fromEntries(ownEntries) : data },
    bodyKeys,
    record: write.record(arg),
    dependsOn: write.dependsOn?.(arg) ?? [],
    title: write.title(arg),
    creates: /post/i.test(request.method) ? data?.id : undefined,
    merges: Boolean(write.merge || write.document),
    document: write.document?.(arg),
    revision: write.document && data.revision,
    batch: write.batch,
    splitsBy: write.splitsBy,
    conflictTexts: write.conflictTexts,
    photos: write.photos?.(arg) ?? [],
    uploaded: {},
    queuedAt,
  };
};

/** Whether an item is a filled form, new or corrected. */
export const isSubmission = ({ write }) =>
  write === 'submissions.create' || write === 'submissions.correct';

export const isConflict = ({ state }) => state === 'conflict';

const stateAfter = (item, { status, code }) => {
  if (code === 'edit_conflict' || (status === 409 && item.document)) return 'conflict';
  return status === 403 && isSubmission(item) ? 'noAccess' : 'refused';
};

export const asRefused = (item, refusal) => ({
  ...item,
  refusal,
  state: stateAfter(item, refusal),
});

export const asWaiting = (item) => ({ ...item, state: 'waiting', refusal: undefined });

export const photosLeft = ({ photos, uploaded }) => photos.filter(({ name }) => !uploaded[name]);

/** The item's argument, with each photo's address in the place of its local name. */
export const argWithUploads = ({ arg, photos, uploaded }) => {
  if (photos.length === 0) return arg;
  const withAddress = (answers, { name, key, index }) => {
    const path = parsePath(key);
    const urls = answerAt(answers, path).map((url, at) => (at === index ? uploaded[name] : url));
    return withAnswerAt(answers, path, urls);
  };
  return { ...arg, answers: photos.reduce(withAddress, arg.answers) };
};

export const bodyOf = (item) => {
  if (!isPlain(item.request.data)) return item.request.data;
  const arg = argWithUploads(item);
  return {
    ...item.request.data,
    ...Object.fromEntries(item.bodyKeys.map((key) => [key, arg[key]])),
    ...(item.document && { revision: item.revision }),
  };
};

/** What previews receive for an item. */
export const changeOf = (item) => ({
  write: item.write,
  change: {
    ...item.arg,
    ...(item.revision !== undefined && { revision: item.revision }),
    unsent: item.state !== 'sent',
  },
});

/** Whether the order of two items matters. */
export const areRelated = (one, other) =>
  one.record === other.record ||
  one.dependsOn.includes(other.record) ||
  other.dependsOn.includes(one.record);
