import { errorCodes, keepLocalCopy, pick, types } from '@react-native-documents/picker';

const PICTURES = ['jpg', 'jpeg', 'png', 'webp'];

const typeOf = (extension) =>
  PICTURES.includes(extension) ? types.images : (types[extension] ?? types.allFiles);

/** Asks for a file with one of these extensions. Gives a FormData part, or nothing if cancelled. */
export const pickFile = async (extensions) => {
  const [picked] = await pick({ type: [...new Set(extensions.flatMap(typeOf))] }).catch((error) => {
    if (error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  });
  if (!picked) return undefined;

  // A file in cloud storage is a stream of unknown length, which cannot be uploaded as it is.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(copy.copyError);
  return {
    uri: copy.localUri,
    name: picked.name ?? 'file',
    type: picked.type ?? 'application/octet-stream',
  };
};
