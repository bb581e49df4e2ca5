import { answerTo } from '../answers/values.js';
import { fillIn } from '../reports/labels.js';

// A question's figures as a table, for paper and for the workbook. `words` are one language of
// wording.js, and `write` turns a number or a date into text.

/**
 * @typedef {object} SummaryLine
 * @property {string} label What it counts or measures. A text answer has nothing more.
 * @property {{ value: number | string | null, share?: number }[]} cells For everyone, then for each group.
 * @property {boolean} [isBase] Whether it tells of the base, and not of the answers.
 */

export const MEASURES = ['mean', 'median', 'min', 'max', 'sum', 'first', 'last'];
export const NOT_ANSWERED = ['blank', 'skipped', 'notAsked'];

/** What to call one of a question's choices or groups. */
export const nameOfChoice = ({ type }, { value, label }, words) => {
  if (value === '') return words.notStated;
  return type === 'yesno' ? (words[value] ?? label) : label;
};

export const nameOfBin = ({ type }, bin, words, write) => {
  if (type === 'time') return fillIn(words.hour, bin);
  const [from, to, below] = [bin.from, bin.to, bin.below].map(
    (edge) => edge !== undefined && write(edge),
  );
  if (from && bin.from === bin.to) return from;
  const closed = (to && 'between') || (below ? 'upTo' : 'atLeast');
  return fillIn(words[from ? closed : (to && 'atMost') || 'under'], { from, to, below });
};

const shareOf = (count, { answered }) => ({
  value: count ?? 0,
  share: answered > 0 ? (count ?? 0) / answered : undefined,
});

/** How many of a group gave an answer, and their `share` of those who answered. */
export const countOf = (figures, value) => shareOf(answerTo(figures.counts ?? {}, value), figures);

/** A question's figures for each group of a split, with the group's `name`. */
export const namedGroups = ({ groups = [] }, by, words) =>
  groups.map((figures) => {
    const group = by.groups.find(({ value }) => value === figures.value);
    return { ...figures, name: nameOfChoice(by, group, words) };
  });

/** The `headings` of a question's columns, and its `SummaryLine`s. */
export const tableOfQuestion = (question, by, words, write) => {
  const columns = [{ ...question, name: words.everyone }, ...namedGroups(question, by, words)];
  const line = (label, cellOf, isBase) => ({ label, cells: columns.map(cellOf), isBase });
  const figure = (name, isBase) => line(words[name], (one) => ({ value: one[name] }), isBase);
  const { choices, bins = [], specials = [], samples = [], answered } = question;
  const lines = [
    ...(choices ?? []).map((choice) =>
      line(nameOfChoice(question, choice, words), (one) => countOf(one, choice.value)),
    ),
    ...(choices ? [] : samples).map((label) => ({ label, cells: [] })),
    ...MEASURES.filter((name) => name in question && answered > 0).map((name) => figure(name)),
    ...bins.map((bin, at) =>
      line(nameOfBin(question, bin, words, write), (one) => shareOf(one.bins[at]?.count, one)),
    ),
    figure('answered', true),
    ...specials.map(({ label, value }) => {
      const countIn = (one) => one.specials.find((special) => special.value === value)?.count ?? 0;
      return line(label, (one) => ({ value: countIn(one) }), true);
    }),
    ...NOT_ANSWERED.filter((name) => question[name] > 0).map((name) => figure(name, true)),
  ];
  return { headings: columns.map(({ name }) => name), lines };
};

/** The `count` of records that a summary is of, and a `note` on what it leaves out. */
export const describeSummary = ({ total, by }, { repeat, status }, words, write) => ({
  count: fillIn(repeat ? words.rows : words.records, { total: write(total) }),
  note: [by && fillIn(words.splitBy, by), words.method, !status && words.withoutRejected]
    .filter(Boolean)
    .join(' '),
});
