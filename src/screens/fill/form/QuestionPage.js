import { memo, useDeferredValue, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { photosOf } from '../../../../domain/answers/derive';
import { answerTo } from '../../../../domain/answers/values';
import { MAX_PHOTOS } from '../../../../domain/limits';
import Question from '../../../components/fields/Question';
import { plainColumn } from '../../../components/webLayout';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { space, widths } from '../../../themes';
import { pageTitle } from './pageTitle';

/** Enough to fill a phone's screen. */
const FIRST_DRAWN = 5;

/**
 * A new question is slow to draw, so only those that a visit lands on are drawn at once. The rest of
 * a page, and the questions that an answer calls up, follow as soon as the tap has been shown.
 */
const useDrawnFields = (fields, visit) => {
  // As one text, which an answer that shows and hides nothing leaves the same.
  const keys = JSON.stringify(fields.map(({ key }) => key));
  const known = new Set(JSON.parse(useDeferredValue(keys, '[]')));
  const isArriving = useDeferredValue(visit, null) !== visit;
  const visited = fields.findIndex(({ key }) => key === visit.place);
  const urgent = isArriving ? Math.max(visited, 0) + FIRST_DRAWN : 0;
  return fields.filter(({ key }, index) => index < urgent || known.has(key));
};

const PageTop = memo(({ ref, notices, title, number, total }) => (
  <View ref={ref} tabIndex={-1} style={styles.top}>
    {notices}
    {total > 1 && (
      <Text variant='small' color='muted' aria-live='polite'>
        {t('fill.pageOf', { number, total })}
      </Text>
    )}
    {title ? (
      <Text variant='title' role='heading' aria-level={2}>
        {title}
      </Text>
    ) : null}
  </View>
));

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
  const drawn = useDrawnFields(page.fields, visit);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps='handled'
      style={plainColumn}
      contentContainerStyle={plainColumn}
    >
      <View ref={column} style={[plainColumn, styles.column]}>
        <PageTop
          ref={heading}
          notices={notices}
          title={pageTitle(page)}
          number={pages.indexOf(page) + 1}
          total={pages.length}
        />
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
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: widths.reading,
    marginHorizontal: 'auto',
    paddingBottom: space.xl,
  },
  top: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export default QuestionPage;
