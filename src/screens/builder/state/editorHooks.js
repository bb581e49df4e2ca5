import { createContext, useContext, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { itemOf } from '../../../../domain/forms/editing/items';
import { scopeIn } from '../../../../domain/forms/editing/scope';
import { focusAtEnd } from '../../../device/desk';
import { formProblemText } from '../../../i18n/formProblemText';

export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);

/** One value of the editor's state. `select` must not build a new object. */
export const useEditorState = (select) => {
  const editor = useEditor();
  return useSyncExternalStore(editor.subscribe, () => select(editor.getState()));
};

/** One setting of an item, as the format spells it. An input redraws only when its own changes. */
export const useSetting = (id, name) =>
  useEditorState(({ draft, named }) => named.names.spell(itemOf(draft, id)?.[name]));

/** The form whose keys `useSetting` spells. */
export const useForm = () => useEditorState(({ named }) => named.form);

/** An item's key in that form. */
export const useKey = (id) => useEditorState(({ named }) => named.names.keyOf(id));

/** An item's place in that form, as `scopeIn` takes it. */
export const usePlace = (id) => {
  const [key, kind] = [useKey(id), useSetting(id, 'kind')];
  return useMemo(() => (kind === 'section' ? { section: key } : { owner: key }), [key, kind]);
};

/** What an item's settings can read. */
export const useScope = (id) => {
  const [form, place] = [useForm(), usePlace(id)];
  return useMemo(() => scopeIn(form, place), [form, place]);
};

/** What is wrong with one part of an item, in words; '' when nothing is. A formula's box tells its own. */
export const useProblemText = (id, part, ignoredCode) =>
  useEditorState(({ review }) => {
    const problems = review.problemsById
      .get(id)
      ?.filter(
        ({ code, params, ...problem }) =>
          problem.part === part && code !== ignoredCode && params?.at === undefined,
      );
    return [...new Set(problems?.map(formProblemText))].join('\n');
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
