import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

/** The signed-in user's client, queue, drafts and reads; null when signed out. */
const useAccount = () => useContext(AccountContext);

export default useAccount;
