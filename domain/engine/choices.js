import {
  choiceReaderFor,
  findRows,
  listNamed,
  OTHER_CHOICE,
  ownChoice,
  valueColumnOf,
} from '../forms/lists.js';
import { nodesPassing } from '../formulas/compilePath.js';
import { readsPosition, rootNodeOf } from '../formulas/listNodes.js';
import { shuffled } from '../formulas/shuffle.js';
import { toText } from '../formulas/values.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { fillInQuotes, joinSpans } from './quoting.js';

// A select's choices are the rows of a list, of its own `options` read as a list, or of a repeat.

const NO_LIST = { columns: [], rows: [] };

const optionsAsList = oncePerObject((options) => ({
  columns: ['name'],
  rows: options.map((value) => [value]),
}));

const listOf = ({ field, interview }) =>
  (field.list
    ? listNamed(interview.form, field.list)
    : field.options && optionsAsList(field.options)) ?? NO_LIST;

const readerFor = (list, field, language) =>
  field.list
    ? choiceReaderFor(list, field, language)
    : ([value]) => ownChoice(field, value, language);

const filterOf = ({ rules: { filter }, interview }) =>
  filter && !interview.trusts(filter) ? filter : undefined;

const passingItems = (question, filter) => {
  const { context } = question;
  const candidates = filter.predicate.candidates(rootNodeOf(listOf(question)), context);
  return nodesPassing(candidates, filter.predicate, context);
};

/** The rows on offer that have this value. Only they are tested, however long the list. */
const offeredItems = (question, value) => {
  const filter = filterOf(question);
  const items = rootNodeOf(listOf(question)).itemsWhere(valueColumnOf(question.field), value);
  if (!filter) return items;
  if (!readsPosition(filter.tree)) return nodesPassing(items, filter.predicate, question.context);
  return passingItems(question, filter).filter(({ index }) =>
    items.some((item) => item.index === index),
  );
};

const answersInRows = (question) => {
  const { interview, context, field } = question;
  const node = interview.outline.nodeOf(field.choicesFrom);
  if (!node?.field || !node.repeat) return [];
  const filter = filterOf(question);
  const rows = interview.nodesFor(node.repeat, context);
  interview.spend(rows.length);
  const values = rows
    .filter(
      (row) => !filter || nodesPassing([row], filter.predicate, { ...context, row }).length > 0,
    )
    .map((row) => toText(row.slotOf(node).nodes()));
  return [...new Set(values)].filter(Boolean);
};

/** A list may name one value twice. */
const eachOnce = (choices) => {
  const seen = new Set();
  return choices.filter(({ value }) => !seen.has(value) && seen.add(value));
};

// Every row of a roster that asks from one long list shares its choices.
const unfiltered = oncePerObject(() => oncePerObject(() => new Map()));

const listedChoices = (question, language) => {
  const { field } = question;
  if (field.choicesFrom) return answersInRows(question).map((value) => ({ value, label: value }));
  const [list, filter] = [listOf(question), filterOf(question)];
  if (!list.rows) return [];
  const read = readerFor(list, field, language);
  if (filter)
    return eachOnce(passingItems(question, filter).map(({ index }) => read(list.rows[index])));
  return entryOf(unfiltered(list)(field), language, () => eachOnce(list.rows.map(read)));
};

const quoted = ({ richLabel, ...choice }, question) =>
  richLabel ? { ...choice, label: joinSpans(fillInQuotes(richLabel, question)) } : choice;

const seedOf = (text) =>
  Array.from(text).reduce((seed, letter) => (seed * 31 + letter.charCodeAt(0)) % 1e9, 7);

/** The choices on offer, as `{ value, label, picture? }`. A shuffled order is the record's own. */
export const computeChoices = (question) => {
  const { field, interview } = question;
  const language = interview.language.get();
  let choices = listedChoices(question, language);
  if (choices.some(({ richLabel }) => richLabel))
    choices = choices.map((choice) => quoted(choice, question));
  if (field.shuffle) {
    choices = shuffled(
      choices,
      seedOf(`${interview.record.id}${interview.record.startedAt}${field.key}`),
    );
  }
  return field.orOther ? [...choices, ownChoice(field, OTHER_CHOICE, language)] : choices;
};

export const isOffered = (question, value) => {
  const { field, rules, interview } = question;
  if (field.orOther && value === OTHER_CHOICE) return true;
  if (field.choicesFrom) return answersInRows(question).includes(value);
  if (!field.list && !rules.filter) return rules.options.has(value);
  const list = listOf(question);
  // A register may have changed since the entry was chosen.
  const isUnlisted = () => findRows(list, valueColumnOf(field), value).length === 0;
  if (list.register && (!interview.isLive || isUnlisted())) return true;
  return offeredItems(question, value).length > 0;
};

/** Two rows may share a value under different filters, so the one on offer comes first. */
export const labelOfChoice = (question, value) => {
  const { field, interview } = question;
  const [list, language] = [listOf(question), interview.language.get()];
  const items = rootNodeOf(list).itemsWhere(valueColumnOf(field), value);
  const item = (items.length > 1 && offeredItems(question, value)[0]) || items[0];
  if (!item && list.unlistedLabels?.get(value)) return list.unlistedLabels.get(value);
  const choice = item
    ? readerFor(list, field, language)(list.rows[item.index])
    : ownChoice(field, value, language);
  return quoted(choice, question).label;
};
