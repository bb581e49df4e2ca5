import ApiError from '../../api/ApiError.js';
import { photosLeft } from './items.js';

// A few at a time keep the link busy between replies.
const LANES = 3;
const PHOTOS_AHEAD = 3;

const adding = (item, addresses) => ({ ...item, uploaded: { ...item.uploaded, ...addresses } });

/** Uploads the photos of queue items, and notes each address so that none is sent twice. */
export const createUploader = ({ client, items, photoFiles }) => {
  const underWay = new Map();
  const unstored = new Map();
  const waiting = [];
  let lanes = LANES;
  let busyLanes = 0;

  const send = async (itemId, photo) => {
    // A missing file would look like a dead network, and hold up the whole queue.
    if (!(await photoFiles.exists(photo.name))) {
      throw Object.assign(new ApiError({ status: 410, code: 'photoMissing' }), { photo });
    }
    const data = new FormData();
    data.append('file', await photoFiles.uploadPart(photo.name));
    const headers = { 'Content-Type': 'multipart/form-data' };
    const reply = await client
      .request({ method: 'post', url: '/uploads', data, headers })
      .catch((error) => {
        throw Object.assign(error, { photo });
      });
    if (typeof reply.data.url !== 'string') throw new ApiError({ code: 'notOurServer' });
    const address = { [photo.name]: reply.data.url };
    await items
      .update([itemId], (item) => adding(item, address))
      // Sending its photos is how a full device gets room again.
      .catch(() => unstored.set(itemId, { ...unstored.get(itemId), ...address }));
  };

  const startWaiting = () => {
    if (busyLanes >= lanes || waiting.length === 0) return;
    const { itemId, photo, resolve, reject } = waiting.shift();
    busyLanes += 1;
    send(itemId, photo)
      .then(resolve, (error) => {
        reject(error);
        // On a very slow link they starve each other.
        if (error.code === 'timedOut') lanes = 1;
        // With no answer to this one, the others would fare no better.
        if (error.status === 0) waiting.splice(0).forEach((other) => other.reject(error));
      })
      .finally(() => {
        busyLanes -= 1;
        startWaiting();
      });
  };

  const upload = (itemId, photo) => {
    if (!underWay.has(photo.name)) {
      const done = new Promise((resolve, reject) => {
        waiting.push({ itemId, photo, resolve, reject });
      });
      underWay.set(
        photo.name,
        done.finally(() => underWay.delete(photo.name)),
      );
      startWaiting();
    }
    return underWay.get(photo.name);
  };

  return {
    /** Resolves when the first item has all its addresses, having started on the next few photos. */
    uploadFor: async ([first, ...later]) => {
      const own = photosLeft(first).map((photo) => upload(first.id, photo));
      later
        .slice(0, PHOTOS_AHEAD)
        .flatMap((item) => photosLeft(item).map((photo) => [item.id, photo]))
        .slice(0, PHOTOS_AHEAD)
        // A failure here is met again, and dealt with, when the item's turn comes.
        .forEach(([itemId, photo]) => upload(itemId, photo).catch(() => {}));
      const failure = (await Promise.allSettled(own)).find(({ reason }) => reason);
      if (failure) throw failure.reason;
    },
    /** The item, with any addresses that there was no room to store. */
    complete: (item) => (unstored.has(item.id) ? adding(item, unstored.get(item.id)) : item),
    forget: (itemId) => unstored.delete(itemId),
  };
};
