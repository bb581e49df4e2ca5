import Button from '../../../components/Button';
import { pickerOption } from '../../../components/conditions/wording';
import FormulaBox from '../../../components/formulas/FormulaBox';
import { t } from '../../../i18n';
import SeveralField from '../SeveralField';
import { typeIn } from '../state/commands';
import { useEditor, useScope, useSetting } from '../state/editorHooks';
import Part from './Part';

/** A value that is set, or cleared, whenever another answer changes. */
const TriggerEditor = ({ id }) => {
  const editor = useEditor();
  const trigger = useSetting(id, 'trigger');
  const { form, place, questions } = useScope(id);
  const update = (next, input) => typeIn(editor, id, input, { trigger: next });
  if (!trigger) {
    const start = () => update({ on: questions.slice(0, 1).map(({ key }) => key), formula: '' });
    return (
      <Button kind='plain' compact icon='bolt' title={t('builder.trigger.start')} onPress={start} />
    );
  }
  return (
    <Part id={id} part='trigger' title={t('builder.trigger.title')}>
      <SeveralField
        label={t('builder.trigger.on')}
        options={questions.map(pickerOption)}
        value={trigger.on}
        onChange={(on) => update({ ...trigger, on })}
      />
      <FormulaBox
        form={form}
        owner={place.owner}
        label={t('builder.trigger.formula')}
        value={trigger.formula ?? ''}
        onChange={(formula) => update({ ...trigger, formula }, 'trigger')}
      />
      <Button
        kind='plain'
        compact
        icon='close'
        title={t('common.remove')}
        onPress={() => update(undefined)}
      />
    </Part>
  );
};

export default TriggerEditor;
