import { memo, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { deviceDate, deviceTimestamp } from '../../../../domain/answers/deviceTime';
import { progressOf, tellingName } from '../../../../domain/answers/overview';
import { validateAnswers } from '../../../../domain/answers/validateAnswers';
import { answerTo } from '../../../../domain/answers/values';
import useAttempt from '../../../hooks/useAttempt';
import useLastingActions from '../../../hooks/useLastingActions';
import { answerProblemText } from '../../../i18n/answerProblemText';
import FillFooter from './FillFooter';
import { SUMMARY } from './fillState';
import JumpSheet from './JumpSheet';
import QuestionPage from './QuestionPage';
import SummaryPage from './SummaryPage';
import useFilling from './useFilling';
import useQuestionActions from './useQuestionActions';

const keysOf = (fields) => fields.map(({ key }) => key);

/**
 * Takes the user through a form's pages and its summary. It stores nothing: `onChange` gets all that
 * a draft needs, and `onSubmit` gets answers that pass. `start` is the draft to go on from, and
 * `follow` a question to keep in view, for a preview.
 */
const Filler = ({ form, start, follow, notices, openCamera, onChange, onSubmit }) => {
  const today = start.capturedAt?.slice(0, 10) ?? deviceDate();
  const filling = useFilling({ form, start, today });
  const { answers, place, left, fields, values, problems, faulty, pages, page, dispatch } = filling;
  const { actions, views } = useQuestionActions(dispatch, openCamera);
  const [jumping, setJumping] = useState(false);
  const progress = progressOf(fields, values);

  const reported = useRef({ answers, place });
  useEffect(() => {
    if (answers === reported.current.answers && place === reported.current.place) return;
    reported.current = { answers, place };
    const name = tellingName(form, Object.fromEntries(values));
    onChange?.({ answers, place, progress, name });
  });

  useEffect(() => {
    if (follow) dispatch({ type: 'go', place: follow });
  }, [follow, dispatch]);

  const go = (to, passed = []) => {
    Keyboard.dismiss();
    dispatch({
      type: 'go',
      place: to,
      focuses: true,
      passed: keysOf(to === SUMMARY ? fields : passed),
    });
  };

  const submit = useAttempt(async () => {
    const capturedAt = start.capturedAt ?? deviceTimestamp();
    const result = validateAnswers(form, answers, { capturedAt });
    const first = fields.find(({ key }) => Object.hasOwn(result.problems, key));
    if (first) go(first.key, fields);
    else await onSubmit({ answers: result.answers, capturedAt });
  });

  /** What the server said about an answer stands until that answer is changed. */
  const errorOf = (key) => {
    if (problems.has(key) && (left.has(key) || !page)) return answerProblemText(problems.get(key));
    const isUnchanged = answerTo(answers, key) === answerTo(start.answers, key);
    return isUnchanged ? answerTo(start.refusal?.fields ?? {}, key) : undefined;
  };

  const at = page ? pages.indexOf(page) : pages.length;
  const [previous, next] = [pages[at - 1], pages[at + 1]];
  const toFix = faulty.filter(({ key }) => left.has(key));
  // Problems on this page speak for themselves, until the user has been to the summary.
  const countsProblems =
    page && toFix.some((field) => filling.hasSeenSummary || !page.fields.includes(field));
  const moves = useLastingActions({
    next: () => go(next?.fields[0].key ?? SUMMARY, page.fields),
    previous: () => go(previous.fields[0].key),
    summary: () => go(SUMMARY),
    jump: () => setJumping(true),
    submit: submit.run,
  });

  return (
    <View style={styles.filler}>
      {page ? (
        <QuestionPage
          key={page.index}
          {...{ filling, errorOf, today, actions, views }}
          notices={notices}
        />
      ) : (
        <SummaryPage {...{ form, filling, errorOf, notices }} onGo={go} />
      )}
      <FillFooter
        moves={moves}
        percent={Math.round((100 * progress.answered) / Math.max(progress.total, 1))}
        pageIndex={at}
        pageCount={pages.length}
        toFixCount={countsProblems ? toFix.length : 0}
        hasSeenSummary={filling.hasSeenSummary}
        isSubmitting={submit.busy}
        submitError={submit.error}
      />
      {jumping && <JumpSheet {...{ filling, toFix }} onGo={go} onClose={() => setJumping(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({ filler: { flex: 1 } });

export default memo(Filler);
