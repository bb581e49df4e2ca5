import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { CONTENT_PROPERTIES } from '../../../../domain/forms/format';
import { saveDraft } from '../../../api/forms';
import { toastError } from '../../../components/toast';
import { onWindowClose } from '../../../device/desk';
import { formProblemText } from '../../../i18n/formProblemText';
import useAccount from '../../../redux/useAccount';
import useWrite from '../../../redux/useWrite';
import { createAutosave } from './createAutosave';
import { createEditor } from './createEditor';
import { createJournal } from './journal';
import useLeaveGuard from './useLeaveGuard';

// The server keeps what a save leaves out, such as the last list after it is deleted.
const NO_CONTENT = Object.fromEntries(CONTENT_PROPERTIES.map((name) => [name, null]));

const onRefusal = (problem) => toastError({ message: formProblemText(problem) });

/** `{ editor, autosave }` for the form, and its journal's entry, as they are when the component mounts. */
const useEditingSession = (form, journalEntry) => {
  const { store } = useAccount();
  const write = useWrite(saveDraft);
  const [session] = useState(() => {
    const { id, revision } = form;
    const journal = createJournal(store, form, journalEntry);
    const editor = createEditor(journal.form, { onRefusal });
    // The queue moves the revision on past our own saves, but never past anybody else's.
    const save = (content, options) => write({ id, revision, ...NO_CONTENT, ...content }, options);
    const autosave = createAutosave(editor, { saved: form, write: save, journal });
    return { editor, autosave };
  });

  useEffect(() => {
    const { editor, autosave } = session;
    const stopSaving = autosave.start();
    // Timers stop in the background, and the system may then close the app.
    const appState = AppState.addEventListener('change', autosave.flush);
    const stopGuarding = onWindowClose(() => {
      autosave.flush();
      return autosave.getStatus().stage !== 'saved';
    });
    return () => {
      stopGuarding();
      appState.remove();
      stopSaving();
      editor.stop();
    };
  }, [session]);

  useLeaveGuard(session.autosave);
  return session;
};

export default useEditingSession;
