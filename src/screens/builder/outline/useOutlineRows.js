import { useCallback, useMemo, useState } from 'react';
import { isQuestion } from '../../../../domain/forms/editing/items';
import useSearch from '../../../hooks/useSearch';
import { useEditorState } from '../state/editorHooks';
import { nameOf, numberQuestions } from '../wording';

const textOf = (item) => `${nameOf(item)} ${item.key}`;

/** By id, the ids of the sections around each item. */
const sectionsAround = (items) => {
  const around = new Map();
  items.forEach(({ id, section }) =>
    around.set(id, section ? [...around.get(section), section] : []),
  );
  return around;
};

const sizesOfSections = (items, around) => {
  const sizes = new Map();
  items
    .filter(isQuestion)
    .flatMap(({ id }) => around.get(id))
    .forEach((id) => sizes.set(id, (sizes.get(id) ?? 0) + 1));
  return sizes;
};

/** The rows that the outline shows, after searching and collapsing. */
const useOutlineRows = () => {
  const items = useEditorState((state) => state.layout);
  const selectedId = useEditorState((state) => state.selectedId);
  const search = useSearch(items, textOf);
  const around = useMemo(() => sectionsAround(items), [items]);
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

  // A newly selected question opens the sections around it.
  const [revealedId, setRevealedId] = useState(selectedId);
  if (revealedId !== selectedId) {
    setRevealedId(selectedId);
    around
      .get(selectedId)
      ?.filter((id) => collapsed.has(id))
      .forEach(toggle);
  }

  const rows = useMemo(() => {
    const numbers = numberQuestions(items);
    const sizes = sizesOfSections(items, around);
    return search.found
      .filter(
        ({ id }) => search.searching || !around.get(id).some((section) => collapsed.has(section)),
      )
      .map(({ id, kind }) => ({
        id,
        depth: around.get(id).length,
        ...(isQuestion({ kind })
          ? { number: numbers.get(id) }
          : { size: sizes.get(id) ?? 0, isCollapsed: collapsed.has(id) }),
      }));
  }, [items, around, search.found, search.searching, collapsed]);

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
