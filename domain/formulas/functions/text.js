import { md5, sha1 } from '@noble/hashes/legacy.js';
import { sha256, sha384, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { fitsPattern } from '../patterns.js';
import { toText } from '../values.js';
import { define } from './define.js';

const HASHES = new Map(
  Object.entries({
    MD5: md5,
    'SHA-1': sha1,
    'SHA-256': sha256,
    'SHA-384': sha384,
    'SHA-512': sha512,
  }),
);

const digest = (text, algorithm, encoding) => {
  const bytes = HASHES.get(algorithm.toUpperCase())?.(utf8ToBytes(text));
  if (!bytes) return '';
  return encoding?.toLowerCase() === 'hex'
    ? bytesToHex(bytes)
    : btoa(String.fromCharCode(...bytes));
};

const decodeBase64 = (encoded) => {
  try {
    return decodeURIComponent(escape(atob(encoded)));
  } catch {
    return '';
  }
};

const randomOf = (characters) => characters[Math.floor(Math.random() * characters.length)];

const uuid = ({ record }, length) => {
  if (length === undefined) {
    const digitFor = (place) => randomOf(place === 'x' ? '0123456789abcdef' : '89ab');
    return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, digitFor);
  }
  record.spend(Math.abs(length) || 0);
  return Array.from({ length }, () => randomOf('0123456789abcdefghijklmnopqrstuvwxyz')).join('');
};

const translate = (text, from, to) => {
  const replacements = Array.from(to);
  const swaps = new Map(
    Array.from(from, (letter, at) => [letter, replacements[at] ?? '']).reverse(),
  );
  return Array.from(text, (letter) => swaps.get(letter) ?? letter).join('');
};

/** XPath's own, which counts from 1 and takes a length. */
const substring = (text, start, length = Infinity) => {
  const [first, end] = [Math.round(start), Math.round(start) + Math.round(length)];
  return Array.from(text)
    .filter((_, at) => at + 1 >= first && at + 1 < end)
    .join('');
};

const join = ({ record }, separator, ...lists) => {
  const texts = lists.flat();
  if (separator.length > 100) record.spend(separator.length * texts.length);
  return texts.join(separator);
};

/** For functions whose argument, when left out, is the question itself. */
const ofOwnText = (type, work) =>
  define(type, 'context text?', ({ node }, text) => work(text ?? toText([node])));

export default {
  string: ofOwnText('text', (text) => text),
  'string-length': ofOwnText('number', (text) => Array.from(text).length),
  'normalize-space': ofOwnText('text', (text) => text.trim().replace(/\s+/g, ' ')),
  concat: define('text', 'texts*', (...lists) => lists.flat().join('')),
  join: define('text', 'context text texts*', join),
  substr: define('text', 'text number number?', (text, ...ends) =>
    ends.some(Number.isNaN) ? '' : text.slice(...ends),
  ),
  substring: define('text', 'text number number?', substring),
  'substring-before': define('text', 'text text', (text, part) =>
    text.slice(0, Math.max(0, text.indexOf(part))),
  ),
  'substring-after': define('text', 'text text', (text, part) =>
    text.includes(part) ? text.slice(text.indexOf(part) + part.length) : '',
  ),
  translate: define('text', 'text text text', translate),
  contains: define('yesno', 'text text', (text, part) => text.includes(part)),
  'starts-with': define('yesno', 'text text', (text, part) => text.startsWith(part)),
  'ends-with': define('yesno', 'text text', (text, part) => text.endsWith(part)),
  regex: define('yesno', 'context text text', ({ record }, text, pattern) =>
    fitsPattern(text, pattern, (steps) => record.spend(steps)),
  ),
  uuid: define('text', 'context number?', uuid),
  digest: define('text', 'text text text?', digest),
  'base64-decode': define('text', 'text', decodeBase64),
};
