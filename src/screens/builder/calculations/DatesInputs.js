import { DATE_UNITS } from '../../../../domain/forms/editing/recipes';
import SelectField from '../../../components/SelectField';
import { wordedOptions } from '../wording';
import { questionOptions, words } from './recipeParts';

// No key has a space.
const TODAY = 'that day';

const DatesInputs = ({ recipe, scope, update }) => (
  <>
    <SelectField
      label={words('dates.unit')}
      options={wordedOptions('recipes.dates.units', DATE_UNITS)}
      value={recipe.unit}
      onChange={(unit) => update({ unit })}
    />
    {['from', 'to'].map((name) => (
      <SelectField
        key={name}
        label={words(`dates.${name}`)}
        options={[
          ...questionOptions(scope, ['date', 'datetime']),
          { value: TODAY, label: words('dates.today') },
        ]}
        value={recipe[name].today ? TODAY : recipe[name].field}
        onChange={(field) => update({ [name]: field === TODAY ? { today: true } : { field } })}
      />
    ))}
  </>
);

export default DatesInputs;
