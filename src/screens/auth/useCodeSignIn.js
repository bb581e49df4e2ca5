import { useState } from 'react';
import useSession from '../../redux/useSession';
import { newId } from '../../services/newId';

/**
 * Gives a function that signs in with `{ serverUrl, code }`. A code works once, so every try from
 * this screen carries the same key, by which the server knows a repeat after a lost reply.
 */
const useCodeSignIn = (onSignedIn) => {
  const { signInWithCode } = useSession();
  const [retryKey] = useState(newId);
  return (given) => signInWithCode({ ...given, retryKey }).then(onSignedIn);
};

export default useCodeSignIn;
