import { setKey } from '../../../../domain/forms/editing/items';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { addQuestion } from '../state/commands';
import { useEditor, useFocusTarget, useProblemText, useSetting } from '../state/editorHooks';

const KeyInput = ({ id }) => {
  const editor = useEditor();
  const published = useSetting(id, 'published');
  return (
    <TextField
      ref={useFocusTarget('key')}
      label={t('builder.key')}
      hint={t(published ? 'builder.keyPublished' : 'builder.keyHint')}
      value={useSetting(id, 'key') ?? ''}
      error={useProblemText(id, 'key')}
      readOnly={published}
      autoCapitalize='none'
      autoCorrect={false}
      onChangeText={(key) => editor.type('key', (draft) => setKey(draft, id, key))}
      onSubmitEditing={() => addQuestion(editor, id)}
    />
  );
};

export default KeyInput;
