export const MAX_ACCURACY_M = 50;

/** Some phones report 0, or nothing, when they cannot tell how accurate a fix is. */
export const knownAccuracy = ({ accuracyM }) => (accuracyM > 0 ? accuracyM : null);

/** Whether a point may be kept without the "accept low accuracy" override. */
export const meetsAccuracy = (point) => (knownAccuracy(point) ?? Infinity) <= MAX_ACCURACY_M;
