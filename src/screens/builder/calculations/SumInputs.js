import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import SeveralField from '../SeveralField';
import NumberRow from './NumberRow';
import { MissingPicker, questionsInOrder, words } from './recipeParts';

const SumInputs = ({ recipe, scope, update }) => {
  const { terms } = recipe;
  const options = questionsInOrder(scope, ['number', 'yesno']);
  const choose = (keys) =>
    update({ terms: keys.map((field) => terms.find((term) => term.field === field) ?? { field }) });
  return (
    <>
      <SeveralField
        label={words('sum.terms')}
        options={options}
        value={terms.map(({ field }) => field)}
        onChange={choose}
      />
      {terms.map(({ field, weight }, index) => {
        const name = options.find(({ value }) => value === field)?.label;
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
