import { POINT_PARTS } from '../answers/answerTypes.js';
import { outlineOf } from '../forms/outline.js';

// Parsing a long record takes about seven times as long as fetching it, so a scan reads only the
// answers that it needs out of the stored text. That text comes from JSON.stringify: it has no spare
// spaces, and a quote inside a string is escaped. And no two questions of a form share a key.

/** The JSON text of the value that begins at `start`. */
const valueFrom = (json, start) => {
  let depth = 0;
  let isInText = false;
  let at = start;
  for (; at < json.length; at += 1) {
    const mark = json[at];
    if (mark === '\\') at += 1;
    else if (mark === '"') isInText = !isInText;
    else if (!isInText) {
      if (depth === 0 && (mark === ',' || mark === '}')) break;
      if (mark === '[' || mark === '{') depth += 1;
      else if (mark === ']' || mark === '}') depth -= 1;
    }
  }
  return json.slice(start, at);
};

export const asPattern = (text) => text.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');

/** Makes a function that cuts a record's JSON down to these keys, none of which is inside a repeat. */
export const keepingOnly = (keys) => {
  if (keys.some((key) => POINT_PARTS.includes(key))) return (json) => json;
  const places = keys.map((key) => [key, new RegExp(`[{,]"${asPattern(key)}":`, 'g')]);
  return (json) => {
    const kept = [];
    for (const [key, place] of places) {
      place.lastIndex = 0;
      if (place.test(json)) kept.push(`"${key}":${valueFrom(json, place.lastIndex)}`);
    }
    return `{${kept.join()}}`;
  };
};

/** The last answer that begins by `position` in a record's JSON, as `{ field, text, end }`. */
export const answerBefore = (form, json, position) => {
  const { nodeOf } = outlineOf(form);
  for (let at = json.lastIndexOf('":', position - 2); at > 0; at = json.lastIndexOf('":', at - 1)) {
    const field = nodeOf(json.slice(json.lastIndexOf('"', at - 1) + 1, at))?.field;
    const text = field && valueFrom(json, at + 2);
    if (field) return { field, text, end: at + 2 + text.length };
  }
  return undefined;
};
