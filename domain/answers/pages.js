import { hasOptions } from '../forms/fieldTypes.js';
import { oncePerObject } from '../memoize.js';

/**
 * @typedef {object} Block One thing on a page. It shows while any of its `nodes` does.
 * @property {'question'|'grid'|'heading'|'caption'} kind A grid is a run of questions that share a
 *   scale, and a caption the notes that head a line of a matrix.
 * @property {string} id Unique on its page.
 * @property {object} node Its first question, or a heading's section, in the form's outline.
 * @property {object[]} nodes The questions that it holds or heads.
 */

/**
 * @typedef {object} Page One screen of a form, or of a repeat's row.
 * @property {object} holder The outline node whose title it bears: a section, or the root.
 * @property {Block[]} blocks What stands on it.
 * @property {object} [repeat] The repeat whose rows it lists, below its blocks.
 * @property {object[]} nodes Its questions and its repeat.
 * @property {number} index Its place among its fellows, shown or not.
 * @property {number} part Which of the `parts` of a long section it is, from 1.
 * @property {number} parts How many pages that section takes.
 */

/** A longer page is slow to draw on a cheap phone, and easy to get lost on. */
export const MAX_PAGE_LENGTH = 30;

/** Whether a field's or a section's `appearance` has a word that matches. */
export const hasAppearance = (owner, pattern) =>
  (owner?.appearance ?? '').split(/\s+/).some((word) => pattern.test(word.toLowerCase()));

/** XLSForm heads a grid with a select that shows only its labels, and takes no answer. */
export const isGridHeading = (field) =>
  hasOptions(field) && hasAppearance(field, /^label$/) && !field.required && !field.requiredIf;

/** What the questions of one grid have in common. Other questions have nothing. */
const scaleOf = ({ field, parent }) =>
  (hasOptions(field) || field.type === 'yesno') &&
  (hasAppearance(field, /^(list|list-nolabel|label)$/) ||
    hasAppearance(parent.section, /^table-list$/)) &&
  !(isGridHeading(field) || field.filter || field.shuffle || field.choicesFrom) &&
  JSON.stringify([field.type, field.list, field.options, field.optionLabels, field.orOther]);

// KoboToolbox writes a question matrix as one untitled group for each line, whose appearance gives
// its width in cells. Notes stand in for the headings of its columns and lines.
const isMatrixLine = ({ section }) => hasAppearance(section, /^w\d+$/) && !section.title;

export const isMatrixCaption = ({ field, parent }) =>
  field?.type === 'note' &&
  !field.requiredIf &&
  !field.hint &&
  !field.picture &&
  hasAppearance(field, /^w[12]$/) &&
  isMatrixLine(parent);

/** The `kind` of run that a question belongs in, and what it must `share` with its neighbours there. */
const runOf = (node) => {
  if (isMatrixCaption(node)) return { kind: 'caption', share: node.parent };
  return scaleOf(node) && { kind: 'grid', share: scaleOf(node) };
};

const withRunsJoined = (blocks) => {
  const joined = [];
  for (const block of blocks) {
    const run = block.kind === 'question' && runOf(block.node);
    if (run && joined.at(-1)?.share === run.share) joined.at(-1).nodes.push(block.node);
    else joined.push(run ? { ...block, ...run, nodes: [block.node] } : block);
  }
  return joined;
};

const questionsIn = (node) => {
  if (!node.field) return node.children.flatMap(questionsIn);
  return node.field.type === 'calculated' ? [] : [node];
};

const blocksOf = (node) => {
  const nodes = questionsIn(node);
  if (nodes.length === 0) return [];
  if (node.field) return [{ kind: 'question', id: node.key, node, nodes }];
  const heading = node.section.title ? [{ kind: 'heading', id: `#${node.key}`, node, nodes }] : [];
  return [...heading, ...node.children.flatMap(blocksOf)];
};

const holdsRepeat = (node) => node.isRepeat || node.children.some(holdsRepeat);

const isOneScreen = ({ section, isRepeat, parent }) =>
  hasAppearance(section, /^field-list$/) || (Boolean(parent) && !isRepeat && isOneScreen(parent));

/** An inner section stays on its parent's page if it has no title, or the author asked for that. */
const sharesPage = (node) =>
  Boolean(node.field) ||
  (Boolean(node.parent.section) &&
    !holdsRepeat(node) &&
    (!node.section.title || isOneScreen(node.parent)));

const isNote = ({ node }) => node.field?.type === 'note';

/** Notes that only lead in to a section are not worth a page of their own. */
const introduces = ({ holder, groups }, { holder: next }) =>
  next.parent === holder &&
  !next.section.showIf &&
  (Boolean(holder.section) || next.isRepeat) &&
  groups.flat().every(isNote);

/** No page ends inside a short inner section, nor between the lines of a matrix. */
const addToGroups = (groups, node) => {
  const blocks = blocksOf(node);
  const last = groups.at(-1);
  const continuesMatrix =
    last &&
    last.length + blocks.length <= MAX_PAGE_LENGTH &&
    [node, last[0].node.parent].every(isMatrixLine) &&
    !blocks.every(isNote);
  if (continuesMatrix) last.push(...blocks);
  else if (blocks.length <= MAX_PAGE_LENGTH / 2) groups.push(blocks);
  else groups.push(...blocks.map((block) => [block]));
};

/** The stretches of a section that inner pages leave. Each has `groups` of blocks that stay together. */
const runsIn = (holder) => {
  const runs = [];
  let open;
  for (const child of holder.children.filter((node) => questionsIn(node).length > 0)) {
    if (sharesPage(child)) {
      open ??= { holder, groups: [] };
      if (runs.at(-1) !== open) runs.push(open);
      addToGroups(open.groups, child);
    } else {
      const inner = child.isRepeat ? [{ holder: child, repeat: child, groups: [] }] : runsIn(child);
      if (open && introduces(open, inner[0])) inner[0].groups.unshift(...runs.pop().groups);
      open = undefined;
      runs.push(...inner);
    }
  }
  return runs;
};

const splitEvenly = (groups) => {
  const total = groups.flat().length;
  const count = Math.max(1, Math.ceil(total / MAX_PAGE_LENGTH));
  const parts = Array.from({ length: count }, () => []);
  let placed = 0;
  for (const group of groups) {
    parts[Math.floor((placed * count) / total)].push(...group);
    placed += group.length;
  }
  return parts.filter((part, at) => at === 0 || part.length > 0);
};

/** The pages of a form, given its outline's root, or of one row, given its repeat's node. */
export const pagesIn = oncePerObject((node) =>
  runsIn(node)
    .flatMap(({ holder, repeat: listed, groups }) =>
      splitEvenly(groups).map((blocks, at, { length: parts }) => {
        const repeat = at === parts - 1 ? listed : undefined;
        const questions = blocks.filter(({ kind }) => kind === 'question');
        const nodes = questions.map((block) => block.node).concat(repeat ?? []);
        return { holder, repeat, nodes, blocks: withRunsJoined(blocks), part: at + 1, parts };
      }),
    )
    .map((page, index) => ({ ...page, index })),
);
