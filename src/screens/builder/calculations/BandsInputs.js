import { replacedAt } from '../../../../domain/forms/editing/replacedAt';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import NumberInput from '../../../components/NumberInput';
import SelectField from '../../../components/SelectField';
import TextField from '../../../components/TextField';
import RemovableRow from '../RemovableRow';
import { wordedOptions } from '../wording';
import { questionOptions, sideBySide, words } from './recipeParts';

const Band = ({ band, number, onChange }) => (
  <RemovableRow label={words('bands.remove', { number })} onRemove={() => onChange(undefined)}>
    <Inline wrap style={sideBySide.row}>
      <SelectField
        label={words('bands.op', { number })}
        options={wordedOptions('recipes.bands.ops', ['lte', 'lt'])}
        value={band.op}
        onChange={(op) => onChange({ ...band, op })}
        style={sideBySide.narrow}
      />
      <NumberInput
        label={words('bands.limit', { number })}
        value={band.limit}
        onChange={(limit) => onChange({ ...band, limit }, `limit ${number}`)}
        style={sideBySide.narrow}
      />
      <TextField
        label={words('bands.result', { number })}
        value={band.result}
        onChangeText={(result) => onChange({ ...band, result }, `result ${number}`)}
        style={sideBySide.wide}
      />
    </Inline>
  </RemovableRow>
);

const BandsInputs = ({ recipe: { field, bands, otherwise }, scope, update }) => (
  <>
    <SelectField
      label={words('bands.field')}
      options={questionOptions(scope, ['number'])}
      value={field}
      onChange={(key) => update({ field: key })}
    />
    {bands.map((band, index) => (
      // eslint-disable-next-line react/no-array-index-key -- a band has no id, and its inputs follow its values
      <Band key={index} band={band} number={index + 1} onChange={changeAt(bands, index, update)} />
    ))}
    <Button
      kind='plain'
      compact
      icon='add'
      title={words('bands.add')}
      onPress={() => update({ bands: [...bands, { op: bands.at(-1)?.op ?? 'lte', result: '' }] })}
    />
    <TextField
      label={words('bands.otherwise')}
      value={otherwise}
      onChangeText={(text) => update({ otherwise: text }, 'otherwise')}
    />
  </>
);

const changeAt = (bands, index, update) => (band, input) =>
  update({ bands: replacedAt(bands, index, band) }, input);

export default BandsInputs;
