import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { pathText } from '../../../../domain/answers/paths';
import { isRightToLeft } from '../../../../domain/forms/languages';
import Direction from '../../../components/Direction';
import { PicturesContext } from '../../../components/fields/FormPicture';
import { QuestionViewsContext } from '../../../components/fields/QuestionFrame';
import useAttempt from '../../../hooks/useAttempt';
import useIsWide from '../../../hooks/useIsWide';
import useLastingActions from '../../../hooks/useLastingActions';
import FillFooter from './FillFooter';
import JumpSheet from './JumpSheet';
import PageRail from './PageRail';
import QuestionPage from './QuestionPage';
import RepeatPage from './RepeatPage';
import RowBar from './RowBar';
import SummaryPage from './SummaryPage';
import useWatched from './useWatched';

/** A message that appeared at once would move whatever the user is pressing from under them. */
const LEAVE_DELAY_MS = 200;

const pageInView = ({ position }) => position.value.page;
const rowInView = ({ position }) => pathText(position.value.rowPath);
const latestVisit = ({ trail }) => trail.visit.value;
const runsRightToLeft = ({ filling }) => isRightToLeft(filling.language());

const withoutKeyboard =
  (move) =>
  (...given) => {
    Keyboard.dismiss();
    move(...given);
  };

/**
 * Takes the user through the pages and the summary of an `interview` (see createInterview.js).
 * It stores nothing: `onSubmit` gets `{ answers, capturedAt }` once they pass, and `openCamera`
 * does as `takePhoto`. `notices` head each page. `isNarrow` keeps a phone's layout on any screen.
 */
const Filler = ({ interview, notices, submitTitle, isNarrow, openCamera, onSubmit }) => {
  const page = useWatched(pageInView, interview);
  const row = useWatched(rowInView, interview);
  const visit = useWatched(latestVisit, interview);
  const isWide = useIsWide() && !isNarrow;
  const [jumping, setJumping] = useState(false);
  const [views] = useState(() => new Map());

  const submit = useAttempt(async () => {
    const result = await interview.finish();
    if (result) await onSubmit(result);
  });

  const actions = useLastingActions({
    answer: interview.answer,
    leave: (path) => setTimeout(() => interview.trail.pass([path]), LEAVE_DELAY_MS),
    takePhoto: (path, index) => interview.photos.take(path, index, openCamera),
    go: withoutKeyboard(interview.go),
    next: withoutKeyboard(interview.next),
    previous: withoutKeyboard(interview.previous),
    addRow: withoutKeyboard(interview.addRow),
    jump: () => setJumping(true),
    submit: submit.run,
  });

  const shared = { interview, actions };
  const PageInView = page?.repeat ? RepeatPage : QuestionPage;
  return (
    <PicturesContext value={interview.form}>
      <QuestionViewsContext value={views}>
        <Direction isRightToLeft={useWatched(runsRightToLeft, interview)} style={styles.filler}>
          {isWide && <PageRail {...shared} />}
          <View style={styles.main}>
            {row ? <RowBar row={row} {...shared} /> : null}
            {page ? (
              <PageInView
                key={`${row} ${page.index}`}
                {...{ page, row, visit, views, notices, isWide }}
                {...shared}
              />
            ) : (
              <SummaryPage notices={notices} {...shared} />
            )}
            <FillFooter
              {...shared}
              submitTitle={submitTitle}
              isSubmitting={submit.busy}
              submitError={submit.error}
            />
          </View>
          {jumping && <JumpSheet {...shared} onClose={() => setJumping(false)} />}
        </Direction>
      </QuestionViewsContext>
    </PicturesContext>
  );
};

const styles = StyleSheet.create({
  filler: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});

export default memo(Filler);
