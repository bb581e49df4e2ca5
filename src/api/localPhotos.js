const LOCAL_PHOTO = /^local:([\w-][\w.-]*)$/;

/** The file name of a photo that is still on the device, or nothing for any other value. */
export const localPhotoName = (value) =>
  typeof value === 'string' ? LOCAL_PHOTO.exec(value)?.[1] : undefined;

/** The photos in a form's answers that must be uploaded, each with its place in them. */
export const photosToUpload = ({ fields }, answers) =>
  fields
    .filter(({ type, key }) => type === 'photo' && Array.isArray(answers[key]))
    .flatMap(({ key, label }) =>
      answers[key].map((value, index) => ({ name: localPhotoName(value), key, index, label })),
    )
    .filter(({ name }) => name);
