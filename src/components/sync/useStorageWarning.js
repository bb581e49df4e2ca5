import { useEffect, useState } from 'react';
import { checkStorage } from '../../device/storageRisk';

// About ten records with five photos each.
const LOW_BYTES = 50_000_000;

/** `lowSpace`, or `notKept` while `count` unsent things are at risk. It looks again as they change. */
const useStorageWarning = (count) => {
  const [warning, setWarning] = useState(null);
  useEffect(() => {
    checkStorage().then(
      ({ freeBytes, isKept }) => {
        if (freeBytes < LOW_BYTES) setWarning('lowSpace');
        else setWarning(isKept ? null : 'notKept');
      },
      () => setWarning(null),
    );
  }, [count]);
  return warning === 'notKept' && count === 0 ? null : warning;
};

export default useStorageWarning;
