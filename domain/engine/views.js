import { isNumeric, toBoolean, toScalar, toText } from '../formulas/values.js';
import { entryOf, oncePerObject } from '../memoize.js';
import { computeChoices } from './choices.js';
import { joinSpans, spansOf } from './quoting.js';
import { conditionRule, formulaRule } from './rules.js';

const NONE = [];

const conditionRules = oncePerObject((form) =>
  oncePerObject((condition) => conditionRule(form, condition)),
);

const rowIds = new WeakMap();
let lastRowId = 0;

const describeRow = (row) => {
  if (!rowIds.has(row)) {
    lastRowId += 1;
    rowIds.set(row, lastRowId);
  }
  return { id: rowIds.get(row), path: row.path() };
};

const computeRows = (repeat) => repeat.rows().map(describeRow);

const textCells = oncePerObject(() => oncePerObject(() => new Map()));

const plainValue = (value) => {
  const scalar = toScalar(value);
  if (typeof scalar === 'boolean' || Number.isFinite(scalar)) return scalar;
  return (isNumeric(scalar) ? toText(scalar) : scalar) || undefined;
};

/** What can be asked of any record, whether it is being filled or was stored. Places are paths. */
export const viewsOf = (interview) => {
  const { form, outline } = interview;
  const at = (path = NONE) => {
    interview.renewSteps();
    return interview.at(path);
  };
  /** In a cell of its own, so that a formula that fails gives undefined. */
  const attempt = (path, work) => {
    const place = at(path);
    if (!place) return undefined;
    const cell = interview.cell(work, place);
    const value = cell.get();
    if (!interview.graph.running) cell.forgetSources();
    return value;
  };
  const evaluate = (formula, path) =>
    attempt(path, ({ context }) => plainValue(formulaRule(form, formula)?.run(context) ?? ''));
  const textOf = (owner, property, path) => {
    const place = at(path) ?? interview.root;
    const open = () => interview.cell(() => spansOf(owner, property, place));
    return entryOf(textCells(place)(owner), property, open).get() ?? NONE;
  };

  return {
    valueAt: (path) => at(path)?.value?.(),
    isShown: (path) => at(path)?.isShown() ?? false,
    isSectionShown: (key, rowPath) => {
      const node = outline.sectionOf(key);
      return Boolean(
        node &&
        at(rowPath)
          ?.row.rowOf(node.repeat ?? outline.root)
          ?.slotOf(node)
          .isShown(),
      );
    },
    choicesAt: (path) => at(path)?.cellFor(computeChoices).get() ?? NONE,
    /** The label of one choice, without listing the others. */
    labelAt: (path, choice) => attempt(path, (question) => question.labelOf(choice)) ?? choice,
    rowsAt: (path) => (at(path)?.rows && at(path).cellFor(computeRows).get()) || NONE,
    rowsOf: (key) => {
      const node = outline.sectionOf(key);
      return node?.isRepeat ? interview.nodesFor(node, at().context).map(describeRow) : NONE;
    },
    textOf,
    plainTextOf: (...place) => joinSpans(textOf(...place)),
    /** A formula's value as a number, text or boolean; undefined when it is blank. */
    evaluate,
    holds: (condition, path) =>
      attempt(path, ({ context }) =>
        toBoolean(conditionRules(form)(condition)?.run(context) ?? false),
      ) === true,
    recordName: () => toText(evaluate(form.recordName) ?? '').trim(),
  };
};
