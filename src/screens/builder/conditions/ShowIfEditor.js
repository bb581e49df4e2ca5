import { firstComparisonOn } from '../../../../domain/forms/editing/comparisons';
import Button from '../../../components/Button';
import { t } from '../../../i18n';
import Part from '../editor/Part';
import { change, typeIn } from '../state/commands';
import { useEditor, useSetting } from '../state/editorHooks';
import ConditionEditor from './ConditionEditor';
import useScope from './useScope';

/** When a question or section is shown. A new condition starts from the question just before. */
const ShowIfEditor = ({ id }) => {
  const editor = useEditor();
  const condition = useSetting(id, 'showIf');
  const scope = useScope(id);
  const onChange = (showIf, input) =>
    input ? typeIn(editor, id, `showIf ${input}`, { showIf }) : change(editor, id, { showIf });

  if (!condition && scope.readable.length === 0) return null;
  return (
    <Part id={id} part='showIf' title={condition && t('builder.conditions.title')}>
      {condition ? (
        <ConditionEditor sentence='showWhen' {...{ condition, scope, onChange }} />
      ) : (
        <Button
          kind='plain'
          compact
          icon='call-split'
          title={t('builder.conditions.start')}
          onPress={() => onChange(firstComparisonOn(scope.readable[0]))}
        />
      )}
    </Part>
  );
};

export default ShowIfEditor;
