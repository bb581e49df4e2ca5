let isKept;

/**
 * Only Apple's browsers have `standalone`. There an app added to the Home Screen gets storage of its
 * own, so it sees neither the sign-in nor the unsent work that the browser holds.
 */
export const installsSeparately = navigator.standalone === false && navigator.maxTouchPoints > 0;

/** The room that is left for drafts and photos, and whether the browser promises to keep them. */
export const checkStorage = async () => {
  // Over plain HTTP the browser tells nothing and promises nothing.
  if (!navigator.storage) return { freeBytes: Infinity, isKept: false };
  // Firefox asks the user, so the question is put once.
  isKept ??= navigator.storage.persist();
  // Safari has `estimate` from version 17.
  const { quota = Infinity, usage = 0 } = (await navigator.storage.estimate?.()) ?? {};
  return { freeBytes: quota - usage, isKept: (await isKept) || navigator.standalone === true };
};
