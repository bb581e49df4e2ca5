import { ARITHMETIC_OPS } from '../../../../domain/forms/editing/recipes';
import Inline from '../../../components/Inline';
import NumberInput from '../../../components/NumberInput';
import SelectField from '../../../components/SelectField';
import { wordedOptions } from '../wording';
import { questionOptions, RoundingPicker, sideBySide, words } from './recipeParts';

// No key has a space.
const A_NUMBER = 'a number';

const Side = ({ name, recipe: { [name]: side }, scope, update }) => (
  <Inline wrap style={sideBySide.row}>
    <SelectField
      label={words(`arithmetic.${name}`)}
      options={[
        ...questionOptions(scope, ['number', 'yesno']),
        { value: A_NUMBER, label: words('arithmetic.aNumber') },
      ]}
      value={side.field ?? A_NUMBER}
      onChange={(field) => update({ [name]: field === A_NUMBER ? {} : { field } })}
      style={sideBySide.wide}
    />
    {!('field' in side) && (
      <NumberInput
        label={words('arithmetic.number')}
        value={side.number}
        onChange={(number) => update({ [name]: { number } }, name)}
        style={sideBySide.narrow}
      />
    )}
  </Inline>
);

const ArithmeticInputs = (props) => {
  const { recipe, update } = props;
  return (
    <>
      <Side name='left' {...props} />
      <SelectField
        label={words('arithmetic.op')}
        options={wordedOptions('recipes.arithmetic.ops', ARITHMETIC_OPS)}
        value={recipe.op}
        onChange={(op) => update({ op })}
      />
      <Side name='right' {...props} />
      <RoundingPicker {...props} />
    </>
  );
};

export default ArithmeticInputs;
