const LOCAL_PHOTO = /^local:([\w-][\w.-]*)$/;

/** The file name of a photo that is not uploaded yet, or nothing for any other value. */
export const localPhotoName = (value) =>
  typeof value === 'string' ? LOCAL_PHOTO.exec(value)?.[1] : undefined;
