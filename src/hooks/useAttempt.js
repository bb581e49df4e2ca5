import { useRef, useState } from 'react';
import { fieldTexts } from '../i18n/errorText';

/**
 * Runs an action that the user waits for. `run` ignores a second tap and resolves to whether the
 * action worked. `fields` holds a refusal's message for each input. Given the inputs' `values`, it
 * drops a message once its input has been changed.
 */
const useAttempt = (action, values = {}) => {
  const [{ busy, error, refused }, setState] = useState({ busy: false });
  const running = useRef(false);

  const run = async (...args) => {
    if (running.current) return false;
    running.current = true;
    setState({ busy: true });
    try {
      await action(...args);
      setState({ busy: false });
      return true;
    } catch (failure) {
      setState({ busy: false, error: failure, refused: values });
      return false;
    } finally {
      running.current = false;
    }
  };

  const standing = fieldTexts(error ?? {}).filter(([key]) => values[key] === refused[key]);
  return { run, busy, error, fields: Object.fromEntries(standing) };
};

/** Stops an attempt when any input has a message, and shows each beside its input. */
export const checkInputs = (messages) => {
  const fields = Object.fromEntries(Object.entries(messages).filter(([, message]) => message));
  if (Object.keys(fields).length > 0) {
    throw Object.assign(new Error('Some inputs are not valid'), {
      fields,
      shownBesideInputs: true,
    });
  }
};

export default useAttempt;
