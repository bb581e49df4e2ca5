import { useCallback, useMemo, useState } from 'react';
import { isQuestion } from '../../../../domain/forms/editing/items';
import useSearch from '../../../hooks/useSearch';
import { useEditorState } from '../state/editorHooks';
import { numberQuestions } from '../wording';

const textOf = ({ label, key }) => `${label} ${key}`;

const sizesOfSections = (items) => {
  const sizes = new Map();
  items.forEach(({ section }) => sizes.set(section, (sizes.get(section) ?? 0) + 1));
  return sizes;
};

/** The rows that the outline shows, after searching and collapsing. */
const useOutlineRows = () => {
  const items = useEditorState((state) => state.layout);
  const selectedId = useEditorState((state) => state.selectedId);
  const search = useSearch(items, textOf);
  const [collapsed, setCollapsed] = useState(() => new Set());

  const toggle = useCallback(
    (id) =>
      setCollapsed((before) => {
        const after = new Set(before);
        if (!after.delete(id)) after.add(id);
        return after;
      }),
    [],
  );

  // A newly selected question opens its section.
  const [revealedId, setRevealedId] = useState(selectedId);
  if (revealedId !== selectedId) {
    setRevealedId(selectedId);
    const section = items.find(({ id }) => id === selectedId)?.section;
    if (collapsed.has(section)) toggle(section);
  }

  const rows = useMemo(() => {
    const numbers = numberQuestions(items);
    const sizes = sizesOfSections(items);
    return search.found
      .filter(({ section }) => search.searching || !collapsed.has(section))
      .map((item) =>
        isQuestion(item)
          ? { id: item.id, number: numbers.get(item.id) }
          : { id: item.id, size: sizes.get(item.id) ?? 0, isCollapsed: collapsed.has(item.id) },
      );
  }, [items, search.found, search.searching, collapsed]);

  const sectionIds = items.filter((item) => !isQuestion(item)).map(({ id }) => id);
  const areAllCollapsed = sectionIds.every((id) => collapsed.has(id));
  const toggleAll = () => setCollapsed(new Set(areAllCollapsed ? [] : sectionIds));

  return {
    rows,
    selectedId,
    search,
    toggle,
    all: sectionIds.length > 0 && { areCollapsed: areAllCollapsed, toggle: toggleAll },
  };
};

export default useOutlineRows;
