import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import { pickerOption } from '../../../components/conditions/wording';
import NumberRow from './NumberRow';
import { MissingPicker, TermsPicker, words } from './recipeParts';

const SumInputs = ({ recipe, scope, update }) => {
  const { terms } = recipe;
  return (
    <>
      <TermsPicker {...{ recipe, scope, update }} types={['number', 'yesno']} />
      {terms.map(({ field, weight }, index) => {
        const node = scope.questions.find(({ key }) => key === field);
        const name = node && pickerOption(node).label;
        return (
          name && (
            <NumberRow
              key={field}
              name={name}
              sign='×'
              label={words('sum.weight', { name })}
              placeholder='1'
              value={weight}
              onChange={(typed) =>
                update({ terms: replacedAt(terms, index, { field, weight: typed }) }, field)
              }
            />
          )
        );
      })}
      <MissingPicker {...{ recipe, update }} skip='zero' />
    </>
  );
};

export default SumInputs;
