import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { focusPage, setWindowTitle } from '../device/desk';

/**
 * Gives the ref for a page's heading. When the page comes into view, it names the browser's tab and
 * its entry in the history, and takes the keyboard's focus.
 */
const usePageHeading = (title) => {
  const heading = useRef(null);
  useFocusEffect(
    useCallback(() => {
      setWindowTitle([...new Set([title, 'Fieldframe'])].filter(Boolean).join(' · '));
    }, [title]),
  );
  useFocusEffect(useCallback(() => focusPage(heading.current), []));
  return heading;
};

export default usePageHeading;
