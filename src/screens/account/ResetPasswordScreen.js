import { useState } from 'react';
import { resetPassword } from '../../api/account';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import { toast } from '../../components/toast';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import NewPasswordField, { problemWithPassword } from '../auth/NewPasswordField';
import useGoHome from '../auth/useGoHome';
import WelcomePage from '../auth/WelcomePage';

/** Where a password-reset link leads. */
const ResetPasswordScreen = ({ route }) => {
  const { serverUrl, signIn } = useSession();
  const goHome = useGoHome();
  const [password, setPassword] = useState('');
  const attempt = useAttempt(async () => {
    checkInputs({ password: problemWithPassword(password) });
    const { email } = await resetPassword(serverUrl, { code: route.params.code, password });
    toast(t('account.passwordChanged'));
    // The link is spent, so a failure here leads to the sign-in screen, not to another try.
    await signIn({ email, password }).finally(goHome);
  });

  return (
    <WelcomePage title={t('account.choosePassword')}>
      <NewPasswordField
        value={password}
        onChangeText={setPassword}
        error={attempt.fields.password}
        onSubmitEditing={() => attempt.run()}
      />
      <ErrorNotice error={attempt.error} />
      <Button title={t('account.savePassword')} busy={attempt.busy} onPress={attempt.run} />
      <Button kind='outlined' title={t('account.backToSignIn')} onPress={goHome} />
    </WelcomePage>
  );
};

export default ResetPasswordScreen;
