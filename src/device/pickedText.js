import files from 'react-native-fs';

/** The text of a file that `pickFile` gave. */
export const readPickedText = ({ uri }) => files.readFile(decodeURIComponent(uri), 'utf8');
