import { recordTitle, shortened } from '../../../domain/answers/overview';
import { listAnswers, pathText, withAnswerAt } from '../../../domain/answers/paths';
import { isBlank } from '../../../domain/answers/values';
import { describeAnswer } from '../../components/answers/wording';
import { t } from '../../i18n';

const lastAnswerIn = (interview) => {
  const path = interview.lastAnswered();
  if (!path || interview.filling.valueAt(path) === undefined) return undefined;
  const { label, text } = describeAnswer(interview.source(), path);
  return text && t('fill.labelled', { label: shortened(label), text: shortened(text) });
};

/** What a draft keeps of an interview: enough to go on with it, and to tell it from others in a list. */
export const draftContent = (interview) => {
  const { filling } = interview;
  const { answered, total } = filling.progress();
  return {
    answers: filling.draft(),
    language: filling.language(),
    place: pathText(interview.place()),
    progress: { answered, total },
    name: recordTitle(interview.source()),
    ...(interview.lastAnswered() && { lastAnswer: lastAnswerIn(interview) }),
  };
};

/** Whether a draft's answers hold nothing that anybody gave. */
export const isEmptyDraft = (form, answers) =>
  listAnswers(form, answers).every(
    ({ field, value }) => field.type === 'calculated' || isBlank(value),
  );

/** The answers that the form's next record reads as `last-saved`. No others stay on the device. */
export const answersToRemember = (form, answers) => {
  const rules = JSON.stringify([form.fields, form.sections]);
  const keys = new Set(Array.from(rules.matchAll(/last-saved#([^{}\s]+)/g), ([, key]) => key));
  if (keys.size === 0) return undefined;
  return listAnswers(form, answers)
    .filter(({ field }) => keys.has(field.key))
    .reduce((kept, { path, value }) => withAnswerAt(kept, path, value), {});
};
