import { useState } from 'react';
import Builder from './Builder';

/** Opens the form once it is there, and starts afresh whenever another copy is to replace it. */
const BuilderSessions = ({ form, waiting }) => {
  const [{ count, opened }, setSession] = useState({ count: 0, opened: form });
  const open = (copy) => setSession({ count: count + 1, opened: copy });
  if (form && !opened) open(form);
  return opened ? (
    <Builder key={count} opened={opened} form={form ?? opened} onReplace={open} />
  ) : (
    waiting
  );
};

export default BuilderSessions;
