import { hasMedia } from './choiceLists.js';
import { readRelevance } from './relevance.js';
import { readFlag } from './rowTypes.js';
import { readTexts } from './texts.js';

/** Stands for the top of the survey, outside every group. */
export const NO_GROUP = { condition: true };

const leftOutBecause = (row, kind, relevance) => {
  if (kind.begins === 'repeat') return ['inRepeat', { name: row.cells.name ?? '' }];
  return relevance.condition === false ? ['neverShown', { source: row.cells.relevant }] : undefined;
};

/**
 * Opens a group or repeat inside `outer`. The result holds all that its rows inherit: the joined
 * `condition`, the `title`, why they are `leftOut`, and the group whose condition was `weakened`.
 */
export const openGroup = ({ row, kind }, outer, context) => {
  const { draft, report } = context;
  const { name = '', relevant: source } = row.cells;
  const group = { ...outer, row, begins: kind.begins, outer, name };
  const relevance = readRelevance(row, draft.scope, outer.condition);
  group.leftOut ??= leftOutBecause(row, kind, relevance);
  if (group.leftOut) {
    report.leftOut(row, ...(kind.begins === 'repeat' ? ['repeat'] : group.leftOut));
    return group;
  }

  if (relevance.cause) {
    report.changed(row, 'groupCondition', { source }, relevance.cause);
    group.weakened = { name, source };
  }
  if (row.cells.hint) report.changed(row, 'groupHintDropped');
  if (hasMedia(row)) report.changed(row, 'mediaDropped');
  if (readFlag(row.cells.read_only) !== false) {
    report.changed(row, 'settingDropped', { source: `read_only: ${row.cells.read_only}` });
  }
  const [label] = readTexts(row, ['label'], context);
  group.label = [outer.label, label].filter(Boolean).join(' › ');
  return { ...group, condition: relevance.condition, title: group.label || name || 'Section' };
};
