import { readFileSync } from 'node:fs';

/** Android gives a view's picture as a PNG in base64. Jest draws nothing, so any PNG stands for it. */
export default {
  toDataURL: (_tag, _options, callback) => callback(readFileSync('public/icon-192.png', 'base64')),
};
