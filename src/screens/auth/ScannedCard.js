import ApiError from '../../api/ApiError';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Text from '../../components/Text';
import { canChooseServer } from '../../device/serverAddress';
import { openPage } from '../../device/systemBrowser';
import useAttempt from '../../hooks/useAttempt';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import AfterPin from '../people/AfterPin';
import useCodeSignIn from './useCodeSignIn';

/** Whose card this is, with the button that uses it. Nothing is used up until that is pressed. */
const ScannedCard = ({ holder, serverUrl, code, isCurrent, onSignedIn }) => {
  const signIn = useCodeSignIn(onSignedIn);
  const attempt = useAttempt(() => signIn({ serverUrl, code }));
  const wide = useIsWide();
  if (holder.state !== 'ready') {
    return <ErrorNotice error={new ApiError({ code: `code_${holder.state}` })} />;
  }
  // A camera opens the browser, even where the phone app is installed.
  const openApp = () =>
    openPage(`fieldframe://app/code/${code}?server=${encodeURIComponent(serverUrl)}`);

  const offer = (
    <>
      <Text>{t('auth.cardFrom', holder)}</Text>
      {canChooseServer && <Text variant='small'>{t('account.server', { serverUrl })}</Text>}
      <ErrorNotice error={attempt.error} />
      <Button title={t('auth.signInAs', holder)} busy={attempt.busy} onPress={attempt.run} />
      {!canChooseServer && !wide && (
        <Button kind='plain' icon='smartphone' title={t('auth.openInApp')} onPress={openApp} />
      )}
    </>
  );
  return isCurrent ? offer : <AfterPin>{offer}</AfterPin>;
};

export default ScannedCard;
