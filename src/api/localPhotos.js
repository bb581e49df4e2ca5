import { listAnswers, pathText } from '../../domain/answers/paths.js';

const LOCAL_PHOTO = /^local:([\w-][\w.-]*)$/;

/** The file name of a photo that is still on the device, or nothing for any other value. */
export const localPhotoName = (value) =>
  typeof value === 'string' ? LOCAL_PHOTO.exec(value)?.[1] : undefined;

/** The photos in a form's answers that must be uploaded, each with its place in them. */
export const photosToUpload = (form, answers) =>
  listAnswers(form, answers, 'photo')
    .filter(({ value }) => Array.isArray(value))
    .flatMap(({ path, field: { label }, value }) =>
      value.map((url, index) => ({ name: localPhotoName(url), key: pathText(path), index, label })),
    )
    .filter(({ name }) => name);
