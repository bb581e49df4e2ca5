import files from 'react-native-fs';

// Android empties the cache folder, and iOS moves the documents folder, so only names are stored.
const FOLDER = `${files.DocumentDirectoryPath}/photos`;
const pathOf = (name) => `${FOLDER}/${name}`;

/** Moves the file at `path` into durable storage. */
export const keep = async (name, path) => {
  await files.mkdir(FOLDER);
  await files.moveFile(path, pathOf(name));
};

export const exists = (name) => files.exists(pathOf(name));

/** What FormData takes for this photo. */
export const uploadPart = async (name) => ({
  uri: `file://${pathOf(name)}`,
  type: 'image/jpeg',
  name,
});

/** What an Image takes for this photo, or null when it has gone. */
export const displayUri = async (name) => ((await exists(name)) ? `file://${pathOf(name)}` : null);

export const readBase64 = (name) => files.readFile(pathOf(name), 'base64');

/** Deletes a photo, if it is there. */
export const remove = async (name) => {
  if (await exists(name)) await files.unlink(pathOf(name));
};
