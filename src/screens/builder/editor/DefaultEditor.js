import { useState } from 'react';
import { outlineOf } from '../../../../domain/forms/outline';
import { answerTypeOf } from '../../../../domain/forms/resultType';
import { isSet } from '../../../../domain/forms/values';
import { referenceTo } from '../../../../domain/formulas/references';
import ValueInput from '../../../components/conditions/ValueInput';
import WithChoices from '../../../components/conditions/WithChoices';
import SelectField from '../../../components/SelectField';
import { t } from '../../../i18n';
import SeveralField from '../SeveralField';
import { change, typeIn } from '../state/commands';
import { useEditor, useForm, useKey, useSetting } from '../state/editorHooks';
import { wordedOptions } from '../wording';
import FormulaSetting from './FormulaSetting';
import Part from './Part';

const PRESENT = { date: 'today()', time: 'now()', datetime: 'now()' };

/** What a question holds before it is answered. */
const DefaultEditor = ({ id }) => {
  const editor = useEditor();
  const [form, key] = [useForm(), useKey(id)];
  const [value, formula] = [useSetting(id, 'default'), useSetting(id, 'defaultFormula')];
  const [wantsValue, setWantsValue] = useState(isSet(value));
  const field = outlineOf(form).nodeOf(key)?.field;
  if (!field) return null;

  const type = answerTypeOf(form, field);
  const formulas = { last: referenceTo(`last-saved#${key}`), present: PRESENT[type], formula: '' };
  const kinds = [
    'none',
    type !== 'gps' && 'value',
    PRESENT[type] && 'present',
    key && 'last',
    'formula',
  ].filter(Boolean);
  let kind = wantsValue || isSet(value) ? 'value' : 'none';
  if (isSet(formula)) kind = kinds.find((name) => formulas[name] === formula) ?? 'formula';

  const choose = (chosen) => {
    setWantsValue(chosen === 'value');
    change(editor, id, { default: undefined, defaultFormula: formulas[chosen] });
  };
  const input = {
    label: t('builder.default.answer'),
    value,
    onChange: (next, isTyping) => typeIn(editor, id, isTyping && 'default', { default: next }),
  };
  return (
    <Part id={id} part='default'>
      <SelectField
        label={t('builder.default.title')}
        options={wordedOptions('default.kinds', kinds)}
        value={kind}
        onChange={choose}
      />
      {kind === 'value' && type !== 'multiselect' && (
        <ValueInput {...{ form, field, type }} {...input} />
      )}
      {kind === 'value' && type === 'multiselect' && (
        <WithChoices form={form} field={field}>
          {(options) => <SeveralField options={options} {...input} />}
        </WithChoices>
      )}
      {kind === 'formula' && <FormulaSetting id={id} name='defaultFormula' />}
    </Part>
  );
};

export default DefaultEditor;
