import { useEffect, useEffectEvent, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { parsePath } from '../../../../domain/answers/paths';
import { plainColumn } from '../../../components/webLayout';
import { space, widths } from '../../../themes';
import AddNextRow from './AddNextRow';
import Blocks from './Blocks';
import PageTop from './PageTop';

/** One page of questions. It scrolls to the question of each new visit. */
const QuestionPage = ({ interview, page, row, visit, actions, views, notices, isWide }) => {
  const scroller = useRef();
  const column = useRef();
  const heading = useRef();

  const arrive = useEffectEvent(() => {
    const key = visit.path.at(-1);
    const question = views.get(key);
    const first = page.nodes.find((node) => interview.places.shows(node, parsePath(row)));
    const isFirst = !question || key === first?.key;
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
        <PageTop ref={heading} {...{ interview, page, row, notices }} />
        <Blocks {...{ interview, page, row, visit, actions, isWide }} />
        {row ? <AddNextRow {...{ interview, actions }} /> : null}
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
});

export default QuestionPage;
