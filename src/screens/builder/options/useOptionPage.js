import { useMemo, useState } from 'react';
import { foldForSearch } from '../../../../domain/typed/foldForSearch';
import { useEditorState } from '../state/editorHooks';

export const PAGE_SIZE = 12;

const idsMatching = (options, query) => {
  const wanted = foldForSearch(query);
  if (wanted === '') return null;
  const matches = ({ label, value }) => foldForSearch(`${label} ${value}`).includes(wanted);
  return new Set(options.filter(matches).map(({ id }) => id));
};

/** One page of a question's options, so that thousands cost no more to draw than a dozen. */
const useOptionPage = (options) => {
  // Matches are fixed when the search is typed, so that a row does not vanish while it is edited.
  const [{ query, matching }, setSearch] = useState({ query: '', matching: null });
  const [wantedStart, setStart] = useState(0);
  const found = useMemo(
    () =>
      options
        .map((row, index) => ({ row, number: index + 1 }))
        .filter(({ row }) => !matching || matching.has(row.id)),
    [options, matching],
  );

  const focusedId = useEditorState(({ focus }) => focus?.option);
  const focused = focusedId ? options.findIndex(({ id }) => id === focusedId) : -1;
  const isOnPage = (start) =>
    found.slice(start, start + PAGE_SIZE).some(({ number }) => number === focused + 1);
  if (focused >= 0 && !isOnPage(wantedStart)) {
    setSearch({ query: '', matching: null });
    setStart(Math.max(0, focused + 1 - PAGE_SIZE));
  }

  const start = Math.max(0, Math.min(wantedStart, found.length - 1));
  return {
    shown: found.slice(start, start + PAGE_SIZE),
    start,
    total: found.length,
    setStart,
    query,
    search: (text) => {
      setSearch({ query: text, matching: idsMatching(options, text) });
      setStart(0);
    },
  };
};

export default useOptionPage;
