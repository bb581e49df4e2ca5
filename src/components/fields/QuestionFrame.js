import { createContext, useCallback, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../themes';
import Direction from '../Direction';
import { plainColumn } from '../webLayout';

/** A Map that gets the view of each question on the page, by key, so that the page can scroll to it. */
export const QuestionViewsContext = createContext(new Map());

const RIGHT_TO_LEFT_LETTER = /[\u05d0-\u08ff]/g;

/** A form with one language does not name it, so its questions' script has to tell. */
const runsRightToLeft = (text) =>
  text.match(RIGHT_TO_LEFT_LETTER)?.length > (text.match(/[a-z]/gi)?.length ?? 0);

/** What holds a question: it can be scrolled to, and is marked down its side when `isWrong`. */
const QuestionFrame = ({ field: { key }, name, isWrong, style, children }) => {
  const views = useContext(QuestionViewsContext);
  const register = useCallback(
    (view) => {
      views.set(key, view);
    },
    [views, key],
  );
  return (
    <Direction
      ref={register}
      role='group'
      aria-label={name}
      tabIndex={-1}
      isRightToLeft={runsRightToLeft(name)}
      style={[plainColumn, styles.question, isWrong && styles.wrong, style]}
    >
      {children}
    </Direction>
  );
};

const styles = StyleSheet.create({
  question: {
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderStartWidth: space.xs,
    borderStartColor: 'transparent',
    // It takes focus only so that screen readers and the Tab key go on from here.
    outlineStyle: 'solid',
    outlineWidth: 0,
    // A browser can then move it without painting it again.
    contain: 'content',
  },
  wrong: { borderStartColor: colors.error },
});

export default QuestionFrame;
