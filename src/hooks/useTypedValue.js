import { useState } from 'react';

/**
 * Joins a text box to a value that is `read` from it. The box holds what was typed for as long as
 * that still means `value`; after that, or after `settle`, it holds `show(value)`. Typing that
 * cannot be read is reported as null or, with `keepsTyping`, as it stands.
 */
const useTypedValue = ({ value, onChange, read, show, keepsTyping }) => {
  const [typed, setTyped] = useState(null);
  const meaningOf = (text) => {
    const reading = read(text);
    // The space keeps refused typing, such as "1026-03-25", from passing for a stored value.
    return reading.problem && keepsTyping ? `${text.trim()} ` : (reading.value ?? null);
  };

  const current = value === '' ? null : (value ?? null);
  const isTyping = typed !== null && meaningOf(typed) === current;
  let text = typed;
  if (!isTyping) text = current === null ? '' : String(show(current)).trim();
  const { problem } = isTyping || keepsTyping ? read(text) : {};

  return {
    text,
    problem,
    onChangeText: (next) => {
      setTyped(next);
      onChange(meaningOf(next));
    },
    settle: () => !problem && setTyped(null),
    replace: (next) => {
      setTyped(null);
      onChange(next);
    },
  };
};

export default useTypedValue;
