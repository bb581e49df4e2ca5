import { createContext, useContext, useSyncExternalStore } from 'react';

export const OtherOutboxesContext = createContext(null);

/** How many unsent things each other owner has on the device, or nothing until that is known. */
const useOthersUnsent = () => {
  const { subscribe, counts } = useContext(OtherOutboxesContext);
  return useSyncExternalStore(subscribe, counts);
};

export default useOthersUnsent;
