import { useEffect, useEffectEvent, useState } from 'react';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { t } from '../../i18n';

const PAUSE_MS = 350;

/** A search box's `query` and `setQuery`, for the filter `q`. The server is asked once typing pauses. */
const useSearchFilter = ({ q = '' }, setFilters) => {
  const [query, setQuery] = useState(q);
  const [followed, setFollowed] = useState(q);
  const words = query.trim().slice(0, MAX_NAME_LENGTH);
  if (q !== followed) {
    setFollowed(q);
    if (q !== words) setQuery(q);
  }
  const apply = useEffectEvent(() => words !== q && setFilters({ q: words || undefined }));
  useEffect(() => {
    const timer = setTimeout(() => apply(), words ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [words]);
  return { query, setQuery, label: t('data.search') };
};

export default useSearchFilter;
