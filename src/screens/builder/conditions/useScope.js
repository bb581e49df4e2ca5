import { useMemo } from 'react';
import { isReadable } from '../../../../domain/forms/editing/comparisons';
import { useEditorState } from '../state/editorHooks';
import { numberedName, numberQuestions } from '../wording';

/**
 * What an item's conditions can read: the questions before it, nearest first, and for a check the
 * question itself, given as `own`. `choiceFor(item)` is a question as a picker's option.
 */
const useScope = (id, own) => {
  const layout = useEditorState((state) => state.layout);
  return useMemo(() => {
    const before = layout.slice(
      0,
      layout.findIndex((item) => item.id === id),
    );
    const itemsById = new Map(layout.map((item) => [item.id, item]));
    if (own) itemsById.set(id, own);
    const numbers = numberQuestions(layout);
    return {
      itemsById,
      readable: [...before, ...(own ? [own] : [])].filter(isReadable).reverse(),
      choiceFor: (item) => ({ value: item.id, label: numberedName(item, numbers.get(item.id)) }),
    };
  }, [layout, id, own]);
};

export default useScope;
