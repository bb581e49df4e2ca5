import { useDeferredValue } from 'react';
import { specialValueOf } from '../../../domain/answers/values';
import { readNumber } from '../../../domain/typed/readNumber';
import useTypedValue from '../../hooks/useTypedValue';
import { t } from '../../i18n';
import { formatExact } from '../../i18n/format';
import Button from '../Button';
import Readings from '../Readings';
import Stack from '../Stack';
import TextField from '../TextField';
import OptionButton from './OptionButton';

const NumberAnswer = ({ field, name, value, error, onChange, onLeave }) => {
  const { min, max, integer, specialValues } = field;
  const show = (number) => (specialValueOf(field, number) ? '' : formatExact(number));
  const typing = useTypedValue({ value, onChange, read: readNumber, show, keepsTyping: true });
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
        accessibilityHint={field.hint}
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
      {error && typing.problem?.code === 'ambiguousNumber' && (
        <Readings
          values={Object.values(typing.problem.params)}
          show={formatExact}
          onChoose={choose}
        />
      )}
      {specialValues?.map((special) => (
        <OptionButton
          key={special.value}
          label={special.label}
          checked={special.value === value}
          value={special.value}
          onChoose={choose}
        />
      ))}
    </Stack>
  );
};

export default NumberAnswer;
