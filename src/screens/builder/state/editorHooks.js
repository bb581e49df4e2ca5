import { createContext, useContext, useEffect, useRef, useSyncExternalStore } from 'react';
import { itemOf } from '../../../../domain/forms/editing/items';
import { focusAtEnd } from '../../../device/desk';
import { problemText } from '../wording';

export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

/** One value of the editor's state. `select` must not build a new object. */
export const useEditorState = (select) => {
  const editor = useEditor();
  return useSyncExternalStore(editor.subscribe, () => select(editor.getState()));
};

/** One setting of an item, so that an input redraws only when its own setting changes. */
export const useSetting = (id, name) => useEditorState(({ draft }) => itemOf(draft, id)?.[name]);

/** What is wrong with one part of an item, in words; '' when nothing is. */
export const useProblemText = (id, part, ignoredCode) =>
  useEditorState(({ review }) => {
    const problems = review.problemsById
      .get(id)
      ?.filter((problem) => problem.part === part && problem.code !== ignoredCode);
    return [...new Set(problems?.map(problemText))].join('\n');
  });

/** A ref for an input that takes the cursor when the editor asks for its part, or its option. */
export const useFocusTarget = (part, option) => {
  const editor = useEditor();
  const input = useRef(null);
  const isWanted = useEditorState(({ focus }) => focus?.part === part && focus.option === option);
  useEffect(() => {
    if (!isWanted) return;
    focusAtEnd(input.current);
    editor.requestFocus(null);
  }, [editor, isWanted]);
  return input;
};
