import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isRightPin, makePin } from '../services/pin';
import { isSessionStored } from './persistence';
import {
  currentOf,
  locked,
  pinChosen,
  signedOut,
  storageCleared,
  unlocked,
  wrongPinTyped,
} from './session';

/** Whether the present user shares the device, and has yet to choose a PIN. */
export const useNeedsPin = () =>
  useSelector(
    ({ session }) =>
      session.people.length > 1 && Boolean(session.current) && !currentOf(session).pin,
  );

/** Everyone who is signed in on this device, the `current` one, and the ways to take turns. */
const usePeople = () => {
  const dispatch = useDispatch();
  const session = useSelector((state) => state.session);
  const actions = useMemo(
    () => ({
      choosePin: (digits) => dispatch(pinChosen(makePin(digits))),
      lock: () => dispatch(locked()),
      unlock: async ({ owner, pin }, digits) => {
        if (!(await isSessionStored())) dispatch(storageCleared());
        else dispatch(isRightPin(digits, pin) ? unlocked(owner) : wrongPinTyped(owner));
      },
      remove: ({ owner }) => dispatch(signedOut(owner)),
    }),
    [dispatch],
  );
  return { ...actions, people: session.people, current: currentOf(session) };
};

export default usePeople;
