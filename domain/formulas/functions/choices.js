import { toNodes, toText } from '../values.js';
import { define } from './define.js';

/** A select gives its own choices, which may hold spaces. Any other text is split at its spaces. */
const chosenIn = (value) =>
  toNodes(value)[0]?.chosen?.() ?? toText(value).split(/\s+/).filter(Boolean);

const isSelected = (value, choice) =>
  chosenIn(value).some((one) => one === choice || one === choice.trim());

/** XLSForm names the question in quotes, as '${key}'. */
const choiceName = (context, choice, question) => {
  const [node] = toNodes(
    typeof question === 'string' ? context.record.run(question, context) : question,
  );
  return (choice && node?.labelOf?.(choice)) || '';
};

export default {
  selected: define('yesno', 'value text', isSelected),
  'selected-at': define(
    'text',
    'value number',
    (value, at) => chosenIn(value)[Math.trunc(at)] ?? '',
  ),
  'count-selected': define('number', 'value', (value) => chosenIn(value).length),
  'jr:choice-name': define('text', 'context text value', choiceName),
};
