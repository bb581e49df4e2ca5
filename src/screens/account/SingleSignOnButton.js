import { useEffect, useState } from 'react';
import { readServerConfig } from '../../api/account';
import { readServerUrl } from '../../api/auth';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { leaveForProvider } from './singleSignOn';

const TYPING_PAUSE_MS = 600;

const providerAt = async (address) => (await readServerConfig(readServerUrl(address))).sso;

/** The sign-in provider of the server at an address that may still be being typed. */
const useProvider = (address) => {
  const [firstAddress] = useState(address);
  const [found, setFound] = useState({});
  useEffect(() => {
    // With no answer there is no button. Signing in with a password then says what is wrong.
    const ask = () =>
      providerAt(address).then(
        (provider) => setFound((all) => ({ ...all, [address]: provider })),
        () => {},
      );
    const timer = setTimeout(ask, address === firstAddress ? 0 : TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [address, firstAddress]);
  return Object.hasOwn(found, address) && found[address];
};

/** Starts single sign-on. It shows only when the server offers that. */
const SingleSignOnButton = ({ serverUrl, inviteCode }) => {
  const provider = useProvider(serverUrl);
  const attempt = useAttempt(() =>
    leaveForProvider({ serverUrl: readServerUrl(serverUrl), inviteCode }),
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
