/* XLSForm text may hold Markdown, some HTML and `${name}` references. A form's text is plain. */

// Unseen, but it stops a converter from recognising what it splits.
const WORD_JOINER = '\u2060';

const REFERENCE = /\$\{([^{}]*)\}/g;
const ENTITIES = { nbsp: ' ', amp: '&', lt: '<', gt: '>', quot: '"' };
const LINE_BREAK = /<br\s*\/?>|<\/(?:p|div|li|h[1-6])>/gi;
const TAG =
  /<\/?(?:span|font|b|i|u|em|strong|p|div|h[1-6]|ul|ol|li|sup|sub|small|big|center)(?:\s[^<>]*)?>/gi;
// "# of children" is a number sign, not a heading.
const HEADING = /^(?:#{2,6} *|#(?=\p{L}))/gmu;
const STARS = /(?<![\\*])(\*{1,3})(?![\s*])([^*\n]*[^*\s\\])\1(?!\*)/g;
const UNDERSCORES = /(?<![\\_\p{L}\p{N}])(_{1,2})(?![\s_])([^_\n]*[^_\s\\])\1(?![_\p{L}\p{N}])/gu;

/** The names of the answers that a text would show. */
export const referencesIn = (text) => [...text.matchAll(REFERENCE)].map(([, name]) => name);

/** Takes back what `defuse` put in. */
export const undefuse = (text) => text.replaceAll(WORD_JOINER, '');

/** XLSForm text without its formatting. A reference becomes its name in square brackets. */
export const withoutMarkup = (text) =>
  undefuse(
    text
      .replace(REFERENCE, '[$1]')
      .replace(LINE_BREAK, '\n')
      .replace(TAG, '')
      .replace(/&(nbsp|amp|lt|gt|quot);/g, (_, name) => ENTITIES[name])
      .replace(HEADING, '')
      .replace(STARS, '$2')
      .replace(UNDERSCORES, '$2')
      .replace(/\\([\\*_#])/g, '$1'),
  ).trim();

/** Text in which no converter finds a reference, a tag or a lookup. */
export const defuse = (text) =>
  text.replace(/\$(?=\{)|<(?=[a-z/])|&(?=\w+;)|instance(?=\()/gi, `$&${WORD_JOINER}`);

/** Plain text, written so that no tool takes any of it for formatting or for a reference. */
export const escapeMarkup = (text) => {
  const inert = defuse(text);
  const isSafe = withoutMarkup(inert) === text.trim() && !/^#/m.test(text);
  return isSafe ? inert : inert.replace(/[\\*_#]/g, '\\$&');
};
