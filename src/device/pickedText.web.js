/** The text of a file that `pickFile` gave. */
export const readPickedText = (file) => file.text();
