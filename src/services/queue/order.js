import { bodyOf, photosLeft } from './items.js';

// Little enough that a link which drops every minute still gets a batch through.
const BATCH_CHARACTERS = 200_000;

/**
 * The items that may be sent, in order. One that is set aside, or that `isSkipped`, holds back only
 * later writes to its record and those that depend on it.
 */
export const sendable = (items, isSkipped) => {
  const held = new Set();
  const stillToMake = new Set();
  return items.filter((item) => {
    const isHeld =
      item.state !== 'waiting' ||
      isSkipped(item) ||
      held.has(item.record) ||
      item.dependsOn.some((record) => stillToMake.has(record));
    if (isHeld) {
      held.add(item.record);
      // A refused rename of a task is no reason to keep back the records collected for it.
      if (item.creates || item.document) stillToMake.add(item.record);
    }
    return !isHeld;
  });
};

/** The first item, and those after it that are ready to share its request. */
export const firstBatch = ([first, ...rest], size) => {
  const run = [first];
  let characters = 0;
  for (const item of first.batch ? rest.slice(0, size - 1) : []) {
    if (item.batch !== first.batch || photosLeft(item).length > 0) break;
    characters += JSON.stringify(bodyOf(item)).length;
    if (characters > BATCH_CHARACTERS) break;
    run.push(item);
  }
  return run;
};
