import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

/**
 * Follows a permission through `accessTo`, checking again whenever the user returns to the app, as
 * from its settings. `request` may prompt them, and so does `askAtOnce` if they were never asked.
 */
const useAccess = (accessTo, { askAtOnce } = {}) => {
  const [access, setAccess] = useState();
  const check = useCallback(
    (options) =>
      accessTo(options).then((found) => {
        setAccess(found);
        return found;
      }),
    [accessTo],
  );

  useEffect(() => {
    check().then((found) => askAtOnce && found === 'undecided' && check({ ask: true }));
    const listener = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => listener.remove();
  }, [check, askAtOnce]);

  return { access, setAccess, request: () => check({ ask: true }) };
};

export default useAccess;
