import { StyleSheet } from 'react-native';
import { answerTypeOf } from '../../../../domain/forms/resultType';
import Button from '../../../components/Button';
import { pickerOption } from '../../../components/conditions/wording';
import Inline from '../../../components/Inline';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import SeveralField from '../SeveralField';

/** Styles for inputs that stand side by side, and wrap on a phone. */
export const sideBySide = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  wide: { flexGrow: 3, flexBasis: 170 },
  narrow: { flexGrow: 1, flexBasis: 100 },
});

export const words = (name, params) => t(`builder.recipes.${name}`, params);

/** The questions of a scope as a picker's options: those of these types, or all that have a plain value. */
export const questionOptions = ({ form, questions }, types) =>
  questions
    .filter(({ field }) => types?.includes(answerTypeOf(form, field)) ?? field.type !== 'photo')
    .map(pickerOption);

/** Ticks the questions, of these `types`, that a recipe's `terms` read. A new term starts as `blank`. */
export const TermsPicker = ({ recipe: { kind, terms }, scope, types, blank, update }) => {
  const questions = [...scope.questions].sort((one, other) => one.index - other.index);
  const options = questionOptions({ ...scope, questions }, types);
  const keys = terms
    .map(({ field }) => field)
    .filter((key) => options.some(({ value }) => value === key));
  const choose = (chosen) =>
    update({
      terms: chosen.map(
        (field) => terms.find((term) => term.field === field) ?? { field, ...blank },
      ),
    });
  return (
    <>
      <SeveralField
        label={words(`${kind}.terms`)}
        options={options}
        value={keys}
        onChange={choose}
      />
      {keys.length < terms.length && (
        <Button kind='outlined' compact title={words('dropGone')} onPress={() => choose(keys)} />
      )}
    </>
  );
};

/** What a recipe does about an answer that is blank, hidden or a special value. `skip` names the other way. */
export const MissingPicker = ({ recipe, skip, update }) => (
  <SelectField
    label={words('missing.title')}
    hint={words('missing.hint')}
    options={[
      { value: false, label: words('missing.blank') },
      { value: true, label: words(`missing.${skip}`) },
    ]}
    value={Boolean(recipe.skipsMissing)}
    onChange={(skipsMissing) => update({ skipsMissing })}
  />
);

export const RoundingPicker = ({ recipe, update }) => (
  <SelectField
    label={words('rounding.title')}
    options={[
      { value: undefined, label: words('rounding.none') },
      { value: 0, label: words('rounding.whole') },
      ...[1, 2, 3].map((count) => ({ value: count, label: words('rounding.decimals', { count }) })),
    ]}
    value={recipe.decimals}
    onChange={(decimals) => update({ decimals })}
  />
);

// No key has a space.
const OWN_WORDS = 'own words';

/** Edits `{ field }` or `{ text }`: an answer, or words of the author's own. */
export const AnswerOrText = ({ label, value, scope, onChange }) => (
  <Inline wrap style={sideBySide.row}>
    {!('field' in value) && (
      <TextField
        label={label}
        value={value.text ?? ''}
        onChangeText={(text) => onChange({ text }, label)}
        style={sideBySide.wide}
      />
    )}
    <SelectField
      label={'field' in value ? label : words('takenFrom', { label })}
      options={[{ value: OWN_WORDS, label: words('ownWords') }, ...questionOptions(scope)]}
      value={value.field ?? OWN_WORDS}
      onChange={(field) => onChange(field === OWN_WORDS ? { text: '' } : { field })}
      style={sideBySide.wide}
    />
  </Inline>
);
