import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { addQuestion, typeIn } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';

const HintInput = ({ id }) => {
  const editor = useEditor();
  return (
    <TextField
      label={t('builder.hint')}
      placeholder={t('builder.hintPlaceholder')}
      value={useSetting(id, 'hint') ?? ''}
      onChangeText={(hint) => typeIn(editor, id, 'hint', { hint })}
      onSubmitEditing={() => addQuestion(editor, id)}
    />
  );
};

export default HintInput;
