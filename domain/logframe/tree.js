/** The levels of a log frame, from the top. */
export const LEVELS = ['goal', 'outcome', 'output', 'activity'];

/** The only level that may stand under a node: the goal under nothing, and none under an activity. */
export const levelUnder = (parent) => LEVELS[LEVELS.indexOf(parent?.level) + 1];

/** Maps each parent's id (null for the top) to its children, in their order. */
const childrenByParent = (nodes) => {
  const children = new Map();
  for (const node of [...nodes].sort((a, b) => a.order - b.order)) {
    if (!children.has(node.parentId)) children.set(node.parentId, []);
    children.get(node.parentId).push(node);
  }
  return children;
};

/**
 * The nodes in reading order, each with its `position` among its siblings, whether it `isLast` of
 * them, and its `number`, such as "2.1". The goal's number is empty.
 */
export const outline = (nodes) => {
  const children = childrenByParent(nodes);
  const walk = (parentId, path) =>
    (children.get(parentId) ?? []).flatMap((node, position, siblings) => {
      const own = parentId === null ? [] : [...path, position + 1];
      const isLast = position === siblings.length - 1;
      return [{ ...node, number: own.join('.'), position, isLast }, ...walk(node.id, own)];
    });
  return walk(null, []);
};

/** Where a row of the outline lands among its siblings when it is dragged to another row's place. */
export const positionAfterDrag = (rows, from, to) =>
  rows
    .filter((_, index) => index !== from)
    .slice(0, to)
    .filter(({ parentId }) => parentId === rows[from].parentId).length;

/** The ids of a node and of everything under it. */
export const subtreeIds = (nodes, id) => {
  const children = childrenByParent(nodes);
  const ids = new Set([id]);
  for (const parentId of ids) children.get(parentId)?.forEach((child) => ids.add(child.id));
  return ids;
};

/** Replaces the node with this id, or adds it after its last sibling. */
export const withNode = (nodes, node) => {
  if (nodes.some(({ id }) => id === node.id)) {
    return nodes.map((old) => (old.id === node.id ? { ...old, ...node } : old));
  }
  const orders = nodes.filter(({ parentId }) => parentId === node.parentId).map((n) => n.order);
  return [...nodes, { ...node, order: Math.max(-1, ...orders) + 1 }];
};

/** Removes a node and everything under it. */
export const withoutNode = (nodes, id) => {
  const gone = subtreeIds(nodes, id);
  return nodes.filter((node) => !gone.has(node.id));
};

/** Moves a node to a position among its siblings. */
export const withNodeAt = (nodes, id, position) => {
  const moved = nodes.find((node) => node.id === id);
  const siblings = childrenByParent(nodes)
    .get(moved.parentId)
    .filter((node) => node !== moved);
  siblings.splice(position, 0, moved);
  const orders = new Map(siblings.map((node, order) => [node.id, order]));
  return nodes.map((node) => ({ ...node, order: orders.get(node.id) ?? node.order }));
};

/** What deleting a node takes with it, so that the user can confirm the counts first. */
export const lossesFrom = (id, { nodes, indicators, tasks }) => {
  const gone = subtreeIds(nodes, id);
  const countOnThem = (records) => records.filter(({ nodeId }) => gone.has(nodeId)).length;
  return { nodes: gone.size - 1, indicators: countOnThem(indicators), tasks: countOnThem(tasks) };
};
