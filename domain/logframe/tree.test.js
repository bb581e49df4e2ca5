import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findLogframeProblems } from './findLogframeProblems.js';
import {
  levelUnder,
  lossesFrom,
  outline,
  positionAfterDrag,
  withNode,
  withNodeAt,
  withoutNode,
} from './tree.js';

const node = (id, level, parentId = null) => ({
  id,
  level,
  parentId,
  narrative: `About ${id}`,
  assumptions: '',
});
const TREE = [
  node('goal', 'goal'),
  node('health', 'outcome', 'goal'),
  node('water', 'outcome', 'goal'),
  node('clinics', 'output', 'health'),
  node('train', 'activity', 'clinics'),
].reduce(withNode, []);
const numbered = (nodes) => outline(nodes).map(({ number, id }) => `${number} ${id}`.trim());

test('the outline reads top down and is numbered by position', () => {
  assert.deepEqual(numbered(TREE), ['goal', '1 health', '1.1 clinics', '1.1.1 train', '2 water']);
  assert.deepEqual(numbered(withNodeAt(TREE, 'water', 0)), [
    'goal',
    '1 water',
    '2 health',
    '2.1 clinics',
    '2.1.1 train',
  ]);
});

test('a dragged node stays under its parent, wherever it is dropped', () => {
  const rows = outline(TREE);
  const landings = (from) => rows.map((_, to) => positionAfterDrag(rows, from, to));
  assert.deepEqual(landings(1), [0, 0, 0, 0, 1]);
  assert.deepEqual(landings(4), [0, 0, 1, 1, 1]);
  assert.deepEqual(landings(2), [0, 0, 0, 0, 0]);
});

test('deleting a node counts and takes all that is under it', () => {
  const indicators = [{ nodeId: 'clinics' }, { nodeId: 'train' }, { nodeId: 'water' }];
  const tasks = [{ nodeId: 'health' }, { nodeId: null }];
  assert.deepEqual(lossesFrom('health', { nodes: TREE, indicators, tasks }), {
    nodes: 2,
    indicators: 2,
    tasks: 1,
  });
  assert.deepEqual(numbered(withoutNode(TREE, 'health')), ['goal', '1 water']);
});

for (const [extra, code] of [
  [node('x', 'goal'), 'secondGoal'],
  [node('x', 'activity', 'goal'), 'wrongLevel'],
  [node('x', 'outcome', 'x'), 'wrongLevel'],
  [node('x', 'activity', 'train'), 'nothingUnderActivity'],
  [node('x', 'outcome'), 'parentRequired'],
  [node('x', 'outcome', 'nowhere'), 'unknownParent'],
  [node('x', 'impact', 'goal'), 'unknownLevel'],
  [node('water', 'outcome', 'goal'), 'repeatedId'],
  [{ ...node('x', 'outcome', 'goal'), narrative: ' ' }, 'narrativeRequired'],
]) {
  test(`a tree is refused for ${code}: ${extra.level} under ${extra.parentId}`, () => {
    const problems = findLogframeProblems([...TREE, extra]);
    assert.deepEqual(
      problems.map((problem) => [problem.id, problem.code]),
      [[extra.id, code]],
    );
  });
}

test('any run of adds, moves and deletes leaves a valid tree with every node in its outline', () => {
  const steps = fc.array(fc.tuple(fc.constantFrom('add', 'add', 'move', 'delete'), fc.nat()), {
    size: 'medium',
  });
  const apply = (nodes, [kind, pick], index) => {
    const chosen = nodes[pick % nodes.length];
    if (chosen && kind === 'move') return withNodeAt(nodes, chosen.id, pick % 3);
    if (chosen && kind === 'delete') return withoutNode(nodes, chosen.id);
    const level = levelUnder(chosen);
    return level ? withNode(nodes, node(`n${index}`, level, chosen?.id)) : nodes;
  };
  fc.assert(
    fc.property(steps, (list) => {
      const nodes = list.reduce(apply, TREE);
      assert.deepEqual(findLogframeProblems(nodes), []);
      assert.equal(outline(nodes).length, nodes.length);
    }),
    { seed: 1 },
  );
});
