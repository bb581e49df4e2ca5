import { useEffect, useState } from 'react';
import { checkStorage, installsSeparately } from '../../device/storageRisk';

// About ten records with five photos each.
const LOW_BYTES = 50_000_000;

/**
 * What puts work on this device at risk, if anything, while it holds `count` unsent things:
 * `lowSpace`, `notKept`, or on an iPhone's browser `installFirst` and later `sendFirst`.
 */
const useStorageWarning = (count) => {
  const [{ freeBytes, isKept }, setRisk] = useState({});
  useEffect(() => {
    checkStorage().then(setRisk, () => setRisk({}));
  }, [count]);

  if (freeBytes < LOW_BYTES) return 'lowSpace';
  if (installsSeparately) return count > 0 ? 'sendFirst' : 'installFirst';
  return isKept === false && count > 0 ? 'notKept' : null;
};

export default useStorageWarning;
