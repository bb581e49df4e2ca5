import { outline } from '../logframe/tree.js';

/** An indicator's name, after its code if it has one. */
export const titleOf = ({ code, name }) => [code, name].filter(Boolean).join(' ');

/** The log frame's entries in reading order, each with its own `indicators`. */
export const inLogframeOrder = (nodes, indicators) => {
  const byNode = new Map(nodes.map(({ id }) => [id, []]));
  for (const indicator of indicators) byNode.get(indicator.nodeId)?.push(indicator);
  return outline(nodes).map((node) => ({ ...node, indicators: byNode.get(node.id) }));
};
