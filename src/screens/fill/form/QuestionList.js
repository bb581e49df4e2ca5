import { memo, useDeferredValue } from 'react';
import { photosOf } from '../../../../domain/answers/derive';
import { answerTo } from '../../../../domain/answers/values';
import { MAX_PHOTOS } from '../../../../domain/limits';
import Question from '../../../components/fields/Question';
import { usePartOf } from './useFilling';

/** Enough to fill a phone's screen. */
const FIRST_DRAWN = 5;
const NONE = [];

/** What a type of question needs beside its own answer: a prop's name, and how to get it. */
const EXTRAS = {
  date: ['today', ({ today }) => today],
  photo: [
    'isSubmissionFull',
    ({ fields, answers }) => photosOf({ fields }, answers).length >= MAX_PHOTOS,
  ],
};

const LiveQuestion = memo(({ filling, field, actions }) => {
  const [extraName, extraOf] = EXTRAS[field.type] ?? NONE;
  const value = usePartOf(filling, ({ answers }) => answerTo(answers, field.key));
  const error = usePartOf(filling, ({ errorOf }) => errorOf(field.key));
  const extra = usePartOf(filling, (view) => extraOf?.(view));
  return (
    <Question {...{ field, value, error, actions }} {...(extraOf && { [extraName]: extra })} />
  );
});

/**
 * The questions of the current page. A new question is slow to draw, so only those that a visit
 * lands on are drawn at once. The rest, and those that an answer calls up, follow as soon as the
 * tap has been shown.
 */
const QuestionList = ({ filling, visit, actions }) => {
  const fields = usePartOf(filling, ({ page }) => page?.fields ?? NONE);
  const known = new Set(useDeferredValue(fields, NONE).map(({ key }) => key));
  const isArriving = useDeferredValue(visit, null) !== visit;
  const visited = fields.findIndex(({ key }) => key === visit.place);
  const urgent = isArriving ? Math.max(visited, 0) + FIRST_DRAWN : 0;
  return fields
    .filter(({ key }, index) => index < urgent || known.has(key))
    .map((field) => <LiveQuestion key={field.key} {...{ filling, field, actions }} />);
};

export default QuestionList;
