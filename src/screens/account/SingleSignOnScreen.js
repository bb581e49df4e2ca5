import { useEffect, useEffectEvent, useRef, useState } from 'react';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Loading from '../../components/Loading';
import TextField from '../../components/TextField';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import useGoHome from '../auth/useGoHome';
import WelcomePage from '../auth/WelcomePage';
import { returnFromProvider } from './singleSignOn';

const ABOUT_INVITATION = ['invitation_needed', 'invalid_invitation'];

/** Where the sign-in provider's answer arrives. It finishes signing in, or says what is missing. */
const SingleSignOnScreen = ({ route }) => {
  const answer = route.params?.answer;
  const { signInWithToken } = useSession();
  const goHome = useGoHome();
  const [typedCode, setTypedCode] = useState('');
  // An answer can be traded only once, so its token is kept for further tries.
  const identity = useRef();

  const attempt = useAttempt(async (inviteCode) => {
    identity.current ??= await returnFromProvider(answer);
    await signInWithToken({ ...identity.current, ...(inviteCode && { inviteCode }) });
    goHome();
  });
  const begin = useEffectEvent(() => {
    identity.current = undefined;
    attempt.run();
  });
  useEffect(() => {
    begin();
  }, [answer]);

  const { error } = attempt;
  const retry = () => attempt.run(typedCode.trim());
  const needsCode = ABOUT_INVITATION.includes(error?.code);
  return (
    <WelcomePage title={t('account.singleSignOn')}>
      {error ? <ErrorNotice error={error} /> : <Loading />}
      {needsCode && (
        <TextField
          label={t('auth.inviteCode')}
          value={typedCode}
          onChangeText={setTypedCode}
          autoCapitalize='none'
          autoCorrect={false}
          onSubmitEditing={retry}
        />
      )}
      {error && error.code !== 'sso_refused' && (
        <Button title={t(needsCode ? 'auth.join' : 'common.retry')} onPress={retry} />
      )}
      <Button kind='outlined' title={t('account.backToSignIn')} onPress={goHome} />
    </WelcomePage>
  );
};

export default SingleSignOnScreen;
