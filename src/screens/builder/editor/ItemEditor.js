import { memo, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { plainColumn } from '../../../components/webLayout';
import { space, widths } from '../../../themes';
import ShowIfEditor from '../conditions/ShowIfEditor';
import { useSetting } from '../state/editorHooks';
import LabelInput from './LabelInput';
import MoreSettings from './MoreSettings';
import { RevealContext } from './Part';
import QuestionSettings from './QuestionSettings';
import RepeatEditor from './RepeatEditor';
import ImportNotes from '../xlsform/ImportNotes';

/** Every setting of one question or section, in a column that scrolls. */
const ItemEditor = ({ id }) => {
  const kind = useSetting(id, 'kind');
  const scroller = useRef(null);
  const content = useRef(null);
  const reveal = useCallback(
    (view) =>
      view.measureLayout(content.current, (_, y) =>
        scroller.current?.scrollTo({ y: y - space.lg, animated: false }),
      ),
    [],
  );

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps='handled'
      style={plainColumn}
      contentContainerStyle={plainColumn}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>
          {kind === 'question' && <ImportNotes id={id} />}
          {kind && <LabelInput id={id} />}
          {kind === 'question' && <QuestionSettings id={id} />}
          {kind === 'section' && <RepeatEditor id={id} />}
          {kind === 'section' && <ShowIfEditor id={id} />}
          {kind && <MoreSettings id={id} />}
        </RevealContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: widths.reading,
    marginHorizontal: 'auto',
    padding: space.lg,
    gap: space.lg,
  },
});

export default memo(ItemEditor);
