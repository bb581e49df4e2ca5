import { languageCode } from '../languages.js';
import { isNumberText, sameWording } from './optionValues.js';
import { CODE_WORDS, NAME_WORDS, PLACE_WORDS, wordsOf } from './pastedTable.js';
import { replacedAt } from './replacedAt.js';

/**
 * @typedef {object} Role What one column of a sheet is used for.
 * @property {'level'|'code'|'translation'|'detail'|'skip'} use A level is a list and a question.
 *   A detail goes with the last level, for calculations to look up.
 * @property {number} [depth] A level's place among the levels, from 0 for the broadest.
 * @property {number} [of] For a code or a translation, the position of its level's column.
 * @property {string} [language] That of a translation.
 */

const varietyOf = (rows, at) =>
  new Set(rows.map((row) => sameWording(row[at] ?? '')).filter(Boolean)).size;

/** The likeliest role of each column of `{ columns, rows }`, in a form with these languages. */
export const guessRoles = ({ columns, rows }, languages = []) => {
  const words = columns.map(wordsOf);
  const hasLabels = words.some((heading) => heading.includes('label'));
  const roles = words.map((heading, at) => {
    const language = languages
      .slice(1)
      .find((name) =>
        heading
          .slice(1)
          .some(
            (word) =>
              wordsOf(name).includes(word) || (languageCode(word) ?? word) === languageCode(name),
          ),
      );
    if (language) return { use: 'translation', language };
    // In a list from XLSForm, "name" heads the codes.
    if (heading.some((word) => CODE_WORDS.includes(word)) || (hasLabels && columns[at] === 'name'))
      return { use: 'code' };
    return { use: rows.every((row) => !row[at] || isNumberText(row[at])) ? 'detail' : 'level' };
  });
  const levels = roles.flatMap(({ use }, at) => (use === 'level' ? at : []));
  if (levels.length === 0)
    return roles.map((role, at) => (at === 0 ? { use: 'level', depth: 0 } : { use: 'detail' }));

  const variety = columns.map((_, at) => varietyOf(rows, at));
  const sharesWord = (at, level) =>
    words[at].some((word) => !NAME_WORDS.includes(word) && words[level].includes(word));
  const distance = (at, level) =>
    sharesWord(at, level) ? -1 : Math.abs(variety[at] - variety[level]);
  const levelFor = (at) =>
    [...levels].reverse().sort((one, other) => distance(at, one) - distance(at, other))[0];
  // Where the headings do not say, there are fewer regions than villages.
  const placeRanks = words.map((heading) =>
    PLACE_WORDS.findIndex((word) => heading.includes(word)),
  );
  const ranks = levels.every((at) => placeRanks[at] >= 0) ? placeRanks : variety;
  const order = [...levels].sort((one, other) => ranks[one] - ranks[other]);
  return roles.map((role, at) => {
    if (role.use === 'level') return { ...role, depth: order.indexOf(at) };
    return role.use === 'detail' ? role : { ...role, of: levelFor(at) };
  });
};

/** The positions of the level columns, broadest first. */
export const levelsIn = (roles) =>
  roles
    .flatMap(({ use }, at) => (use === 'level' ? at : []))
    .sort((one, other) => roles[one].depth - roles[other].depth);

/** Gives a column another role. The other levels keep their order around it. */
export const withRole = (roles, column, role) => {
  const levels = levelsIn(roles).filter((at) => at !== column);
  if (role.use === 'level') levels.splice(role.depth, 0, column);
  return replacedAt(roles, column, role).map((other, at) => {
    if (other.use === 'level') return { ...other, depth: levels.indexOf(at) };
    return other.of === undefined || levels.includes(other.of) ? other : { use: 'skip' };
  });
};

/** What a level's question is called: "District name" gives "District". */
export const levelTitle = (heading) => {
  const title = heading
    .replace(/[_\s]+/g, ' ')
    .replace(/ (name|label)$/i, '')
    .trim();
  return title.charAt(0).toUpperCase() + title.slice(1);
};
