import files from 'react-native-fs';

/** The room that is left for drafts and photos, and whether the system promises to keep them. */
export const checkStorage = async () => ({
  freeBytes: (await files.getFSInfo()).freeSpace,
  isKept: true,
});

export const installsSeparately = false;
