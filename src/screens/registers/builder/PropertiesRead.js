import { dependantsOf } from '../../../../domain/forms/editing/items';
import { removeItem } from '../../../../domain/forms/editing/structure';
import { addLookup, lookupIn, pickerIn } from '../../../../domain/registers/editing';
import { typeOfProperty } from '../../../../domain/registers/register';
import Choice from '../../../components/Choice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useEntries from '../../../redux/useEntries';
import { deleteAfterAsking, removeWith } from '../../builder/state/commands';
import { useEditor, useEditorState } from '../../builder/state/editorHooks';
import { propertyTitle, words } from '../wording';

/** Which properties of the chosen entry the form shows. Each is then a calculation like any other. */
const PropertiesRead = ({ register }) => {
  const editor = useEditor();
  const draft = useEditorState((state) => state.draft);
  const entries = useEntries(register).data ?? [];
  const picker = pickerIn(draft, register, 'select');
  if (!picker || register.properties.length === 0) return null;

  const add = (column) => {
    const name = propertyTitle(column);
    const lookup = {
      column,
      title: words('builder.noteTitle', { name }),
      label: words('builder.lookupLabel', { name }),
      resultType: typeOfProperty(entries, column),
      personal: register.personal.includes(column) || undefined,
    };
    editor.edit((present) => addLookup(present, register, lookup, editor.publishedKeys));
  };
  const remove = (lookup) => {
    const dependants = dependantsOf(draft, [lookup.id]);
    const note = dependants.find(({ type, key }) => type === 'note' && key.endsWith('_note'));
    const withNote = (present, id) => removeItem(note ? removeItem(present, note.id) : present, id);
    deleteAfterAsking(
      editor,
      lookup.label,
      dependants.filter((item) => item !== note),
      () => removeWith(editor, lookup.id, withNote),
    );
  };

  return (
    <Stack gap='xs'>
      <Text variant='strong'>{words('builder.read')}</Text>
      <Text variant='small' color='muted'>
        {words('builder.readHelp')}
      </Text>
      {register.properties.map((column) => {
        const lookup = lookupIn(draft, picker, column);
        return (
          <Choice
            key={column}
            label={propertyTitle(column)}
            checked={Boolean(lookup)}
            onChange={() => (lookup ? remove(lookup) : add(column))}
          />
        );
      })}
    </Stack>
  );
};

export default PropertiesRead;
