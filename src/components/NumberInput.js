import { useState } from 'react';
import useTypedValue from '../hooks/useTypedValue';
import { answerProblemText } from '../i18n/answerProblemText';
import { numberToEdit } from '../i18n/numberToEdit';
import { readTypedNumber } from '../i18n/readTypedNumber';
import TextField from './TextField';

/**
 * A number as people type it. Text that is not one reaches `onChange` as it stands, so that it
 * is reported as a problem and never taken for "no setting".
 */
const NumberInput = ({ value, onChange, ...field }) => {
  const [focused, setFocused] = useState(false);
  const typing = useTypedValue({
    value,
    onChange: (next) => onChange(next ?? undefined),
    read: readTypedNumber,
    show: numberToEdit,
    keepsTyping: true,
  });
  return (
    <TextField
      {...field}
      // Number pads have no minus key on many phones, and codes such as -99 are common.
      keyboardType='numbers-and-punctuation'
      autoCorrect={false}
      maxLength={40}
      value={typing.text}
      error={typing.problem && !focused ? answerProblemText(typing.problem) : ''}
      onChangeText={typing.onChangeText}
      onFocus={() => setFocused(true)}
      onBlur={() => {
        setFocused(false);
        typing.settle();
      }}
    />
  );
};

export default NumberInput;
