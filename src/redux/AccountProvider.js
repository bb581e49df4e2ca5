import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { isRefusal } from '../api/ApiError';
import { logOut } from '../api/auth';
import { isOffline, watchNetwork } from '../device/network';
import * as photoFiles from '../device/photoFiles';
import { storage } from '../device/storage';
import { joinTabs } from '../device/tabs';
import { openAccount } from '../services/account';
import { systemClock } from '../services/clock';
import { createOtherOutboxes } from '../services/otherOutboxes';
import { readOwner } from '../services/outbox';
import { reads, refreshReads } from './reads';
import { currentOf, personOf, sessionEnded, tokensChanged } from './session';
import { AccountContext } from './useAccount';
import { OtherOutboxesContext } from './useOthersUnsent';

const LOG_OUT_AGAIN_MS = 60_000;

const device = { storage, photoFiles, joinTabs, isOffline, clock: systemClock };

/** One person's tokens, for as long as they are signed in here. */
const credentialsOf = (store, owner) => {
  const get = () => personOf(store.getState().session, owner)?.tokens;
  return {
    get,
    replace: (old, tokens) => {
      if (get()?.refreshToken === old.refreshToken)
        store.dispatch(tokensChanged({ owner, tokens }));
    },
  };
};

/** Calls back when the network changes or the user returns, and gives a function to stop. */
const watchForReturn = (resume) => {
  const stopWatching = watchNetwork(() => resume());
  const returning = AppState.addEventListener('change', (state) => state === 'active' && resume());
  return () => {
    stopWatching();
    returning.remove();
  };
};

const useOpenAccount = (store, owner) => {
  const account = useMemo(
    () =>
      owner &&
      openAccount({
        ...readOwner(owner),
        device,
        credentials: credentialsOf(store, owner),
        refreshReads: () => store.dispatch(refreshReads()),
      }),
    [store, owner],
  );

  useEffect(() => {
    if (!account) return undefined;
    // A request that was under way on the old network will most likely never end.
    const stopHurrying = watchNetwork(account.queue.hurry);
    const stopWatching = watchForReturn(account.resume);
    account.start();
    return () => {
      stopHurrying();
      stopWatching();
      account.close();
      store.dispatch(reads.util.resetApiState());
    };
  }, [account, store]);

  const isExpired = useSelector(({ session }) => !currentOf(session)?.tokens);
  const expiredAccount = useRef();
  useEffect(() => {
    if (!isExpired && expiredAccount.current === account) account.resume();
    expiredAccount.current = isExpired ? account : undefined;
  }, [account, isExpired]);

  return account;
};

const useOtherOutboxes = (store, except) => {
  const others = useMemo(
    () =>
      createOtherOutboxes({
        except,
        device,
        credentialsOf: (owner) => credentialsOf(store, owner),
      }),
    [store, except],
  );
  useEffect(() => {
    const stopWatching = watchForReturn(others.resume);
    others.start(store.getState().session.people.map(({ owner }) => owner));
    return () => {
      stopWatching();
      others.close();
    };
  }, [others, store]);
  return others;
};

/** Signing out works offline. The server is told as soon as it can be. */
const useEndSessions = () => {
  const dispatch = useDispatch();
  const toEnd = useSelector(({ session }) => session.toEnd);
  useEffect(() => {
    if (toEnd.length === 0) return undefined;
    const end = async (ended) => {
      const isOver = await logOut(ended.serverUrl, ended.refreshToken).then(Boolean, isRefusal);
      if (isOver) dispatch(sessionEnded(ended));
    };
    const endAll = () => toEnd.forEach(end);
    endAll();
    const stopWatching = watchForReturn(endAll);
    const timer = setInterval(endAll, LOG_OUT_AGAIN_MS);
    return () => {
      stopWatching();
      clearInterval(timer);
    };
  }, [toEnd, dispatch]);
};

/** Opens the account of the person using the device, and the outboxes of everyone else on it. */
const AccountProvider = ({ children }) => {
  const store = useStore();
  const owner = useSelector(({ session }) => session.current);
  const account = useOpenAccount(store, owner);
  const others = useOtherOutboxes(store, owner);
  useEndSessions();
  return (
    <AccountContext value={account}>
      <OtherOutboxesContext value={others}>{children}</OtherOutboxesContext>
    </AccountContext>
  );
};

export default AccountProvider;
