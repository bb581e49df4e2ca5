import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import useIsWide from '../../../hooks/useIsWide';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import InsertSheet from '../reuse/InsertSheet';
import { add, addQuestion } from '../state/commands';
import { useEditor } from '../state/editorHooks';

/** Adds to the form after the selected item or, on a phone, at the end. A phone's footer adds questions. */
const AddButtons = () => {
  const editor = useEditor();
  const wide = useIsWide();
  const [inserting, setInserting] = useState(false);
  const afterId = () => (wide ? editor.getState().selectedId : undefined);
  const button = (icon, name, onPress, look) => (
    <Button
      kind='plain'
      compact
      icon={icon}
      title={t(`builder.${name}`)}
      onPress={onPress}
      style={styles.share}
      {...look}
    />
  );
  return (
    <Inline wrap={wide} gap='xs' style={[styles.bar, wide && styles.roomy]}>
      {wide &&
        button('add', 'addQuestion', () => addQuestion(editor, afterId()), {
          kind: 'outlined',
          style: styles.whole,
        })}
      {button('playlist-add', 'addSection', () => add(editor, afterId(), { kind: 'section' }))}
      {button('library-add', 'insert.open', () => setInserting(true))}
      {!wide && (
        <IconButton
          icon='table-chart'
          label={t('builder.views.lists')}
          onPress={() => editor.show('lists')}
        />
      )}
      {!wide && (
        <IconButton
          icon='translate'
          label={t('builder.views.languages')}
          onPress={() => editor.show('languages')}
        />
      )}
      {inserting && <InsertSheet onClose={() => setInserting(false)} />}
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs, borderTopWidth: 1, borderTopColor: colors.divider },
  roomy: { paddingHorizontal: space.sm, paddingTop: space.sm, rowGap: 0 },
  whole: { width: '100%' },
  share: { flexGrow: 1, flexShrink: 1 },
});

export default AddButtons;
