import { findRows } from '../../forms/lists.js';
import { documentNodeOf } from '../listNodes.js';
import { shuffled } from '../shuffle.js';
import { toNodes, toNumber } from '../values.js';
import { define } from './define.js';

const isInside = (node, outer) =>
  node === outer || (Boolean(node) && isInside(node.parentNode(), outer));

/** Each repeat, and then the question, is read from the row that the pair before it chose. */
const indexedRepeat = (context, question, ...pairs) => {
  let row;
  const nodesOf = (argument) =>
    row
      ? toNodes(argument({ ...context, row: row.row ?? context.row })).filter((node) =>
          isInside(node, row),
        )
      : toNodes(argument(context));
  for (let at = 0; at + 1 < pairs.length; at += 2) {
    row = nodesOf(pairs[at])[toNumber(pairs[at + 1](context), context) - 1];
    if (!row) return [];
  }
  return nodesOf(question);
};

const pulldata = ({ record }, name, wanted, column, value) => {
  const list = record.list(name);
  const [position] = findRows(list, column, value);
  return list?.rows?.[position]?.[list.columns.indexOf(wanted)] ?? '';
};

const instance = ({ record }, name) => {
  const list = record.list(name);
  return list ? [documentNodeOf(list)] : [];
};

const randomize = ({ record }, nodes, seed) => {
  record.spend(nodes.length);
  return shuffled(nodes, seed);
};

const nameOf = define('text', 'context nodes?', ({ node }, nodes = [node]) => nodes[0]?.name ?? '');

export default {
  count: define('number', 'nodes', (nodes) => nodes.length),
  'count-non-empty': define('number', 'texts', (texts) => texts.filter(Boolean).length),
  position: define('number', 'context nodes?', ({ position }, nodes) =>
    nodes ? (nodes[0]?.position() ?? NaN) : position,
  ),
  index: define('number', 'context', ({ origin }) => origin.row.position()),
  last: define('number', 'context', ({ size }) => size),
  current: define('any', 'context', ({ origin }) => [origin]),
  name: nameOf,
  'local-name': nameOf,
  'indexed-repeat': define('any', 'context unread unread unread unread*', indexedRepeat),
  instance: define('any', 'context text', instance),
  pulldata: define('text', 'context text text text text', pulldata),
  randomize: define('any', 'context nodes number?', randomize),
};
