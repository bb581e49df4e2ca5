import { memo, useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { plainColumn } from '../../../components/webLayout';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { space, widths } from '../../../themes';
import { pageTitle } from './pageTitle';
import QuestionList from './QuestionList';
import { usePartOf } from './useFilling';

const PageTop = memo(({ ref, notices, filling }) => {
  const title = usePartOf(filling, ({ page }) => page && pageTitle(page));
  const number = usePartOf(filling, ({ position }) => position + 1);
  const total = usePartOf(filling, ({ pages }) => pages.length);
  return (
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
  );
});

/** One page of questions. It scrolls to the question of each new visit. */
const QuestionPage = ({ filling, actions, views, notices }) => {
  const visit = usePartOf(filling, (view) => view.visit);
  const scroller = useRef();
  const column = useRef();
  const heading = useRef();

  const arrive = useEffectEvent(() => {
    const question = views.get(visit.place);
    const isFirst = !question || visit.place === filling.current().page.fields[0].key;
    if (visit.focuses) (isFirst ? heading.current : question).focus({ preventScroll: true });
    const scrollTo = (y) => scroller.current?.scrollTo({ y: y - space.lg, animated: false });
    if (isFirst) scrollTo(space.lg);
    else question.measureLayout(column.current, (_, y) => scrollTo(y));
  });
  useEffect(() => {
    const frame = requestAnimationFrame(() => arrive());
    return () => cancelAnimationFrame(frame);
  }, [visit]);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps='handled'
      style={plainColumn}
      contentContainerStyle={plainColumn}
    >
      <View ref={column} style={[plainColumn, styles.column]}>
        <PageTop ref={heading} {...{ filling, notices }} />
        <QuestionList {...{ filling, visit, actions }} />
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
