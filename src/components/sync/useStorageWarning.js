import { useEffect, useState } from 'react';
import { checkStorage } from '../../device/storageRisk';

// About ten records with five photos each.
const LOW_BYTES = 50_000_000;

/** `lowSpace` or `notKept` while unsent work is at risk. It looks again when `count` changes. */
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
  return warning;
};

export default useStorageWarning;
