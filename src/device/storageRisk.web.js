let isKept;

/** The room that is left for drafts and photos, and whether the browser promises to keep them. */
export const checkStorage = async () => {
  // Over plain HTTP the browser tells nothing and promises nothing.
  if (!navigator.storage) return { freeBytes: Infinity, isKept: false };
  // Firefox asks the user, so the question is put once.
  isKept ??= navigator.storage.persist();
  const { quota, usage } = await navigator.storage.estimate();
  return { freeBytes: quota - usage, isKept: await isKept };
};
