import { firstComparisonOn } from '../../../../domain/forms/editing/comparisons';
import Button from '../../../components/Button';
import { t } from '../../../i18n';
import Part from '../editor/Part';
import { change } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import CheckEditor from './CheckEditor';

/** The conditions that a question's answer must meet. */
const ChecksEditor = ({ id }) => {
  const editor = useEditor();
  const checks = useSetting(id, 'checks') ?? [];
  const add = () =>
    change(editor, id, {
      checks: [...checks, { rule: firstComparisonOn(editor.item(id)), message: '' }],
    });
  return (
    <Part id={id} part='checks' title={checks.length > 0 && t('builder.checks.title')}>
      {checks.map((_, index) => (
        // eslint-disable-next-line react/no-array-index-key -- a check has no id, and its inputs follow its values
        <CheckEditor key={index} id={id} index={index} />
      ))}
      <Button kind='plain' compact icon='rule' title={t('builder.checks.add')} onPress={add} />
    </Part>
  );
};

export default ChecksEditor;
