import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import Button from '../../components/Button';
import EmailField, { problemWithEmail } from '../../components/EmailField';
import ErrorNotice from '../../components/ErrorNotice';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import SingleSignOnButton from '../account/SingleSignOnButton';
import ServerField from './ServerField';

/** An invitation's `code` goes along with single sign-on, which leaves this screen. */
const SignInForm = ({ code }) => {
  const navigation = useNavigation();
  const { signIn, serverUrl, lastEmail } = useSession();
  const { values, typed } = useInputs({ serverUrl, email: lastEmail ?? '', password: '' });
  const password = useRef();
  const attempt = useAttempt(() => {
    checkInputs({
      serverUrl: !values.serverUrl?.trim() && t('auth.serverNeeded'),
      email: problemWithEmail(values.email),
      password: !values.password && t('auth.passwordNeeded'),
    });
    return signIn(values);
  });
  const failed = attempt.error && !attempt.error.shownBesideInputs;

  return (
    <>
      <ServerField {...typed('serverUrl')} error={attempt.fields.serverUrl} />
      <EmailField
        {...typed('email')}
        error={attempt.fields.email}
        enterKeyHint='next'
        onSubmitEditing={() => password.current.focus()}
      />
      <TextField
        ref={password}
        label={t('auth.password')}
        secret
        autoComplete='current-password'
        {...typed('password', attempt)}
      />
      <ErrorNotice error={attempt.error} />
      <Button
        title={t(failed ? 'common.retry' : 'auth.signIn')}
        busy={attempt.busy}
        onPress={attempt.run}
      />
      {!code && (
        <Button
          kind='tinted'
          icon='qr-code-2'
          title={t('auth.withCode')}
          onPress={() => navigation.navigate('CodeSignIn')}
        />
      )}
      <SingleSignOnButton serverUrl={values.serverUrl} inviteCode={code} />
      <Button
        kind='plain'
        title={t('account.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword')}
      />
    </>
  );
};

export default SignInForm;
