import { MAX_NAME_LENGTH } from '../../../domain/limits';
import Button from '../../components/Button';
import EmailField, { problemWithEmail } from '../../components/EmailField';
import ErrorNotice from '../../components/ErrorNotice';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import SingleSignOnButton from '../account/SingleSignOnButton';
import NewPasswordField, { problemWithPassword } from './NewPasswordField';
import ServerField from './ServerField';

/** Makes an account. An invitation link supplies `code` and `email`; otherwise a code may be typed. */
const RegisterForm = ({ code, email = '', onRegistered }) => {
  const { register, serverUrl } = useSession();
  const { values, typed } = useInputs({
    serverUrl,
    name: '',
    email,
    password: '',
    inviteCode: code ?? '',
  });
  const inviteCode = values.inviteCode.trim() || undefined;
  const attempt = useAttempt(async () => {
    checkInputs({
      serverUrl: !values.serverUrl?.trim() && t('auth.serverNeeded'),
      name: !values.name.trim() && t('common.nameNeeded'),
      email: problemWithEmail(values.email),
      password: problemWithPassword(values.password),
    });
    await register({ ...values, inviteCode });
    onRegistered?.();
  }, values);

  return (
    <>
      <ServerField {...typed('serverUrl', attempt)} />
      <TextField
        label={t('auth.yourName')}
        autoComplete='name'
        maxLength={MAX_NAME_LENGTH}
        {...typed('name', attempt)}
      />
      <EmailField {...typed('email', attempt)} />
      <NewPasswordField label={t('auth.password')} {...typed('password', attempt)} />
      {!code && (
        <TextField
          label={t('auth.inviteCode')}
          hint={t('auth.inviteCodeHint')}
          autoCapitalize='none'
          autoCorrect={false}
          {...typed('inviteCode', attempt)}
        />
      )}
      <ErrorNotice error={attempt.error} />
      <Button title={t('auth.createAccount')} busy={attempt.busy} onPress={attempt.run} />
      <SingleSignOnButton serverUrl={values.serverUrl} inviteCode={inviteCode} />
    </>
  );
};

export default RegisterForm;
