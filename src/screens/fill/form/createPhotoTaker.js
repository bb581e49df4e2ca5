import { pathText } from '../../../../domain/answers/paths.js';

/** A photo answer with the stored photo `name` at `index`, in place of another or after them. */
export const withPhoto = (photos, index, name) =>
  Object.assign([...(photos ?? [])], { [Math.min(index, photos?.length ?? 0)]: `local:${name}` });

/**
 * Brings photos into an interview. A slow phone needs seconds to compress one, and its question may
 * have left the screen by then, so whatever would lose the photo waits for `settled`.
 */
export const createPhotoTaker = ({ filling, start, answer, go }) => {
  /** The photos that have been taken and are not yet answers, each as `{ place, arrival }`. */
  const saving = filling.state([]);
  /** What to say at one question: `{ place, code }`, a failure or 'interrupted'. */
  const notice = filling.state(start.wasInterrupted && { place: start.place, code: 'interrupted' });

  const take = (path, index, openCamera) => {
    const photo = { place: pathText(path) };
    const onTaken = () => {
      saving.value = [...saving.value, photo];
    };
    const attach = ({ name, failure }) => {
      if (name) answer(path, withPhoto(filling.typedAt(path), index, name));
      if (failure && failure !== 'denied') notice.value = { place: photo.place, code: failure };
      if (failure && saving.value.includes(photo)) go(path);
      return { name, failure };
    };
    notice.value = undefined;
    photo.arrival = openCamera({ path, index, onTaken })
      .then(attach)
      .finally(() => {
        saving.value = saving.value.filter((other) => other !== photo);
      });
    return photo.arrival;
  };

  /** Resolves, once no photo is on its way, to whether all that were arrived. */
  const settled = async () => {
    const results = await Promise.allSettled(saving.value.map(({ arrival }) => arrival));
    return results.every(({ value }) => value?.name);
  };

  return { saving, notice, take, settled };
};
