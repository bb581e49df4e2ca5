import { StyleSheet } from 'react-native';
import { answerTypeOf } from '../../../../domain/forms/resultType';
import { isSet } from '../../../../domain/forms/values';
import Choice from '../../../components/Choice';
import { pickerOption } from '../../../components/conditions/wording';
import FormulaBox from '../../../components/formulas/FormulaBox';
import Inline from '../../../components/Inline';
import NumberInput from '../../../components/NumberInput';
import SelectField from '../../../components/SelectField';
import { t } from '../../../i18n';
import { change, typeIn } from '../state/commands';
import { useEditor, useScope, useSetting } from '../state/editorHooks';
import { wordedOptions } from '../wording';
import Part from './Part';
import TextSetting from './TextSetting';

/** How many rows a repeat has. */
const RowCountEditor = ({ id, repeat }) => {
  const editor = useEditor();
  const rowCount = useSetting(id, 'rowCount');
  const { form, questions } = useScope(id);
  const numbers = questions.filter(({ field }) => answerTypeOf(form, field) === 'number');
  const kind = (rowCount && 'answer') || (isSet(repeat.count) ? 'formula' : 'free');
  const countFrom = (field) => ({ kind: 'rowCount', field });
  const choose = (chosen) =>
    change(editor, id, {
      repeat: { max: repeat.max, ...(chosen === 'formula' && { count: '' }) },
      rowCount: chosen === 'answer' ? countFrom(numbers[0]?.key) : undefined,
    });
  const input = (name) => ({
    label: t(`builder.repeat.${name}`),
    value: repeat[name],
    onChange: (value) =>
      typeIn(editor, id, `repeat ${name}`, { repeat: { ...repeat, [name]: value } }),
  });

  return (
    <>
      <SelectField
        label={t('builder.repeat.rows')}
        options={wordedOptions('repeat.kinds', ['free', 'answer', 'formula'])}
        value={kind}
        onChange={choose}
      />
      {kind === 'answer' && (
        <SelectField
          label={t('builder.repeat.answer')}
          hint={numbers.length === 0 && t('builder.repeat.noNumbers')}
          options={numbers.map(pickerOption)}
          value={rowCount.field}
          onChange={(field) => change(editor, id, { rowCount: countFrom(field) })}
        />
      )}
      {kind === 'formula' && (
        <FormulaBox form={form} {...input('count')} value={String(repeat.count)} />
      )}
      <Inline style={styles.pair}>
        {kind === 'free' && <NumberInput {...input('min')} style={styles.half} />}
        <NumberInput {...input('max')} style={styles.half} />
      </Inline>
    </>
  );
};

/** Whether a section is asked once, or once for each of several rows. */
const RepeatEditor = ({ id }) => {
  const editor = useEditor();
  const repeat = useSetting(id, 'repeat');
  return (
    <>
      <Part id={id} part='repeat'>
        <Choice
          label={t('builder.repeat.title')}
          hint={t('builder.repeat.hint')}
          checked={repeat}
          onChange={(checked) =>
            change(editor, id, { repeat: checked ? {} : undefined, rowCount: undefined })
          }
        />
        {repeat && <RowCountEditor id={id} repeat={repeat} />}
      </Part>
      {repeat && (
        <Part id={id} part='rowTitle'>
          <TextSetting id={id} name='rowTitle' quotes />
        </Part>
      )}
    </>
  );
};

const styles = StyleSheet.create({ pair: { alignItems: 'flex-start' }, half: { flex: 1 } });

export default RepeatEditor;
