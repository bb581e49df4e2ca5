import { itemOf, setKey } from '../../../../domain/forms/editing/items';
import { outlineOf } from '../../../../domain/forms/outline';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import { addQuestion } from '../state/commands';
import {
  useEditor,
  useEditorState,
  useFocusTarget,
  useProblemText,
  useSetting,
} from '../state/editorHooks';

/** The server remembers only the keys of questions, so a repeat's is looked for in the last version. */
const isPublishedRepeat = ({ draft, published }, id) => {
  const { key } = draft.opened.sources.get(id)?.source ?? {};
  return Boolean(
    published && key === itemOf(draft, id)?.key && outlineOf(published).sectionOf(key)?.isRepeat,
  );
};

const KeyInput = ({ id }) => {
  const editor = useEditor();
  const published = useEditorState(
    (state) => itemOf(state.draft, id)?.published || isPublishedRepeat(state, id),
  );
  const hint = useSetting(id, 'kind') === 'section' ? 'builder.sectionKeyHint' : 'builder.keyHint';
  return (
    <TextField
      ref={useFocusTarget('key')}
      label={t('builder.key')}
      hint={t(published ? 'builder.keyPublished' : hint)}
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
