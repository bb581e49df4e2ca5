import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { saveDraft } from '../../../api/forms';
import { toastError } from '../../../components/toast';
import { onWindowClose } from '../../../device/desk';
import useWrite from '../../../redux/useWrite';
import { problemText } from '../wording';
import { createAutosave } from './createAutosave';
import { createEditor } from './createEditor';
import useLeaveGuard from './useLeaveGuard';

const onRefusal = (problem) => toastError({ message: problemText(problem) });

/** `{ editor, autosave }` for the form as it is when the component mounts. */
const useEditingSession = (form) => {
  const write = useWrite(saveDraft);
  const [session] = useState(() => {
    const { id, revision } = form;
    const editor = createEditor(form, { onRefusal });
    // The queue moves the revision on past our own saves, but never past anybody else's.
    const autosave = createAutosave(editor, (content, options) =>
      write({ id, revision, ...content }, options),
    );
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
