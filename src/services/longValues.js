// Android cannot read back a value over about 2 MB, and a character takes up to 3 bytes.
const PART_LENGTH = 500_000;
const HEAD = /^parts:(\d+)$/;

export const isPartKey = (key) => /#\d+$/.test(key);

export const headKeyOf = (key) => key.slice(0, key.lastIndexOf('#'));

const partKey = (key, index) => `${key}#${index}`;

/** The keys of the parts that a stored text stands for: none, unless it heads a long value. */
export const partKeysOf = (key, text) =>
  Array.from({ length: Number(HEAD.exec(text)?.[1] ?? 0) }, (_, index) => partKey(key, index));

const endsInHalfAPair = (text) => /[\uD800-\uDBFF]/.test(text.at(-1));

/** The storage entries for a text: itself, or a head and its parts. */
export const toEntries = (key, text) => {
  if (text.length <= PART_LENGTH) return [[key, text]];
  const parts = [];
  for (let start = 0; start < text.length; start += parts.at(-1).length) {
    const part = text.slice(start, start + PART_LENGTH);
    // Half of an emoji would not survive the trip through UTF-8.
    parts.push(endsInHalfAPair(part) ? part.slice(0, -1) : part);
  }
  return [[key, `parts:${parts.length}`], ...parts.map((part, at) => [partKey(key, at), part])];
};
