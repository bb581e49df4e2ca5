import { useCallback, useDeferredValue, useEffect, useState } from 'react';
import useAccount from '../../redux/useAccount';
import Builder from './Builder';
import { readJournal } from './state/journal';
import '../../i18n/deskTexts';

/** Opens the form once it is there, and starts afresh whenever another copy is to replace it. */
const BuilderSessions = ({ formId, form, waiting }) => {
  const { store } = useAccount();
  const [journalEntry, setJournalEntry] = useState();
  useEffect(() => {
    readJournal(store, formId).then(setJournalEntry);
  }, [store, formId]);
  const [{ count, opened }, setSession] = useState({ count: 0 });
  const open = useCallback(
    (copy) => setSession((session) => ({ count: session.count + 1, opened: copy })),
    [],
  );
  // Each save brings new copies of the form. Drawing them gives way to typing.
  const latest = useDeferredValue(form);
  if (form && journalEntry && !opened) open(form);
  return opened ? (
    <Builder
      key={count}
      opened={opened}
      journalEntry={journalEntry}
      form={latest ?? opened}
      onReplace={open}
    />
  ) : (
    waiting
  );
};

export default BuilderSessions;
