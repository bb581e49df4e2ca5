import { useState } from 'react';
import { normalEmail } from '../../../domain/emails';
import { askForResetLink, readServerConfig } from '../../api/account';
import { readServerUrl } from '../../api/auth';
import Button from '../../components/Button';
import EmailField, { problemWithEmail } from '../../components/EmailField';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Text from '../../components/Text';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { deskLanguage, t } from '../../i18n';
import useSession from '../../redux/useSession';
import ServerField from '../auth/ServerField';
import useOpenRead from '../auth/useOpenRead';
import WelcomePage from '../auth/WelcomePage';

const ForgotPasswordScreen = ({ navigation }) => {
  const { serverUrl, lastEmail } = useSession();
  const { values, typed } = useInputs({ serverUrl, email: lastEmail ?? '' });
  const config = useOpenRead(readServerConfig, values.serverUrl).data;
  const [sentTo, setSentTo] = useState();
  const attempt = useAttempt(async () => {
    const email = normalEmail(values.email);
    checkInputs({
      serverUrl: !values.serverUrl.trim() && t('auth.serverNeeded'),
      email: problemWithEmail(email),
    });
    await askForResetLink(readServerUrl(values.serverUrl), { email, language: deskLanguage() });
    setSentTo(email);
  });

  return (
    <WelcomePage title={t('account.resetTitle')}>
      {sentTo ? (
        <Notice tone='good' text={t('account.linkSent', { email: sentTo })} />
      ) : (
        <>
          {config?.mail && <Text>{t('account.resetHelp')}</Text>}
          <ServerField {...typed('serverUrl')} error={attempt.fields.serverUrl} />
          {config?.mail === false ? (
            <Notice text={t('errors.no_mail')} />
          ) : (
            <>
              <EmailField {...typed('email', attempt)} />
              <ErrorNotice error={attempt.error} />
              <Button title={t('account.sendLink')} busy={attempt.busy} onPress={attempt.run} />
            </>
          )}
        </>
      )}
      <Button
        kind='outlined'
        title={t('account.backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </WelcomePage>
  );
};

export default ForgotPasswordScreen;
