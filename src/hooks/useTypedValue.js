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
    return reading.problem && keepsTyping ? text : (reading.value ?? null);
  };

  const current = value === '' ? null : (value ?? null);
  const isTyping = typed !== null && meaningOf(typed) === current;
  let text = typed;
  if (!isTyping) text = current === null ? '' : show(current);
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
