import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import { add, addQuestion } from '../state/commands';
import { useEditor } from '../state/editorHooks';

/** Adds a question or a section after the selected item. */
const AddButtons = () => {
  const editor = useEditor();
  const selectedId = () => editor.getState().selectedId;
  return (
    <Inline wrap style={styles.bar}>
      <Button
        kind='outlined'
        compact
        icon='add'
        title={t('builder.addQuestion')}
        onPress={() => addQuestion(editor, selectedId())}
      />
      <Button
        kind='plain'
        compact
        icon='playlist-add'
        title={t('builder.addSection')}
        onPress={() => add(editor, selectedId(), 'section')}
      />
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: { padding: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
});

export default AddButtons;
