import { useDispatch, useSelector } from 'react-redux';
import {
  logIn,
  logInWithCode,
  logInWithIdentity,
  logOut,
  readServerUrl,
  register,
} from '../api/auth';
import { canChooseServer, defaultServerUrl } from '../device/serverAddress';
import { signedIn, signedOut } from './session';

/** The signed-in user, and the ways in and out. Each way in throws an ApiError when it fails. */
const useSession = () => {
  const dispatch = useDispatch();
  const { user, tokens, serverUrl, lastEmail } = useSelector(({ session }) => session);

  const enter =
    (call) =>
    async ({ serverUrl: typed = serverUrl, ...body }) => {
      const session = await call(canChooseServer ? readServerUrl(typed) : defaultServerUrl, body);
      dispatch(signedIn(session));
      return session.user;
    };

  return {
    user,
    serverUrl,
    lastEmail,
    expired: Boolean(user && !tokens),
    signIn: enter(logIn),
    signInWithToken: enter(logInWithIdentity),
    signInWithCode: enter(logInWithCode),
    register: enter(register),
    signOut: () => {
      dispatch(signedOut());
      // Signing out must work offline. The token is gone from this device either way.
      if (tokens) logOut(serverUrl, tokens.refreshToken).catch(() => {});
    },
  };
};

export default useSession;
