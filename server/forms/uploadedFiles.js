import { MAX_LIST_BYTES, MAX_PICTURE_BYTES, isPictureName } from '../../domain/xlsform/files.js';
import { breaksRule } from '../errors.js';
import { readUploadedFile } from '../http/files.js';
import { imageTypeOf } from '../uploads/imageType.js';
import { convertOrRefuse } from '../xlsform/convert.js';
import { describeFile } from './files.js';

/** Makes a list's file from its uploaded `bytes`, or from a `table` that has been read already. */
export const prepareList = async (name, source) => {
  const { firstRows, ...list } = await convertOrRefuse('list', { name, ...source });
  return { ...describeFile({ name, kind: 'list', ...list }), firstRows };
};

/** Reads the list or picture that a request sends for `form`, ready for `storeFile`. */
export const receiveFile = async (request, form) => {
  const { name } = request.params;
  const isPicture = isPictureName(name);
  const { bytes } = await readUploadedFile(request, isPicture ? MAX_PICTURE_BYTES : MAX_LIST_BYTES);
  const type = bytes.length <= MAX_PICTURE_BYTES && imageTypeOf(bytes);
  const isList = form.lists?.some(({ file }) => file === name) || !(type || isPicture);
  if (isList) return prepareList(name, { bytes, form });
  if (!type) throw breaksRule('not_an_image', 'The file is not a whole JPEG, PNG or WebP image');
  return describeFile({ name, kind: 'picture', type, content: bytes });
};
