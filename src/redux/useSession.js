import { useDispatch, useSelector } from 'react-redux';
import { logIn, logInWithCode, logInWithIdentity, readServerUrl, register } from '../api/auth';
import { canChooseServer, defaultServerUrl } from '../device/serverAddress';
import { currentOf, signedIn, signedOut } from './session';

/** The person using the device, and the ways in and out. Each way in throws an ApiError when it fails. */
const useSession = () => {
  const dispatch = useDispatch();
  const session = useSelector((state) => state.session);
  const { serverUrl, lastEmail } = session;
  const { owner, user = null, tokens } = currentOf(session) ?? {};

  const enter =
    (call) =>
    async ({ serverUrl: typed = serverUrl, ...body }) => {
      const entered = await call(canChooseServer ? readServerUrl(typed) : defaultServerUrl, body);
      dispatch(signedIn(entered));
      return entered.user;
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
    signOut: () => dispatch(signedOut(owner)),
  };
};

export default useSession;
