import { hasOptions } from '../forms/fieldTypes.js';
import { oncePerObject } from '../memoize.js';

/**
 * @typedef {object} Block One thing on a page. It shows while any of its `nodes` does.
 * @property {'question'|'grid'|'heading'} kind A grid is a run of questions that share a scale.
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

const withGrids = (blocks) => {
  const joined = [];
  for (const block of blocks) {
    const scale = block.kind === 'question' && scaleOf(block.node);
    if (scale && joined.at(-1)?.scale === scale) joined.at(-1).nodes.push(block.node);
    else joined.push(scale ? { ...block, kind: 'grid', nodes: [block.node], scale } : block);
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

/** Notes that only lead in to a section are not worth a page of their own. */
const introduces = ({ holder, groups }, { holder: next }) =>
  next.parent === holder &&
  !next.section.showIf &&
  (Boolean(holder.section) || next.isRepeat) &&
  groups.flat().every(({ node }) => node.field?.type === 'note');

/** The stretches of a section that inner pages leave. Each has `groups` of blocks that stay together. */
const runsIn = (holder) => {
  const runs = [];
  let open;
  for (const child of holder.children.filter((node) => questionsIn(node).length > 0)) {
    if (sharesPage(child)) {
      open ??= { holder, groups: [] };
      if (runs.at(-1) !== open) runs.push(open);
      const blocks = blocksOf(child);
      const isShort = blocks.length <= MAX_PAGE_LENGTH / 2;
      open.groups.push(...(isShort ? [blocks] : blocks.map((block) => [block])));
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
  return parts;
};

/** The pages of a form, given its outline's root, or of one row, given its repeat's node. */
export const pagesIn = oncePerObject((node) =>
  runsIn(node)
    .flatMap(({ holder, repeat: listed, groups }) =>
      splitEvenly(groups).map((blocks, at, { length: parts }) => {
        const repeat = at === parts - 1 ? listed : undefined;
        const questions = blocks.filter(({ kind }) => kind === 'question');
        const nodes = questions.map((block) => block.node).concat(repeat ?? []);
        return { holder, repeat, nodes, blocks: withGrids(blocks), part: at + 1, parts };
      }),
    )
    .map((page, index) => ({ ...page, index })),
);
