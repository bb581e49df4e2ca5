import { isSignInCode, readCode } from '../../../domain/codes';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import ServerField from './ServerField';
import useCodeSignIn from './useCodeSignIn';

const problemWith = (code) => {
  if (!code) return t('auth.codeNeeded');
  return !isSignInCode(code) && t('auth.codeMistyped');
};

/** Signs a collector in with the code that they type from their card. */
const CodeForm = ({ serverUrl, onSignedIn }) => {
  const signIn = useCodeSignIn(onSignedIn);
  const { values, typed } = useInputs({ serverUrl, code: '' });
  const attempt = useAttempt(() => {
    const code = readCode(values.code);
    checkInputs({
      serverUrl: !values.serverUrl?.trim() && t('auth.serverNeeded'),
      code: problemWith(code),
    });
    return signIn({ serverUrl: values.serverUrl, code });
  }, values);

  return (
    <>
      <ServerField {...typed('serverUrl', attempt)} />
      <TextField
        label={t('auth.code')}
        hint={t('auth.codeHint')}
        autoCapitalize='characters'
        autoComplete='off'
        autoCorrect={false}
        {...typed('code', attempt)}
      />
      <ErrorNotice error={attempt.error} />
      <Button title={t('auth.signIn')} busy={attempt.busy} onPress={attempt.run} />
    </>
  );
};

export default CodeForm;
