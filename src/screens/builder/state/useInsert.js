import { newIdIn } from '../../../../domain/forms/editing/items';
import useIsWide from '../../../hooks/useIsWide';
import { formProblemText } from '../../../i18n/formProblemText';
import { useEditor } from './editorHooks';

/**
 * Gives `insert(add, what)`, which runs `add(draft, afterId, what, publishedKeys)` after the selected
 * item or, on a phone, at the end. It selects the last new item, so that what is added next
 * follows them all. It throws past a limit.
 */
const useInsert = () => {
  const editor = useEditor();
  const wide = useIsWide();
  return (add, what) => {
    const { draft, selectedId } = editor.getState();
    const added = add(draft, wide ? selectedId : undefined, what, editor.publishedKeys);
    const problem = editor.tryEdit(() => added, { select: newIdIn(added, -1), view: 'questions' });
    if (problem) throw new Error(formProblemText(problem));
  };
};

export default useInsert;
