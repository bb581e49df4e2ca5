import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { joinTabs } from '../device/tabs';
import AccountProvider from './AccountProvider';
import { changedInOtherTab } from './session';
import { createStore } from './store';

/** Signing in or out in one browser tab does so in all, and they share each new token. */
const shareSession = (store) => {
  const tabs = joinTabs('session');
  let known = store.getState().session;
  tabs.listen((session) => {
    known = session;
    store.dispatch(changedInOtherTab(session));
  });
  const unsubscribe = store.subscribe(() => {
    const { session } = store.getState();
    if (session === known) return;
    known = session;
    tabs.announce(session);
  });
  return () => {
    unsubscribe();
    tabs.leave();
  };
};

const SharedSession = ({ store, children }) => {
  useEffect(() => shareSession(store), [store]);
  return children;
};

/** Gives the app its store, once the stored sign-in has been read. */
const StoreProvider = ({ children }) => {
  const [{ store, persistor }] = useState(createStore);
  return (
    <Provider store={store}>
      <PersistGate persistor={persistor}>
        <SharedSession store={store}>
          <AccountProvider>{children}</AccountProvider>
        </SharedSession>
      </PersistGate>
    </Provider>
  );
};

export default StoreProvider;
