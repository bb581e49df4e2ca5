import { hasOptions } from '../forms/fieldTypes.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { isOffered } from './choices.js';

// What changes answers without the user's asking: defaults, triggers and cascades.

/** A rule's result at this moment. Nothing follows it afterwards. */
const resultNow = (question, rule) => {
  const cell = question.interview.cell(() => question.resultOf(rule));
  const result = cell.get();
  cell.forgetSources();
  return result;
};

/** Gives a new record or row its default answers, and each repeat its least number of rows. */
export const applyDefaults = (row) => {
  const slots = row.members();
  for (const slot of slots) {
    if (slot.field) slot.typed.set(slot.field.default ?? slot.typed.value);
    else if (!slot.rules.count) slot.length.set(Number(slot.node.section.repeat.min) || 0);
  }
  for (const slot of slots.filter(({ rules }) => rules.defaultFormula)) {
    slot.typed.set(resultNow(slot, slot.rules.defaultFormula) ?? slot.typed.value);
  }
};

const triggeredByKey = oncePerObject(({ fields }) => {
  const targets = new Map();
  fields.forEach((node) =>
    node.field.trigger?.on?.forEach((key) => entryOf(targets, key, () => []).push(node)),
  );
  return targets;
});

/** Sets an answer, and then each answer that a change to it triggers. None is set twice. */
export const setAnswer = (question, value, done = new Set()) => {
  const { interview } = question;
  const before = question.value();
  question.typed.set(value);
  done.add(question);
  const nodes = triggeredByKey(interview.outline).get(question.node.key);
  if (!nodes || question.value() === before) return;
  for (const target of nodes.flatMap((node) => interview.nodesFor(node, question.context))) {
    const { trigger } = target.rules;
    if (!done.has(target)) setAnswer(target, trigger && resultNow(target, trigger), done);
  }
};

/** Whether what a question offers depends on other answers. */
export const isCascading = ({ field, rules }) =>
  Boolean(field) &&
  hasOptions(field) &&
  rules.isEditable &&
  Boolean(rules.filter || field.choicesFrom);

/** The choices in a question's answer that it no longer offers, if there are any. */
export const withdrawnChoices = (question) => {
  const withdrawn = question.chosen().filter((choice) => !isOffered(question, choice));
  return withdrawn.length > 0 ? withdrawn : undefined;
};

export const dropChoices = (question, withdrawn) => {
  const kept = question.chosen().filter((choice) => !withdrawn.includes(choice));
  setAnswer(question, kept.length > 0 ? kept : undefined);
};
