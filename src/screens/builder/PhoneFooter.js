import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import { t } from '../../i18n';
import { addQuestion } from './state/commands';
import { useEditor } from './state/editorHooks';

const PhoneFooter = ({ onPublish }) => {
  const editor = useEditor();
  return (
    <Inline>
      <Button
        kind='outlined'
        icon='add'
        title={t('builder.addQuestion')}
        onPress={() => addQuestion(editor)}
        style={styles.share}
      />
      <Button title={t('builder.publish.open')} onPress={onPublish} style={styles.share} />
    </Inline>
  );
};

const styles = StyleSheet.create({ share: { flexGrow: 1, flexShrink: 1 } });

export default PhoneFooter;
