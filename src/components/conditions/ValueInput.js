import { hasOptions } from '../../../domain/forms/fieldTypes';
import { readTime } from '../../../domain/typed/readTime';
import useTypedValue from '../../hooks/useTypedValue';
import DateInput from '../DateInput';
import NumberInput from '../NumberInput';
import SelectField from '../SelectField';
import TextField from '../TextField';
import WithChoices from './WithChoices';

const TimeInput = ({ value, onChange, ...input }) => {
  const typing = useTypedValue({
    value,
    onChange,
    read: readTime,
    show: String,
    keepsTyping: true,
  });
  return (
    <TextField
      {...input}
      placeholder='14:30'
      value={typing.text}
      onChangeText={typing.onChangeText}
      onBlur={typing.settle}
    />
  );
};

/** One possible answer, of this `type`, to a field. `onChange` also gets true when that is typed. */
const ValueInput = ({ form, field, type, value, onChange, ...input }) => {
  const onTyped = (typed) => onChange(typed ?? undefined, true);
  const typed = typeof value === 'boolean' ? undefined : value;
  const placeholder = input.hideLabel ? input.label : undefined;

  if (type === 'yesno' || (hasOptions({ type }) && !field.choicesFrom)) {
    return (
      <WithChoices form={form} field={field}>
        {(options) => (
          <SelectField {...input} {...{ options, value }} onChange={(chosen) => onChange(chosen)} />
        )}
      </WithChoices>
    );
  }
  if (type === 'date')
    return <DateInput {...input} value={typed && String(typed)} keepsTyping onChange={onTyped} />;
  if (type === 'time') return <TimeInput {...input} value={typed} onChange={onTyped} />;
  if (type === 'number')
    return <NumberInput {...input} {...{ placeholder }} value={typed} onChange={onTyped} />;
  return (
    <TextField
      {...input}
      placeholder={type === 'datetime' ? '2027-03-01T14:30:00+03:00' : placeholder}
      value={String(typed ?? '')}
      onChangeText={onTyped}
    />
  );
};

export default ValueInput;
