import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import { t } from '../../i18n';
import { addQuestion } from './state/commands';
import { useEditor, useEditorState } from './state/editorHooks';

const PhoneFooter = ({ onPublish }) => {
  const editor = useEditor();
  const view = useEditorState((state) => state.view);
  if (view !== 'questions') {
    return (
      <Button
        kind='outlined'
        icon='arrow-back'
        title={t('builder.backToQuestions')}
        onPress={() => editor.set({ view: 'questions' })}
      />
    );
  }
  return (
    <Inline>
      <Button
        kind='outlined'
        icon='add'
        title={t('builder.addQuestion')}
        onPress={() => addQuestion(editor)}
        style={styles.share}
      />
      <Button title={t('builder.publish.open')} onPress={onPublish} style={styles.whole} />
    </Inline>
  );
};

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1 }, whole: { flexGrow: 1 } });

export default PhoneFooter;
