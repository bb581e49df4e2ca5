import { memo, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { deviceTimestamp } from '../../../../domain/answers/deviceTime';
import { tellingName } from '../../../../domain/answers/overview';
import { validateAnswers } from '../../../../domain/answers/validateAnswers';
import useAttempt from '../../../hooks/useAttempt';
import useLastingActions from '../../../hooks/useLastingActions';
import FillFooter from './FillFooter';
import { SUMMARY } from './fillState';
import JumpSheet from './JumpSheet';
import QuestionPage from './QuestionPage';
import SummaryPage from './SummaryPage';
import { useFilling, usePartOf } from './useFilling';
import useQuestionActions from './useQuestionActions';

const keysOf = (fields) => fields.map(({ key }) => key);

/** Calls `onChange` after each step that changes the answers or the place. */
const ChangeReporter = ({ form, filling, onChange }) => {
  const { answers, place, progress, values } = usePartOf(filling);
  const reported = useRef({ answers, place });
  useEffect(() => {
    if (answers === reported.current.answers && place === reported.current.place) return;
    reported.current = { answers, place };
    const name = tellingName(form, Object.fromEntries(values));
    onChange?.({ answers, place, progress, name });
  });
  return null;
};

/**
 * Takes the user through a form's pages and its summary. It stores nothing: `onChange` gets all that
 * a draft needs, and `onSubmit` gets answers that pass. `start` is the draft to go on from, and
 * `follow` a question to keep in view, for a preview.
 */
const Filler = ({ form, start, follow, notices, openCamera, onChange, onSubmit }) => {
  const filling = useFilling(form, start);
  const { dispatch, current } = filling;
  const pageIndex = usePartOf(filling, ({ page }) => page?.index);
  const { actions, views } = useQuestionActions(dispatch, openCamera);
  const [jumping, setJumping] = useState(false);

  useEffect(() => {
    if (follow) dispatch({ type: 'go', place: follow });
  }, [follow, dispatch]);

  const go = (to, passed = []) => {
    Keyboard.dismiss();
    dispatch({
      type: 'go',
      place: to,
      focuses: true,
      passed: keysOf(to === SUMMARY ? current().fields : passed),
    });
  };

  const submit = useAttempt(async () => {
    const { answers, fields } = current();
    const capturedAt = start.capturedAt ?? deviceTimestamp();
    const result = validateAnswers(form, answers, { capturedAt });
    const first = fields.find(({ key }) => Object.hasOwn(result.problems, key));
    if (first) go(first.key, fields);
    else await onSubmit({ answers: result.answers, capturedAt });
  });

  const topOfPage = (distance) => current().pages[current().position + distance]?.fields[0].key;
  const moves = useLastingActions({
    next: () => go(topOfPage(1) ?? SUMMARY, current().page?.fields),
    previous: () => go(topOfPage(-1)),
    summary: () => go(SUMMARY),
    jump: () => setJumping(true),
    submit: submit.run,
  });

  return (
    <View style={styles.filler}>
      <ChangeReporter {...{ form, filling, onChange }} />
      {pageIndex === undefined ? (
        <SummaryPage {...{ form, filling, notices }} onGo={go} />
      ) : (
        <QuestionPage key={pageIndex} {...{ filling, actions, views, notices }} />
      )}
      <FillFooter {...{ filling, moves }} isSubmitting={submit.busy} submitError={submit.error} />
      {jumping && <JumpSheet filling={filling} onGo={go} onClose={() => setJumping(false)} />}
    </View>
  );
};

const styles = StyleSheet.create({ filler: { flex: 1 } });

export default memo(Filler);
