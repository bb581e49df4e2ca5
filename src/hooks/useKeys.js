import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { onShortcut } from '../device/desk';

/** Runs `actions.A` and the like, if there are any, while the screen is in view. A held key acts once. */
const useKeys = (actions) => {
  const isInView = useIsFocused();
  useLayoutEffect(() =>
    isInView && actions ? onShortcut(actions, { repeats: false }) : undefined,
  );
};

export default useKeys;
