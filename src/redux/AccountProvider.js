import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';
import { fieldKit } from '../api/fieldKit';
import { isOffline, watchNetwork } from '../device/network';
import * as photoFiles from '../device/photoFiles';
import { storage } from '../device/storage';
import { joinTabs } from '../device/tabs';
import { openAccount } from '../services/account';
import { systemClock } from '../services/clock';
import { reads, refreshReads } from './reads';
import { tokensChanged } from './session';
import { AccountContext } from './useAccount';

const device = { storage, photoFiles, joinTabs, isOffline, clock: systemClock };

/** The session's tokens, for as long as it is this user's. */
const credentialsOf = (store, serverUrl, userId) => {
  const ownSession = () => {
    const { session } = store.getState();
    return session.user?.id === userId && session.serverUrl === serverUrl ? session : null;
  };
  return {
    get: () => ownSession()?.tokens,
    replace: (old, tokens) => {
      if (ownSession()?.tokens?.refreshToken === old.refreshToken) {
        store.dispatch(tokensChanged(tokens));
      }
    },
  };
};

/** Opens the signed-in user's account, and nudges it when the network or the user returns. */
const AccountProvider = ({ children }) => {
  const store = useStore();
  const serverUrl = useSelector(({ session }) => session.serverUrl);
  const userId = useSelector(({ session }) => session.user?.id);

  const isStartUp = useRef(true);

  const account = useMemo(() => {
    if (!userId) return null;
    return openAccount({
      serverUrl,
      userId,
      device,
      fieldKit,
      credentials: credentialsOf(store, serverUrl, userId),
      refreshReads: (names) => store.dispatch(refreshReads(names)),
    });
  }, [store, serverUrl, userId]);

  useEffect(() => {
    const isSignIn = !isStartUp.current;
    isStartUp.current = false;
    if (!account) return undefined;
    const stopWatching = watchNetwork(account.resume);
    const returning = AppState.addEventListener('change', (state) => {
      if (state === 'active') account.resume();
    });
    account.start({ isSignIn });
    return () => {
      stopWatching();
      returning.remove();
      account.close();
      store.dispatch(reads.util.resetApiState());
    };
  }, [account, store]);

  return <AccountContext value={account}>{children}</AccountContext>;
};

export default AccountProvider;
