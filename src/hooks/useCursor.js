import { useEffect, useRef, useState } from 'react';
import { focusAt } from '../device/desk';

/** Follows the cursor in an input that holds `text` and takes `inputProps`, and can move it. */
const useCursor = (text) => {
  const ref = useRef(null);
  // Counted from the end, so that it stays right while text is typed, before the input reports it.
  const [fromEnd, setFromEnd] = useState(0);
  const [wanted, setWanted] = useState(null);
  useEffect(() => {
    if (wanted && ref.current) focusAt(ref.current, wanted.at);
  }, [wanted]);

  const onSelectionChange = ({ nativeEvent }) =>
    setFromEnd(Math.max(0, (nativeEvent.text ?? text).length - nativeEvent.selection.end));
  return {
    cursor: Math.max(0, text.length - fromEnd),
    moveCursor: (at) => setWanted({ at }),
    inputProps: { ref, onSelectionChange },
  };
};

export default useCursor;
