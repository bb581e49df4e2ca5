import uuid from 'react-native-uuid';

// The package is CommonJS: bundlers unwrap its default export, and Node does not.
const { v4 } = uuid.default ?? uuid;

/** An id for a record made on this device. It is unique, but no secret. */
export const newId = () => v4();
