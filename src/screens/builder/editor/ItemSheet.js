import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Sheet from '../../../components/Sheet';
import { t } from '../../../i18n';
import { addQuestion } from '../state/commands';
import { useEditor, useEditorState } from '../state/editorHooks';
import { numberQuestions } from '../wording';
import ItemEditor from './ItemEditor';

/** The open item's settings, over the outline. */
const ItemSheet = () => {
  const editor = useEditor();
  const id = useEditorState(({ isItemOpen, selectedId }) => isItemOpen && selectedId);
  const layout = useEditorState((state) => state.layout);
  if (!id) return null;

  const number = numberQuestions(layout).get(id);
  return (
    <Sheet
      title={number ? t('builder.questionNumber', { number }) : t('builder.section')}
      scroll={false}
      tall
      onClose={editor.closeItem}
      footer={
        <Inline>
          <Button
            kind='outlined'
            icon='add'
            title={t('builder.addQuestion')}
            onPress={() => addQuestion(editor, id)}
            style={styles.share}
          />
          <Button title={t('common.done')} onPress={editor.closeItem} style={styles.whole} />
        </Inline>
      }
    >
      <ItemEditor key={id} id={id} />
    </Sheet>
  );
};

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1 }, whole: { flexGrow: 1 } });

export default ItemSheet;
