import { holds } from './conditions.js';
import { prepareForm } from './prepareForm.js';
import { answerTo, isBlank } from './values.js';

/**
 * Walks a form once, in order, since conditions look only backwards. Gives the questions that are
 * `shown`, and as `values` their tidied answers that are of the right type.
 */
export const applyConditions = (form, answers) => {
  const { questions, byKey } = prepareForm(form);
  const scope = { shown: [], values: new Map(), byKey };
  const allows = (part) => !part?.showIf || holds(part.showIf, scope);

  let section;
  let isSectionShown = true;
  questions.forEach((question) => {
    const { key, field, type } = question;
    if (question.section !== section) {
      ({ section } = question);
      isSectionShown = allows(section);
    }
    if (!isSectionShown || !allows(field)) return;

    scope.shown.push(question);
    const value = answerTo(answers, key);
    if (!isBlank(value) && type.fits(value))
      scope.values.set(key, type.tidy?.(value, field) ?? value);
  });
  return scope;
};

/** The keys of the fields that these answers leave on show, in the form's order. */
export const visibleKeys = (form, answers) =>
  new Set(applyConditions(form, answers).shown.map(({ key }) => key));
