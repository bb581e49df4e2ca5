// Rich text is the Markdown and the few HTML tags that XLSForm authors use. It is read into spans
// of plain text, so nothing that an author or a respondent types is ever drawn as HTML.

const TAGS = 'span|font|b|strong|i|em|u|br|p|div|h[1-6]|sup|sub|small|big|center|ul|ol|li|a';

const TOKEN = new RegExp(
  [
    String.raw`\\[\\*_#[\]<$&(]`,
    String.raw`\$\{[^{}\s]+\}`,
    String.raw`instance\(['"][^'"]+['"]\)(?:/[\w.-]*\w|\[[^[\]]*\])+`,
    String.raw`\[[^[\]]+\]\([^()\s]+\)`,
    String.raw`</?(?:${TAGS})(?:\s[^<>]*)?/?>`,
    String.raw`&(?:nbsp|amp|lt|gt|quot|#\d{1,5}|#x[\da-f]{1,4});`,
    // "# of children" and "#1" are not headings.
    String.raw`^#{1,6}(?!#|\d| ?(?:of|de|d)\b) *`,
    String.raw`\*+|_+|\n`,
  ].join('|'),
  'gim',
);

const ENTITIES = { nbsp: '\u00a0', amp: '&', lt: '<', gt: '>', quot: '"' };
const MARK_STYLES = [undefined, { italic: true }, { bold: true }, { bold: true, italic: true }];
const SAFE_LINK = /^(https?:|mailto:|tel:|geo:)/i;

const isInWord = (character = ' ') => /[\p{L}\p{N}]/u.test(character);
const isSpace = (character = ' ') => /\s/.test(character);

const styleOfTag = (name, tag) => {
  const color = /[\s"';]color\s*[:=]\s*["']?\s*(#[\da-f]{3,8}|[a-z]+)/i.exec(tag)?.[1];
  const href = /\shref=["']([^"']+)/i.exec(tag)?.[1];
  return {
    ...((/^(b|strong)$/.test(name) || /font-weight:\s*bold/i.test(tag)) && { bold: true }),
    ...(/^(i|em)$/.test(name) && { italic: true }),
    ...(/^h\d$/.test(name) && { heading: Number(name[1]) }),
    ...(color && { color: color.toLowerCase() }),
    ...(SAFE_LINK.test(href) && { href }),
  };
};

const readTag = (tag) => {
  const name = /\w+/.exec(tag)[0].toLowerCase();
  if (name === 'br') return { text: '\n' };
  if (tag[1] !== '/') return { opens: name, style: styleOfTag(name, tag) };
  return { closes: name, text: /^(p|div|li|h\d)$/.test(name) ? '\n' : '' };
};

const readEntity = (name) =>
  ENTITIES[name.toLowerCase()] ?? String.fromCodePoint(Number(name.replace('#', '0')));

/** A mark inside a word, as in 2*3*4 or hh_size_total, stays text. */
const readMark = (mark, before, after) => {
  const isBold = mark.startsWith('**');
  return {
    text: mark,
    mark: mark.length < MARK_STYLES.length && mark,
    mayOpen: isBold ? !/\d\d/.test(`${before}${after}`) : !isInWord(before) && !isSpace(after),
    mayClose: isBold || (!isSpace(before) && !isInWord(after)),
  };
};

const readToken = (token, before, after) => {
  if (token[0] === '\\') return [{ text: token[1] }];
  if (token[0] === '<') return [readTag(token)];
  if (token[0] === '&') return [{ text: readEntity(token.slice(1, -1)) }];
  if (token[0] === '#') return [{ opens: 'line', style: { heading: token.trim().length } }];
  if (token === '\n') return [{ closes: 'line', text: token }];
  if ('*_'.includes(token[0])) return [readMark(token, before, after)];
  if (token[0] !== '[') return [{ formula: token }];
  const [words, href] = token.slice(1, -1).split('](');
  const style = SAFE_LINK.test(href) ? { href } : {};
  return [{ opens: 'link', style }, ...tokensOf(words), { closes: 'link' }];
};

const tokensOf = (text) => {
  const tokens = [];
  let at = 0;
  for (const { 0: token, index } of text.matchAll(TOKEN)) {
    tokens.push({ text: text.slice(at, index) });
    at = index + token.length;
    readToken(token, text[index - 1], text[at]).forEach((read) => tokens.push(read));
  }
  return [...tokens, { text: text.slice(at) }];
};

/** Turns each pair of like marks into the start and end of a style. A lone mark stays text. */
const pairMarks = (tokens) => {
  const waiting = new Map();
  for (const token of tokens.filter(({ mark }) => mark)) {
    const { mark } = token;
    if (token.mayClose && waiting.has(mark)) {
      Object.assign(waiting.get(mark), { text: '', opens: mark, style: MARK_STYLES[mark.length] });
      Object.assign(token, { text: '', closes: mark });
      waiting.delete(mark);
    } else if (token.mayOpen) waiting.set(mark, token);
  }
  return tokens;
};

/**
 * Reads rich text into spans, `{ text, bold?, italic?, heading?, color?, href? }`. A span that
 * quotes an answer has its `formula` in place of `text`.
 */
export const readRichText = (source) => {
  const spans = [];
  const open = new Map();
  let joins = false;
  for (const { text, formula, opens, closes, style } of pairMarks(tokensOf(source))) {
    if (opens) open.set(opens, style);
    if (opens || formula || open.delete(closes)) joins = false;
    if (text && joins) spans.at(-1).text += text;
    else if (text || formula) {
      spans.push(Object.assign(formula ? { formula } : { text }, ...open.values()));
      joins = !formula;
    }
  }
  return spans;
};

/** Rich text that reads exactly as `literal` does. */
export const escapeRichText = (literal) => {
  const [first, second] = readRichText(literal);
  if (!second && (first?.text ?? '') === literal) return literal;
  return literal.replace(/[\\*_#[<$&]/g, '\\$&').replace(/(instance)\(/gi, '$1\\(');
};
