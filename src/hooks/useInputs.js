import { useState } from 'react';
import { editOf } from '../../domain/sync/edits';

/**
 * The values of a small form: `saved`, with the user's `changes` laid over it. `typed(key)` and
 * `picked(key)` are the props that bind an input. `typed(key, attempt)` also shows the attempt's
 * message for it, and has Enter run the attempt. `edit` holds the changes, each with the value that
 * was there when the user first changed it.
 */
const useInputs = (saved) => {
  const [changes, setChanges] = useState({});
  const [seen, setSeen] = useState({});
  const values = { ...saved, ...changes };
  const setter = (key) => (value) => {
    setSeen((before) => ({ [key]: saved[key], ...before }));
    setChanges((now) => ({ ...now, [key]: value }));
  };
  return {
    values,
    changes,
    changed: Object.keys(changes).some((key) => changes[key] !== saved[key]),
    edit: editOf(seen, changes),
    reset: () => {
      setChanges({});
      setSeen({});
    },
    typed: (key, attempt) => ({
      value: values[key],
      onChangeText: setter(key),
      ...(attempt && { error: attempt.fields[key], onSubmitEditing: () => attempt.run() }),
    }),
    picked: (key) => ({ value: values[key], onChange: setter(key) }),
  };
};

export default useInputs;
