import { useEffect, useState } from 'react';
import { readServerUrl } from '../../api/auth';

const TYPING_PAUSE_MS = 600;

/**
 * Makes a call that needs no sign-in, to a server whose address may still be being typed, about a
 * `code` if one is given. Gives `{ data, error, refetch }`. With no `call`, it asks nothing.
 */
const useOpenRead = (call, address, code) => {
  const [tries, setTries] = useState(0);
  const [answers, setAnswers] = useState({});
  const key = JSON.stringify([address, code, tries]);
  const [firstKey] = useState(key);

  useEffect(() => {
    if (!call) return undefined;
    const keep = (answer) => setAnswers((all) => ({ ...all, [key]: answer }));
    const ask = async () => {
      try {
        keep({ data: await call(readServerUrl(address), code && { code }) });
      } catch (error) {
        keep({ error });
      }
    };
    const timer = setTimeout(ask, key === firstKey ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [call, address, code, key, firstKey]);

  return { ...answers[key], refetch: () => setTries(tries + 1) };
};

export default useOpenRead;
