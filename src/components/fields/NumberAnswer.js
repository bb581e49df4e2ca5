import { useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { specialValueOf } from '../../../domain/answers/values';
import { textIn } from '../../../domain/forms/texts';
import useTypedValue from '../../hooks/useTypedValue';
import { t } from '../../i18n';
import { formatExact } from '../../i18n/format';
import Button from '../Button';
import Inline from '../Inline';
import Readings from '../Readings';
import Stack from '../Stack';
import TextField from '../TextField';
import OptionButton from './OptionButton';
import OptionTile, { tileWidthFor } from './OptionTile';
import { numberReaderFor, typingProblemOf } from './typing';

/** Codes such as "Don't know". Several stand side by side. */
const SpecialValues = ({ specialValues, language, value, onChoose }) => {
  const choices = specialValues.map((special) => ({
    value: special.value,
    label: textIn(special, 'label', language) ?? '',
    checked: special.value === value,
  }));
  if (choices.length === 1) return <OptionButton {...choices[0]} onChoose={onChoose} />;
  const width = tileWidthFor(choices);
  return (
    <Inline wrap gap='xs' style={styles.tiles}>
      {choices.map((choice) => (
        <OptionTile key={choice.value} {...{ ...choice, width, onChoose }} />
      ))}
    </Inline>
  );
};

const NumberAnswer = ({ field, name, hint, language, value, error, onChange, onLeave }) => {
  const { min, max, integer, specialValues } = field;
  const show = (number) => (specialValueOf(field, number) ? '' : formatExact(number));
  const read = numberReaderFor(language);
  const problem = typingProblemOf(field, value);
  const typing = useTypedValue({ value, onChange, read, show, keepsTyping: true });
  const choose = (number) => {
    typing.replace(number);
    onLeave();
  };

  // Many phones' number pads have no minus key.
  const hasSign =
    Number.isFinite(value) && value !== 0 && (min ?? -1) < 0 && !specialValueOf(field, value);
  const mayChangeSign = useDeferredValue(hasSign) && hasSign;
  const hasRange = Number.isFinite(min) && Number.isFinite(max);

  return (
    <Stack gap='sm'>
      <TextField
        label={name}
        hideLabel
        accessibilityHint={hint}
        inputMode={integer ? 'numeric' : 'decimal'}
        autoComplete='off'
        enterKeyHint='done'
        maxLength={40}
        placeholder={
          hasRange
            ? t('fill.number.range', { min: formatExact(min), max: formatExact(max) })
            : undefined
        }
        value={typing.text}
        error={error}
        onChangeText={typing.onChangeText}
        onBlur={() => {
          typing.settle();
          onLeave();
        }}
        trailing={
          mayChangeSign && (
            <Button
              kind='plain'
              title='+ / −'
              label={t('fill.number.changeSign')}
              onPress={() => choose(-value)}
            />
          )
        }
      />
      {error && problem?.code === 'ambiguousNumber' && (
        <Readings values={Object.values(problem.params)} show={formatExact} onChoose={choose} />
      )}
      {specialValues?.length > 0 && (
        <SpecialValues {...{ specialValues, language, value }} onChoose={choose} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({ tiles: { alignItems: 'stretch' } });

export default NumberAnswer;
