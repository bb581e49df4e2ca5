import { chooseFile } from './chooseFile.web';

/** Asks for a file with one of these extensions. Gives a FormData part, or nothing if cancelled. */
export const pickFile = (extensions) =>
  chooseFile({ accept: extensions.map((extension) => `.${extension}`).join(',') });
