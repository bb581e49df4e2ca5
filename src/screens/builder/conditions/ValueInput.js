import { useMemo } from 'react';
import { hasOptions } from '../../../../domain/forms/fieldTypes';
import DateInput from '../../../components/DateInput';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import { t } from '../../../i18n';
import NumberInput from '../editor/NumberInput';
import { optionName } from '../wording';

/** A possible answer to `item`. `onChange` gets `{ value }` or `{ option }`, and true for typing. */
const ValueInput = ({ comparison: { value, option }, item, onChange, style }) => {
  const options = useMemo(
    () => item.options.map((row) => ({ value: row.id, label: optionName(row) })),
    [item.options],
  );
  const shared = { label: t('builder.conditions.value'), hideLabel: true, style };
  const onTyped = (typed) => onChange({ value: typed ?? undefined }, true);
  const typedValue = typeof value === 'boolean' ? undefined : value;

  if (hasOptions(item)) {
    return (
      <SelectField
        {...shared}
        options={options}
        value={option}
        onChange={(id) => onChange({ option: id })}
      />
    );
  }
  if (item.type === 'yesno') {
    const answers = [
      { value: true, label: t('common.yes') },
      { value: false, label: t('common.no') },
    ];
    return (
      <SelectField
        {...shared}
        options={answers}
        value={value}
        onChange={(answer) => onChange({ value: answer })}
      />
    );
  }
  if (item.type === 'date') {
    return (
      <DateInput
        {...shared}
        value={typedValue && String(typedValue)}
        keepsTyping
        onChange={onTyped}
      />
    );
  }
  if (item.type === 'number') {
    return (
      <NumberInput {...shared} placeholder={shared.label} value={typedValue} onChange={onTyped} />
    );
  }
  return (
    <TextField
      {...shared}
      placeholder={shared.label}
      value={String(typedValue ?? '')}
      onChangeText={onTyped}
    />
  );
};

export default ValueInput;
