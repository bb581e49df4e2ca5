import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { findLookAlikes } from '../../../../domain/registers/lookAlikes';
import { isActive } from '../../../../domain/registers/register';
import { eraseEntry, mergeEntry } from '../../../api/registers';
import Choice from '../../../components/Choice';
import ChoiceSheet from '../../../components/ChoiceSheet';
import { confirm } from '../../../components/confirm';
import FormSheet from '../../../components/FormSheet';
import IconButton from '../../../components/IconButton';
import MenuButton from '../../../components/MenuButton';
import Notice from '../../../components/Notice';
import TextField from '../../../components/TextField';
import { toast, toastError } from '../../../components/toast';
import { afterModalCloses } from '../../../device/modals';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import useWrite from '../../../redux/useWrite';
import { entryFacts, entryName, words } from '../wording';
import EditSheet from './EditSheet';
import useEntryEdit from './useEntryEdit';

/** Picks the entry that this one repeats. Those that look like it come first. */
const MergeSheet = ({ register, entries, entry, onClose }) => {
  const merge = useWrite(mergeEntry);
  const options = useMemo(() => {
    const others = entries.filter((other) => isActive(other) && other.id !== entry.id);
    return [...new Set([...findLookAlikes(others, entry), ...others])].map((other) => ({
      value: other,
      label: entryName(other),
      hint: entryFacts(register, other),
    }));
  }, [register, entries, entry]);
  const mergeInto = async (kept) => {
    const names = { name: entryName(entry), kept: entryName(kept) };
    const question = {
      title: words('merge.question', names),
      message: words('merge.message', names),
      action: words('merge.action'),
    };
    if (!(await confirm(question))) return;
    await merge({ registerId: register.id, entryId: entry.id, into: kept.id });
    toast(words('merge.done', names));
  };
  return (
    <ChoiceSheet
      title={words('merge.title')}
      {...{ options, onClose }}
      onChange={(kept) => afterModalCloses(() => mergeInto(kept).catch(toastError))}
    />
  );
};

const EraseSheet = ({ register, entry, onClose }) => {
  const navigation = useNavigation();
  const erase = useWrite(eraseEntry);
  const { values, changed, typed, picked } = useInputs({ reason: '', withRecords: true });
  const attempt = useAttempt(async () => {
    checkInputs({ reason: !values.reason.trim() && words('erase.reasonNeeded') });
    await erase({ registerId: register.id, entryId: entry.id, ...values });
    onClose();
    toast(words('erase.done'));
    navigation.popTo('Entries', { projectId: register.projectId, registerId: register.id });
  }, values);
  return (
    <FormSheet
      title={words('erase.title', { name: entryName(entry) })}
      action={words('erase.action')}
      {...{ attempt, changed, onClose }}
    >
      <Notice tone='warning' text={words('erase.warning')} />
      <Choice
        label={words('erase.withRecords')}
        hint={words('erase.withRecordsHint')}
        checked={values.withRecords}
        onChange={picked('withRecords').onChange}
      />
      <TextField
        label={words('erase.reason')}
        hint={words('erase.reasonHint')}
        {...typed('reason', attempt)}
      />
    </FormSheet>
  );
};

const SHEETS = { edit: EditSheet, merge: MergeSheet, erase: EraseSheet };

/** What the office can do with an entry. */
const EntryActions = ({ register, entries, entry }) => {
  const { allows } = useProject();
  const edit = useEntryEdit(register, entry);
  const [sheet, setSheet] = useState();
  const OpenSheet = SHEETS[sheet];
  const opening = (name, icon) => ({
    icon,
    label: words(`actions.${name}`),
    onPress: () => setSheet(name),
  });
  const items = [
    opening('merge', 'merge'),
    {
      icon: isActive(entry) ? 'archive' : 'unarchive',
      label: words(isActive(entry) ? 'actions.archive' : 'actions.restore'),
      onPress: () => edit.setArchived(isActive(entry)).catch(toastError),
    },
    allows('eraseSubmissions') && { ...opening('erase', 'delete-forever'), danger: true },
  ];
  return (
    <>
      <IconButton {...opening('edit', 'edit')} />
      <MenuButton name={entryName(entry)} items={items} />
      {OpenSheet && <OpenSheet {...{ register, entries, entry }} onClose={() => setSheet()} />}
    </>
  );
};

export default EntryActions;
