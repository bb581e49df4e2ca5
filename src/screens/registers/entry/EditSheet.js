import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '../../../../domain/limits';
import { LABEL, newEntry, valueOf } from '../../../../domain/registers/register';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import { t } from '../../../i18n';
import { newId } from '../../../services/newId';
import { confirmNewEntry } from '../confirmNewEntry';
import { propertyTitle, words } from '../wording';
import useEntryEdit from './useEntryEdit';

/** Edits an entry's label and properties or, with no `entry`, adds one. */
const EditSheet = ({ register, entries, entry: present, onClose }) => {
  // The entry as it was when the sheet opened, so that a change made meanwhile is flagged.
  const [entry] = useState(() => present ?? newEntry(newId()));
  const edit = useEntryEdit(register, entry);
  const names = [LABEL, ...register.properties];
  const { values, changed, typed } = useInputs(
    Object.fromEntries(names.map((name) => [name, valueOf(entry, name)])),
  );
  const attempt = useAttempt(async () => {
    checkInputs({ [LABEL]: !values[LABEL].trim() && t('common.nameNeeded') });
    const typedIn = names.map((name) => [name, values[name].trim()]);
    const changes = Object.fromEntries(
      typedIn.filter(([name, value]) => value !== valueOf(entry, name)),
    );
    if (present && changed) await edit.set(changes);
    if (!present) {
      if (!(await confirmNewEntry({ register, entries }, entry.id, changes))) return;
      await edit.add(changes);
    }
    onClose();
  }, values);
  return (
    <FormSheet
      title={words(present ? 'actions.edit' : 'actions.add')}
      {...{ attempt, changed, onClose }}
    >
      {names.map((name) => (
        <TextField
          key={name}
          label={propertyTitle(name)}
          maxLength={MAX_TEXT_LENGTH}
          {...typed(name, attempt)}
        />
      ))}
    </FormSheet>
  );
};

export default EditSheet;
