import { shortened } from '../../../../domain/answers/overview';
import { outlineOf } from '../../../../domain/forms/outline';
import { labelAt, rowNamesAround } from '../../../components/answers/wording';
import { typingProblemOf } from '../../../components/fields/typing';
import { t } from '../../../i18n';
import { answerProblemText } from '../../../i18n/answerProblemText';

/** A page's section title, if it has one, with its part where the section was split. */
export const pageTitle = ({ filling }, { holder, repeat, part, parts }, rowPath) => {
  // A row's own title stands above each of its pages.
  const hasTitle = holder.section && (!holder.isRepeat || holder.key !== rowPath.at(-2));
  const title = hasTitle ? filling.plainTextOf(holder.section, 'title', rowPath) : '';
  if (!title) return repeat ? t('fill.rows.untitled') : '';
  return parts > 1 ? t('fill.partOf', { title, part, parts }) : title;
};

/** What is wrong at a path, in the user's words. */
export const problemTextAt = (interview, path, problem) => {
  const { form, filling } = interview;
  const { field } = outlineOf(form).nodeOf(path.at(-1));
  return answerProblemText(
    (field && typingProblemOf(field, filling.typedAt(path), interview.today())) ?? problem,
  );
};

/** Names a question or a repeat from afar: its `label`, and the `rows` that it lies in. */
export const describePlace = (interview, path) => {
  const source = interview.source();
  return {
    label: shortened(labelAt(source, path), 200),
    rows: rowNamesAround(source, path),
  };
};
