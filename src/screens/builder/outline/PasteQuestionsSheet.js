import { newIdIn } from '../../../../domain/forms/editing/items';
import { readPastedQuestions } from '../../../../domain/forms/editing/pastedText';
import { addItems } from '../../../../domain/forms/editing/structure';
import { MAX_FIELDS } from '../../../../domain/limits';
import useIsWide from '../../../hooks/useIsWide';
import PasteSheet from '../PasteSheet';
import { useEditor } from '../state/editorHooks';

/** Adds a pasted questionnaire after the selected item or, on a phone, at the end. */
const PasteQuestionsSheet = ({ onClose }) => {
  const editor = useEditor();
  const wide = useIsWide();
  const add = (entries) => {
    // Refused before any work is spent on keys.
    if (entries.length > 2 * MAX_FIELDS)
      return { code: 'tooManyFields', params: { limit: MAX_FIELDS } };
    const { draft, selectedId } = editor.getState();
    const written = entries.map((entry) => ({ ...entry, suggested: false }));
    const added = addItems(draft, wide ? selectedId : undefined, written, editor.publishedKeys);
    return editor.tryEdit(() => added, { select: newIdIn(draft) });
  };
  return (
    <PasteSheet wording='pasteQuestions' read={readPastedQuestions} onAdd={add} onClose={onClose} />
  );
};

export default PasteQuestionsSheet;
