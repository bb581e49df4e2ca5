import { suggestItemKey } from '../../../../domain/forms/editing/items';
import Button from '../../../components/Button';
import { t } from '../../../i18n';
import { useEditor, useProblemText } from '../state/editorHooks';

/** The way out when a published key's type was changed: the question starts a new column. */
const NewKeyButton = ({ id }) => {
  const editor = useEditor();
  if (!useProblemText(id, 'type')) return null;
  return (
    <Button
      kind='outlined'
      compact
      title={t('builder.useNewKey')}
      onPress={() => editor.edit((draft) => suggestItemKey(draft, id, editor.publishedKeys))}
    />
  );
};

export default NewKeyButton;
