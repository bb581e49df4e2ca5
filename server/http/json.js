import { malformed, tooLarge } from '../errors.js';

// Parsing holds up the whole process, and these shapes take far longer than their bytes suggest.
const MAX_DEPTH = 100;
const MAX_PROPERTIES = 20_000;
const MAX_PARTS = 1_000_000;
const QUOTED_LENGTH = 80;

// PostgreSQL cannot store a NUL or half a surrogate pair, and neither means anything to a reader.
const UNSTORABLE = /\\u(0000|d[89a-f])/i;
const storable = (_, value) =>
  typeof value === 'string' ? value.replaceAll('\0', '').toWellFormed() : value;

const closingQuote = (text, opening) => {
  let at = opening + 1;
  while (at < text.length && text[at] !== '"') at += text[at] === '\\' ? 2 : 1;
  return at;
};

/** Says, without parsing it, which limit on its shape a JSON text passes. */
const findExcess = (text) => {
  const open = [];
  let parts = 0;
  for (let at = 0; at < text.length; at += 1) {
    const sign = text[at];
    if (sign === '"') at = closingQuote(text, at);
    else if (sign === '}' || sign === ']') open.pop();
    else if (sign === '{' || sign === '[') {
      parts += 1;
      if (open.push({ start: at, properties: 0 }) > MAX_DEPTH) return `over ${MAX_DEPTH} levels`;
    } else if (sign === ':' && open.length > 0) {
      const object = open.at(-1);
      parts += 1;
      object.properties += 1;
      if (object.properties > MAX_PROPERTIES) {
        const start = text.slice(object.start, object.start + QUOTED_LENGTH);
        return `an object of over ${MAX_PROPERTIES} properties: ${start}…`;
      }
    }
    if (parts > MAX_PARTS) return `over ${MAX_PARTS} properties, objects and lists`;
  }
  return undefined;
};

/** Makes the parser of JSON bodies. */
export const jsonParserFor = (app) => {
  const parse = app.getDefaultJsonParser('error', 'ignore');
  return (request, text, done) => {
    if (text === '') return done(null, undefined);
    const excess = findExcess(text);
    if (excess) return done(tooLarge(`The body has ${excess}`));
    return parse(request, text, (error, body) => {
      if (error) return done(malformed('The body is not valid JSON, or has a key "__proto__"'));
      return done(null, UNSTORABLE.test(text) ? JSON.parse(text, storable) : body);
    });
  };
};
