import { useDeferredValue, useMemo, useState } from 'react';
import { foldForSearch } from '../../domain/typed/foldForSearch';

const matchesIn = (items, folded, wanted, startsFirst) => {
  const starting = [];
  const others = [];
  folded.forEach((text, index) => {
    const at = text.indexOf(wanted);
    if (at >= 0) (at === 0 && startsFirst ? starting : others).push(items[index]);
  });
  return starting.concat(others);
};

/**
 * Narrows `items` to those whose text holds the query, ignoring case and accents. A `picker` gets
 * ready before the first key, and puts first the items that start with the query.
 */
const useSearch = (items, textOf, { picker = false } = {}) => {
  const [query, setQuery] = useState('');
  const wanted = foldForSearch(query.trim());
  const searching = wanted !== '';
  const needsFolding = useDeferredValue(picker, false) || searching;
  const folded = useMemo(
    () => (needsFolding ? items?.map((item) => foldForSearch(textOf(item))) : undefined),
    [needsFolding, items, textOf],
  );
  const found = useMemo(
    () => (folded && wanted ? matchesIn(items, folded, wanted, picker) : items),
    [folded, items, wanted, picker],
  );
  return { query, setQuery, found, searching };
};

export default useSearch;
