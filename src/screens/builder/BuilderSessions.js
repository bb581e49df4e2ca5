import { useCallback, useDeferredValue, useState } from 'react';
import Builder from './Builder';

/** Opens the form once it is there, and starts afresh whenever another copy is to replace it. */
const BuilderSessions = ({ form, waiting }) => {
  const [{ count, opened }, setSession] = useState({ count: 0, opened: form });
  const open = useCallback(
    (copy) => setSession((session) => ({ count: session.count + 1, opened: copy })),
    [],
  );
  // Each save brings new copies of the form. Drawing them gives way to typing.
  const latest = useDeferredValue(form);
  if (form && !opened) open(form);
  return opened ? (
    <Builder key={count} opened={opened} form={latest ?? opened} onReplace={open} />
  ) : (
    waiting
  );
};

export default BuilderSessions;
