import { ANSWER_TYPES } from '../answers/answerTypes.js';
import { isBlank } from '../answers/values.js';
import { hasOptions } from '../forms/fieldTypes.js';
import { answerFrom, MAX_RESULT_LENGTH, scalarOf } from './answerValues.js';
import { labelOfChoice } from './choices.js';
import Slot from './Slot.js';

const isSame = (one, other) => one === other || JSON.stringify(one) === JSON.stringify(other);

/** What is held as it would be stored, or undefined if it is blank or of the wrong type. */
const tidied = (question, held) => {
  const { field, rules } = question;
  if (field.type === 'calculated') {
    const isPlain =
      held !== undefined && typeof held !== 'object' && !(held.length > MAX_RESULT_LENGTH);
    return isPlain ? answerFrom(held, rules.type, field, question.context) : undefined;
  }
  const { fits, tidy } = ANSWER_TYPES[field.type];
  if (isBlank(held) || !fits(held)) return undefined;
  return tidy ? tidy(held) : held;
};

const computeResult = (question) => question.resultOf(question.rules.formula);

/**
 * A held result gives way only when the formula's own changes. So an officer's figure, or a random
 * draw, lasts through reopening, and the server runs such a formula only if nothing was sent.
 */
const computeHeld = (question) => {
  const { interview, result, typed } = question;
  const held = typed.get();
  if (!interview.isLive)
    return isBlank(held) || interview.isOutdated(question) ? result.get() : held;
  const latest = result.get();
  const { last } = question;
  question.last = { result: latest };
  if (last ? !isSame(latest, last.result) : isBlank(held)) typed.value = latest;
  return typed.value;
};

const computeValue = (question) => {
  const { field, rules, result } = question;
  if (!question.isShown()) return undefined;
  const held = question.held();
  if (field.type === 'calculated' && result && !rules.holdsResult) return held;
  return tidied(question, rules.holdsResult && isBlank(held) ? result.get() : held);
};

/** A field in one row: what was typed there, and the value that follows from it. */
export default class Question extends Slot {
  constructor(row, node) {
    super(row, node);
    const { interview, rules } = this;
    this.field = node.field;
    this.typed = interview.source(row.givenTo(node.key));
    this.result = rules.formula && interview.cell(computeResult, this);
    this.current =
      (rules.holdsResult && interview.cell(computeHeld, this)) || this.result || this.typed;
    this.stored = interview.isStored ? this.typed : interview.cell(computeValue, this);
    /** The formula's result when it was last looked at. */
    this.last = undefined;
  }

  /** What the question holds, even if that is hidden or unreadable. */
  held() {
    return this.current.get();
  }

  value() {
    return this.stored.get();
  }

  resultOf(rule) {
    return answerFrom(rule.run(this.context), this.rules.type, this.field, this.context);
  }

  /** Its own formula reads what it held before, which is how `once()` works. */
  scalar() {
    return scalarOf(
      this.result?.isRunning ? tidied(this, this.typed.value) : this.value(),
      this.field,
      this.rules.type,
    );
  }

  chosen() {
    if (!hasOptions(this.field)) return undefined;
    const value = this.value() ?? [];
    return Array.isArray(value) ? value : [value];
  }

  labelOf(choice) {
    return labelOfChoice(this, choice);
  }

  isRequired() {
    const { requiredIf } = this.rules;
    if (this.field.required && this.field.type !== 'note') return true;
    return Boolean(requiredIf) && !this.interview.trusts(requiredIf) && this.holds(requiredIf);
  }

  isReadOnly() {
    const { isEditable, readOnlyIf } = this.rules;
    return (
      !isEditable ||
      (Boolean(readOnlyIf) && (this.interview.trusts(readOnlyIf) || this.holds(readOnlyIf)))
    );
  }
}
