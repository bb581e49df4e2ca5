import { useLayoutEffect, useState } from 'react';

/** One unchanging object whose functions call the latest `actions`, for a memoised child. */
const useLastingActions = (actions) => {
  const [latest] = useState({});
  useLayoutEffect(() => {
    Object.assign(latest, actions);
  });
  const [lasting] = useState(() =>
    Object.fromEntries(
      Object.keys(actions).map((name) => [name, (...given) => latest[name](...given)]),
    ),
  );
  return lasting;
};

export default useLastingActions;
