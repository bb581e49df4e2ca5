import { newId } from '../newId.js';

const isPlain = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

/**
 * Turns a declared write into a queue item. The item is plain data and holds all that sending
 * needs, so it goes out after a restart even if the code that declared it is never loaded.
 */
export const toItem = (write, arg, queuedAt) => {
  const { data, ...request } = write.request(arg);
  // Most of a body repeats the argument, and a form can be 2 MB: store those values once.
  const bodyKeys = Object.keys(isPlain(data) ? data : {}).filter((key) => data[key] === arg[key]);
  const ownEntries = Object.entries(data ?? {}).filter(([key]) => !bodyKeys.includes(key));
  return {
    id: newId(),
    write: write.name,
    arg,
    request: { ...request, data: isPlain(data) ? Object.fromEntries(ownEntries) : data },
    bodyKeys,
    record: write.record(arg),
    dependsOn: write.dependsOn?.(arg) ?? [],
    refreshes: write.refreshes ?? [],
    title: write.title(arg),
    creates: /post/i.test(request.method) ? data?.id : undefined,
    merges: Boolean(write.merge || write.document),
    document: write.document?.(arg),
    revision: write.document && data.revision,
    batch: write.batch,
    splitsBy: write.splitsBy,
    photos: write.photos?.(arg) ?? [],
    uploaded: {},
    queuedAt,
  };
};

export const photosLeft = ({ photos, uploaded }) => photos.filter(({ name }) => !uploaded[name]);

/** The item's argument, with each photo's address in the place of its local name. */
export const argWithUploads = ({ arg, photos, uploaded }) => {
  if (photos.length === 0) return arg;
  const answers = { ...arg.answers };
  photos.forEach(({ name, key, index }) => {
    answers[key] = answers[key].map((value, at) => (at === index ? uploaded[name] : value));
  });
  return { ...arg, answers };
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
    unsent: !item.sent,
  },
});

export const isConflict = (item) => Boolean(item.document) && item.refusal?.status === 409;

/** Whether the order of two items matters. */
export const areRelated = (one, other) =>
  one.record === other.record ||
  one.dependsOn.includes(other.record) ||
  other.dependsOn.includes(one.record);
