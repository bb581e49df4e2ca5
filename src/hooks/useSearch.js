import { useMemo, useState } from 'react';
import { foldForSearch } from '../../domain/typed/foldForSearch';

/** Narrows `items` to those whose text holds the query, ignoring case and accents. */
const useSearch = (items, textOf) => {
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query.trim());
  const searching = wanted !== '';
  const folded = useMemo(
    () => (searching ? items?.map((item) => foldForSearch(textOf(item))) : undefined),
    [searching, items, textOf],
  );
  const found = useMemo(
    () => (folded ? items.filter((_, index) => folded[index].includes(wanted)) : items),
    [folded, items, wanted],
  );
  return { query, setQuery, found, searching };
};

export default useSearch;
