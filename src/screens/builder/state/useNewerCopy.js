import { useEffect, useState } from 'react';
import useAccount from '../../../redux/useAccount';

/**
 * Calls `onReplace(form)` when the editor should start again from the latest `form`: when that is
 * newer and nothing has been edited, or when the user has dropped this session's unsent saves.
 */
const useNewerCopy = ({ editor, autosave, opened, form, onReplace }) => {
  const { queue } = useAccount();
  const [isDropped, setDropped] = useState(false);

  useEffect(
    () =>
      queue.onDiscard((records) => {
        // What is dropped may be the save of another window, and not ours.
        if (!records.includes(`form:${opened.id}`) || autosave.isOnServer()) return;
        autosave.cancel();
        setDropped(true);
      }),
    [queue, opened, autosave],
  );

  useEffect(() => {
    const { canUndo, canRedo } = editor.getState();
    const isUnedited = !canUndo && !canRedo && autosave.getStatus().stage === 'saved';
    if (isDropped ? !form.unsent : form.revision > opened.revision && isUnedited) onReplace?.(form);
  }, [editor, autosave, form, opened, isDropped, onReplace]);
};

export default useNewerCopy;
