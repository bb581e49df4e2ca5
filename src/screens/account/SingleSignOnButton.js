import { readServerConfig } from '../../api/account';
import { readServerUrl } from '../../api/auth';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import useOpenRead from '../auth/useOpenRead';
import { leaveForProvider } from './singleSignOn';

/** Starts single sign-on. It shows only when the server offers that. */
const SingleSignOnButton = ({ serverUrl, inviteCode }) => {
  const { lastEmail } = useSession();
  // With no answer there is no button. Signing in with a password then says what is wrong.
  const provider = useOpenRead(readServerConfig, serverUrl).data?.sso;
  const attempt = useAttempt(() =>
    leaveForProvider({ serverUrl: readServerUrl(serverUrl), inviteCode, lastEmail }),
  );
  if (!provider) return null;
  return (
    <>
      <Button
        kind='outlined'
        icon='key'
        title={t(provider.name ? 'account.continueWith' : 'account.singleSignOn', provider)}
        busy={attempt.busy}
        onPress={attempt.run}
      />
      <ErrorNotice error={attempt.error} />
    </>
  );
};

export default SingleSignOnButton;
