import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import { columnOptions } from '../lists/listWording';
import { questionOptions, words } from './recipeParts';

const LookupInputs = ({ recipe, scope, update }) => {
  const { form } = scope;
  if (!form.lists) return <Notice text={words('lookup.noLists')} />;
  const picker = (name, options) => (
    <SelectField
      label={words(`lookup.${name}`)}
      options={options}
      value={recipe[name]}
      onChange={(value) => update({ [name]: value })}
    />
  );
  return (
    <>
      <SelectField
        label={words('lookup.list')}
        options={form.lists.map(({ name }) => ({ value: name, label: name }))}
        value={recipe.list}
        onChange={(list) =>
          update({ list, column: undefined, keyColumn: columnOptions(form, list)[0]?.value })
        }
      />
      {picker('column', columnOptions(form, recipe.list))}
      {picker('keyColumn', columnOptions(form, recipe.list))}
      {picker('field', questionOptions(scope))}
    </>
  );
};

export default LookupInputs;
