import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { setWindowTitle } from '../device/desk';

/** Names the browser's tab, and its entry in the history, after the page in view. */
const useWindowTitle = (title) =>
  useFocusEffect(
    useCallback(() => {
      setWindowTitle([...new Set([title, 'Fieldframe'])].filter(Boolean).join(' · '));
    }, [title]),
  );

export default useWindowTitle;
