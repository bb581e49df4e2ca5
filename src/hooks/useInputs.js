import { useState } from 'react';

/**
 * The values of a small form: `saved`, with the user's `changes` laid over it. `typed(key)` and
 * `picked(key)` are the props that bind an input.
 */
const useInputs = (saved) => {
  const [changes, setChanges] = useState({});
  const values = { ...saved, ...changes };
  const setter = (key) => (value) => setChanges((now) => ({ ...now, [key]: value }));
  return {
    values,
    changes,
    changed: Object.keys(changes).some((key) => changes[key] !== saved[key]),
    reset: () => setChanges({}),
    typed: (key) => ({ value: values[key], onChangeText: setter(key) }),
    picked: (key) => ({ value: values[key], onChange: setter(key) }),
  };
};

export default useInputs;
