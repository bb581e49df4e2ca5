import { changeSettings, updateItem } from '../../../../domain/forms/editing/items';
import { slugOf } from '../../../../domain/forms/keys';
import { outlineOf } from '../../../../domain/forms/outline';
import { propertyNameFor } from '../../../../domain/registers/sheets';
import Choice from '../../../components/Choice';
import { nameOfEntry } from '../../../components/conditions/wording';
import SelectField from '../../../components/SelectField';
import SeveralField from '../../builder/SeveralField';
import { useEditor, useForm } from '../../builder/state/editorHooks';
import { propertyTitle, words } from '../wording';

const optionOf = (field) => ({ value: field.key, label: nameOfEntry(field) });

/** The questions whose one answer can be saved as text, and any that is set to be all the same. */
export const savableOptions = (form) =>
  outlineOf(form)
    .fields.filter(
      ({ key, field, repeat }) =>
        key && (field.saveTo || (!repeat && !['note', 'photo'].includes(field.type))),
    )
    .map(({ field }) => optionOf(field));

/** Which answers a record saves to its entry, and in which properties. */
const SavedAnswers = ({ register: { properties }, isUpdate }) => {
  const editor = useEditor();
  const form = useForm();
  const saved = form.fields.filter(({ saveTo }) => saveTo);
  const likeliestFor = (key) =>
    properties.find((name) => slugOf(name) === slugOf(key)) ?? propertyNameFor(key);
  const setSaveTo = (key, saveTo) =>
    editor.edit((draft) =>
      updateItem(draft, editor.getState().named.names.itemWithKey(key).id, { saveTo }),
    );
  const toggle = (keys) => {
    const { key, saveTo } = form.fields.find(
      (field) => Boolean(field.saveTo) !== keys.includes(field.key),
    );
    setSaveTo(key, saveTo ? undefined : likeliestFor(key));
  };
  const propertyOption = (value) => ({
    value,
    label: properties.includes(value)
      ? propertyTitle(value)
      : words('builder.newProperty', { name: propertyTitle(value) }),
  });

  return (
    <>
      <SeveralField
        label={words('builder.saved')}
        options={savableOptions(form)}
        value={saved.map(({ key }) => key)}
        onChange={toggle}
      />
      {saved.map((field) => (
        <SelectField
          key={field.key}
          label={words('builder.saveAs', { name: nameOfEntry(field) })}
          options={[...new Set([...properties, likeliestFor(field.key), field.saveTo])].map(
            propertyOption,
          )}
          value={field.saveTo}
          onChange={(saveTo) => setSaveTo(field.key, saveTo)}
        />
      ))}
      {isUpdate && saved.length > 0 && (
        <Choice
          label={words('builder.skipBlank')}
          checked={form.entry.skipBlank}
          onChange={(skipBlank) =>
            editor.edit((draft) =>
              changeSettings(draft, { entry: { ...editor.formNow().entry, skipBlank } }),
            )
          }
        />
      )}
    </>
  );
};

export default SavedAnswers;
