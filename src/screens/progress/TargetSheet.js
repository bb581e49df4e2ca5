import { useMemo } from 'react';
import { choicesOf } from '../../../domain/forms/lists';
import { MAX_TARGET_PARTS } from '../../../domain/limits';
import { saveSampleTarget } from '../../api/quality';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import { readTypedNumber } from '../../i18n/readTypedNumber';
import useWrite from '../../redux/useWrite';

const inputFor = (key, value) => `${key}/${value}`;

const typedFrom = ({ total, key, parts = [] }) => ({
  total: String(total ?? ''),
  key,
  ...Object.fromEntries(parts.map(({ value, target }) => [inputFor(key, value), String(target)])),
});

/** The single choices that a target can be set by, each with its `choices`. */
const questionsIn = (form, [{ columns }], language) =>
  columns.flatMap(({ key, label, type, isPersonal }) => {
    const field = type === 'select' && !isPersonal && form.fields.find((one) => one.key === key);
    const all = field ? choicesOf(form, field, language) : [];
    // A cascading list may hold one value several times.
    const choices = [...new Map(all.map((choice) => [choice.value, choice])).values()];
    return choices.length > 0 && choices.length <= MAX_TARGET_PARTS
      ? { value: key, label, choices }
      : [];
  });

/** Sets how many records a form should get: overall, by a choice, or both. Blanks mean no target. */
const TargetSheet = ({ formId, form, tables, language, target, onClose }) => {
  const save = useWrite(saveSampleTarget);
  const { values, changed, typed, picked } = useInputs(typedFrom(target ?? {}));
  const questions = useMemo(() => questionsIn(form, tables, language), [form, tables, language]);
  const choices = (questions.find(({ value }) => value === values.key)?.choices ?? []).map(
    (choice) => ({ ...choice, input: inputFor(values.key, choice.value) }),
  );

  const attempt = useAttempt(async () => {
    const numberIn = (input) => (values[input]?.trim() ? readTypedNumber(values[input]).value : 0);
    const problemOf = (input) =>
      !(Number.isInteger(numberIn(input)) && numberIn(input) >= 0) && t('quality.target.whole');
    checkInputs(
      Object.fromEntries(
        ['total', ...choices.map(({ input }) => input)].map((input) => [input, problemOf(input)]),
      ),
    );
    const parts = choices
      .map(({ value, input }) => ({ value, target: numberIn(input) }))
      .filter((part) => part.target > 0);
    await save({ formId, total: numberIn('total'), key: values.key, parts });
    onClose();
  }, values);

  const numberField = (input, label, hint) => (
    <TextField
      key={input}
      {...{ label, hint }}
      keyboardType='number-pad'
      maxLength={9}
      {...typed(input, attempt)}
      value={values[input] ?? ''}
    />
  );
  return (
    <FormSheet title={t('quality.target.title')} {...{ attempt, changed, onClose }}>
      {numberField('total', t('quality.target.total'), t('quality.target.totalHint'))}
      {questions.length > 0 && (
        <SelectField
          label={t('quality.target.by')}
          options={[{ value: undefined, label: t('quality.target.overall') }, ...questions]}
          {...picked('key')}
        />
      )}
      {choices.map(({ input, label }) => numberField(input, label))}
    </FormSheet>
  );
};

export default TargetSheet;
