import { listAnswers, pathText } from '../../domain/answers/paths.js';
import { localPhotoName } from '../../domain/localPhotos.js';

export { localPhotoName };

/** The photos in a form's answers that must be uploaded, each with its place in them. */
export const photosToUpload = (form, answers) =>
  listAnswers(form, answers, 'photo')
    .filter(({ value }) => Array.isArray(value))
    .flatMap(({ path, field: { label }, value }) =>
      value.map((url, index) => ({ name: localPhotoName(url), key: pathText(path), index, label })),
    )
    .filter(({ name }) => name);
