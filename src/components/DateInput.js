import { useState } from 'react';
import { isCalendarDate } from '../../domain/typed/isCalendarDate';
import { readDate } from '../../domain/typed/readDate';
import useTypedValue from '../hooks/useTypedValue';
import { t } from '../i18n';
import { answerProblemText } from '../i18n/answerProblemText';
import { formatDate } from '../i18n/format';
import CalendarButton from './CalendarButton';
import Readings from './Readings';
import Stack from './Stack';
import TextField from './TextField';

const show = (value) => (isCalendarDate(value) ? formatDate(value) : value);

/**
 * A date that is typed in any usual way, or picked. `onChange` gets "YYYY-MM-DD", or null while the
 * box is blank or unreadable; with `keepsTyping` it gets unreadable text as it stands. `min` and
 * `max` bound the picker. Other props go to the TextField.
 */
const DateInput = ({ value, onChange, onLeave, min, max, keepsTyping, error, style, ...field }) => {
  const [focused, setFocused] = useState(false);
  const read = (text) => readDate(text, { min, max });
  const typing = useTypedValue({ value, onChange, read, show, keepsTyping });
  const isAmbiguous = typing.problem?.code === 'ambiguousDate';
  const problem = isAmbiguous || !focused ? typing.problem : undefined;
  const choose = (date) => {
    typing.replace(date);
    onLeave?.();
  };

  return (
    <Stack gap='sm' style={style}>
      <TextField
        placeholder={t('fill.date.placeholder')}
        autoCapitalize='none'
        autoCorrect={false}
        maxLength={40}
        {...field}
        value={typing.text}
        error={problem ? answerProblemText(problem) : error}
        onChangeText={typing.onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          typing.settle();
          onLeave?.();
        }}
        trailing={
          <CalendarButton
            {...{ min, max }}
            label={field.label}
            value={isCalendarDate(value) ? value : undefined}
            onPick={choose}
          />
        }
      />
      {isAmbiguous && (
        <Readings values={Object.values(problem.params)} show={formatDate} onChoose={choose} />
      )}
    </Stack>
  );
};

export default DateInput;
