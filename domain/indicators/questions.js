import { isRepeatable } from '../engine/index.js';
import { findConditionLengthProblem, findConditionProblems } from '../forms/conditionProblems.js';
import { partsOf } from '../forms/conditions.js';
import { findConditionShapeProblem } from '../forms/findDraftProblem.js';
import formMessages from '../forms/messages.js';
import { isWithin, outlineOf } from '../forms/outline.js';
import { answerTypeOf } from '../forms/resultType.js';
import { nameOf } from '../forms/texts.js';
import { inEnglish } from '../problems.js';
import { registerPickedBy } from '../registers/asList.js';
import { readPropertyKey } from '../registers/breakdowns.js';

const oneOf =
  (...types) =>
  (type) =>
    types.includes(type);

/** Each use of a question by an indicator: the types of answer that fit it, and the problem if not. */
const USES = {
  fieldKey: {
    fits: (type, { aggregation }) =>
      aggregation === 'count' ? type !== 'note' : oneOf('number', 'yesno')(type),
    misfit: 'wrongFieldType',
  },
  oncePer: { fits: oneOf('text', 'number', 'select', 'multiselect'), misfit: 'notAnIdentity' },
  dateKey: { fits: oneOf('date', 'datetime'), misfit: 'notADate' },
  breakdowns: {
    // Typed text, and choices that come from a record's own rows, are often names.
    fits: (type, indicator, field) =>
      type === 'text'
        ? field.type === 'calculated'
        : oneOf('select', 'multiselect', 'yesno', 'number')(type) && !field.choicesFrom,
    misfit: 'notAGrouping',
  },
};

const questionProblem = (use, indicator, form, key) => {
  const { nodeOf, sectionOf, root } = outlineOf(form);
  const { field, repeat } = nodeOf(key) ?? {};
  if (!field) return { code: 'unknownField', params: { fieldKey: key } };
  const params = { question: nameOf(field) };
  if (repeat && !isWithin(sectionOf(indicator.repeat) ?? root, repeat)) {
    return { code: 'fieldInRows', params };
  }
  const { fits, misfit } = USES[use];
  return !fits(answerTypeOf(form, field), indicator, field) && { code: misfit, params };
};

/** The fields that an indicator can take as its `fieldKey`, `oncePer`, `dateKey` or `breakdowns`. */
export const fieldsFor = (use, indicator, form) =>
  form.fields.filter(({ key }) => !questionProblem(use, indicator, form, key));

/** Whether a breakdown by this question needs bands. */
export const needsBands = (form, key) => {
  const field = outlineOf(form).nodeOf(key)?.field;
  return Boolean(field) && answerTypeOf(form, field) === 'number';
};

const breakdownProblem = (indicator, form, { key, bands }) => {
  const { pickKey, property } = readPropertyKey(key);
  const picker = outlineOf(form).nodeOf(pickKey)?.field;
  if (registerPickedBy(form, picker)) {
    // Entries are often people, whose names a report's viewers must not get.
    if (!property) return { code: 'notAGrouping', params: { question: nameOf(picker) } };
    return questionProblem('breakdowns', indicator, form, pickKey);
  }
  const problem = questionProblem('breakdowns', indicator, form, key);
  if (problem || Boolean(bands) === needsBands(form, key)) return problem;
  const question = nameOf(outlineOf(form).nodeOf(key).field);
  return { code: bands ? 'bandsUnwanted' : 'bandsRequired', params: { question } };
};

const badCondition = (cause) =>
  cause && { code: 'badCondition', params: { reason: inEnglish(formMessages, cause) }, cause };

/**
 * What keeps an indicator from reading a form, by property. `versions` starts with the newest, and
 * each question or choice needs to be in only one of them, since older records still count.
 */
export const findSourceProblems = (indicator, versions) => {
  const { repeat } = indicator;
  const inAll = (check) => {
    const found = versions.map(check);
    return found.every(Boolean) && (found.find(({ code }) => code !== 'unknownField') ?? found[0]);
  };
  const question = (use) =>
    indicator[use] && inAll((form) => questionProblem(use, indicator, form, indicator[use]));
  const partProblem = (part) => {
    if (partsOf(part)?.length > 0) return partsOf(part).map(partProblem).find(Boolean);
    return (
      inAll((form) => badCondition(findConditionProblems(form, part, repeat)[0])) ||
      (!isRepeatable(versions[0], part) && { code: 'unrepeatableCondition' })
    );
  };
  const lengthProblem = (given) =>
    badCondition(versions.map((form) => findConditionLengthProblem(form, given)).find(Boolean));
  const condition = (given) =>
    given &&
    (badCondition(findConditionShapeProblem(given)) || partProblem(given) || lengthProblem(given));
  const lacksRepeat = (form) => !outlineOf(form).sectionOf(repeat)?.isRepeat;

  const problems = {
    repeat: repeat && inAll(lacksRepeat) && { code: 'unknownRepeat', params: { repeat } },
    fieldKey: question('fieldKey'),
    where: condition(indicator.where),
    numerator: condition(indicator.numerator),
    oncePer: question('oncePer'),
    dateKey: question('dateKey'),
    breakdowns: indicator.breakdowns
      .map((breakdown) => inAll((form) => breakdownProblem(indicator, form, breakdown)))
      .find(Boolean),
  };
  return Object.fromEntries(Object.entries(problems).filter(([, problem]) => problem));
};
