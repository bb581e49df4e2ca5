import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import Button from '../../../components/Button';
import SelectField from '../../../components/SelectField';
import RemovableRow from '../RemovableRow';
import { AnswerOrText, words } from './recipeParts';

const SEPARATORS = { space: ' ', comma: ', ', dash: '-', slash: '/', nothing: '' };

const JoinInputs = ({ recipe: { parts, separator }, scope, update }) => (
  <>
    {parts.map((part, index) => {
      const number = index + 1;
      const onChange = (next, input) => update({ parts: replacedAt(parts, index, next) }, input);
      return (
        <RemovableRow
          key={number}
          label={words('join.remove', { number })}
          onRemove={() => onChange(undefined)}
        >
          <AnswerOrText
            label={words('join.part', { number })}
            value={part}
            scope={scope}
            onChange={onChange}
          />
        </RemovableRow>
      );
    })}
    <Button
      kind='plain'
      compact
      icon='add'
      title={words('join.add')}
      onPress={() => update({ parts: [...parts, { field: '' }] })}
    />
    <SelectField
      label={words('join.separator')}
      options={Object.entries(SEPARATORS).map(([name, value]) => ({
        value,
        label: words(`join.separators.${name}`),
      }))}
      value={separator}
      onChange={(chosen) => update({ separator: chosen })}
    />
  </>
);

export default JoinInputs;
