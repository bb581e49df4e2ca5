import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { afterPause, withFix } from '../../../domain/answers/fixes';
import { MAX_FIX_AGE_MS, watchLocation } from '../../device/location';

/** Runs the receiver while the caller is mounted and the app is in front, keeping the `best` fix. */
const useFixSearch = ({ onDenied }) => {
  const [search, setSearch] = useState({});
  const [seconds, setSeconds] = useState(0);
  const [watch, setWatch] = useState({ offerSwitch: true });

  const fail = useEffectEvent((failure) =>
    failure === 'denied' ? onDenied() : setSearch((before) => ({ ...before, isOff: true })),
  );

  useEffect(() => {
    if (!watch) return undefined;
    const onFix = (fix) => {
      const received = { ...fix, receivedAt: Date.now() };
      setSearch((before) => withFix(before, received, MAX_FIX_AGE_MS));
    };
    return watchLocation({ ...watch, onFix, onFailure: (failure) => fail(failure) });
  }, [watch]);

  useEffect(() => {
    const timer = setInterval(() => setSeconds((before) => before + 1), 1000);
    // Android's offer to switch location on also takes the app to the back. Offering again on
    // return would never end.
    const listener = AppState.addEventListener('change', (state) => {
      setSearch((before) => afterPause(before, Date.now()));
      setWatch(state === 'active' ? { offerSwitch: false } : null);
    });
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, []);

  const retry = () => {
    setSearch({});
    setWatch({ offerSwitch: true });
  };
  return { best: search.best, isOff: Boolean(search.isOff), seconds, retry };
};

export default useFixSearch;
