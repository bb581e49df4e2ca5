import { LEVELS, levelUnder } from './tree.js';

const MAX_NODES = 1000;
const MAX_NARRATIVE_LENGTH = 2000;

/** What is wrong with one node's wording, by property. */
export const findNodeProblems = ({ narrative, assumptions }) => {
  const tooLong = { code: 'textTooLong', params: { max: MAX_NARRATIVE_LENGTH } };
  return {
    ...(!narrative.trim() && { narrative: { code: 'narrativeRequired' } }),
    ...(narrative.length > MAX_NARRATIVE_LENGTH && { narrative: tooLong }),
    ...(assumptions.length > MAX_NARRATIVE_LENGTH && { assumptions: tooLong }),
  };
};

// Every link goes down exactly one level, which also rules out loops.
const findPlaceProblem = ({ level, parentId }, byId) => {
  if (!LEVELS.includes(level)) return { code: 'unknownLevel' };
  if (parentId === null) return level === 'goal' ? undefined : { code: 'parentRequired' };
  const parent = byId.get(parentId);
  if (!parent) return { code: 'unknownParent' };
  const allowed = levelUnder(parent);
  if (level === allowed) return undefined;
  return allowed
    ? { code: 'wrongLevel', params: { parent: parent.level, allowed } }
    : { code: 'nothingUnderActivity' };
};

/** Checks a whole tree. An empty one passes: that is how a project starts. */
export const findLogframeProblems = (nodes) => {
  if (nodes.length > MAX_NODES) return [{ code: 'tooManyNodes', params: { max: MAX_NODES } }];
  const byId = new Map(nodes.map((node) => [node.id, node]));
  const goal = nodes.find(({ level }) => level === 'goal');
  return nodes.flatMap((node) =>
    [
      byId.get(node.id) !== node && { code: 'repeatedId' },
      node.level === 'goal' && node !== goal && { code: 'secondGoal' },
      findPlaceProblem(node, byId),
      ...Object.values(findNodeProblems(node)),
    ]
      .filter(Boolean)
      .map((problem) => ({ ...problem, id: node.id })),
  );
};
