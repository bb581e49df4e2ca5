import { useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { photosOf } from '../../../../domain/answers/derive';
import { answerTo } from '../../../../domain/answers/values';
import { MAX_PHOTOS } from '../../../../domain/limits';
import Question from '../../../components/fields/Question';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { space, widths } from '../../../themes';
import { pageTitle } from './pageTitle';

/** Enough to fill a screen. The rest of a page is drawn just after it shows. */
const FIRST_DRAWN = 7;

/** One page of questions. It scrolls to the question of each new visit. */
const QuestionPage = ({ filling, errorOf, today, actions, views, notices }) => {
  const { page, pages, fields, answers, visit } = filling;
  const scroller = useRef();
  const column = useRef();
  const heading = useRef();

  const arrive = useEffectEvent(() => {
    const question = views.get(visit.place);
    const isFirst = !question || visit.place === page.fields[0].key;
    if (visit.focuses) (isFirst ? heading.current : question).focus({ preventScroll: true });
    const scrollTo = (y) => scroller.current?.scrollTo({ y: y - space.lg, animated: false });
    if (isFirst) scrollTo(space.lg);
    else question.measureLayout(column.current, (_, y) => scrollTo(y));
  });
  useEffect(() => {
    const frame = requestAnimationFrame(() => arrive());
    return () => cancelAnimationFrame(frame);
  }, [visit]);

  // Only the questions that need these get them, so that no other draws again when they change.
  const extraFor = ({ type }) => {
    if (type === 'date') return { today };
    return (
      type === 'photo' && { isSubmissionFull: photosOf({ fields }, answers).length >= MAX_PHOTOS }
    );
  };
  const isWhole = useDeferredValue(true, false);
  const visited = page.fields.findIndex(({ key }) => key === visit.place);
  const drawn = isWhole ? page.fields : page.fields.slice(0, Math.max(visited, 0) + FIRST_DRAWN);
  const title = pageTitle(page);
  const position = t('fill.pageOf', { number: pages.indexOf(page) + 1, total: pages.length });

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps='handled'>
      <View ref={column} style={styles.column}>
        <View ref={heading} tabIndex={-1} style={styles.top}>
          {notices}
          {pages.length > 1 && (
            <Text variant='small' color='muted' aria-live='polite'>
              {position}
            </Text>
          )}
          {title ? (
            <Text variant='title' role='heading' aria-level={2}>
              {title}
            </Text>
          ) : null}
        </View>
        <View style={styles.questions}>
          {drawn.map((field) => (
            <Question
              key={field.key}
              field={field}
              value={answerTo(answers, field.key)}
              error={errorOf(field.key)}
              actions={actions}
              {...extraFor(field)}
            />
          ))}
        </View>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: widths.reading, alignSelf: 'center' },
  top: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  questions: { gap: space.md, paddingBottom: space.xxl },
});

export default QuestionPage;
