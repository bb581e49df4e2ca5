import { useEffect } from 'react';
import { previewCode } from '../../api/account';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ReadState from '../../components/ReadState';
import { canChooseServer } from '../../device/serverAddress';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import CodeForm from './CodeForm';
import ScannedCard from './ScannedCard';
import useGoHome from './useGoHome';
import useOpenRead from './useOpenRead';
import WelcomePage from './WelcomePage';

/** Where a collector's card leads, and where its code is typed. */
const CodeSignInScreen = ({ route: { params = {} }, navigation }) => {
  const { user, expired, serverUrl: usual } = useSession();
  const goHome = useGoHome();
  const { code } = params;
  const serverUrl = (canChooseServer && params.server) || usual;
  const card = useOpenRead(code && previewCode, serverUrl, code);
  const holder = card.data;

  // People scan their card again to get back to the app.
  const isAlreadyIn =
    Boolean(holder) && holder.userId === user?.id && !expired && holder.state !== 'ready';
  useEffect(() => {
    if (isAlreadyIn) goHome();
  }, [isAlreadyIn, goHome]);

  const leave = (
    <Button kind='plain' title={t(user ? 'common.back' : 'auth.withEmail')} onPress={goHome} />
  );
  if (!code) {
    return (
      <WelcomePage title={t('auth.withCode')}>
        <CodeForm serverUrl={serverUrl} onSignedIn={goHome} />
        {leave}
      </WelcomePage>
    );
  }
  return (
    <WelcomePage title={holder ? t('auth.hello', holder) : t('auth.withCode')}>
      {card.error?.status === 401 ? (
        <ErrorNotice error={card.error} />
      ) : (
        <ReadState read={card}>
          {() => <ScannedCard {...{ holder, serverUrl, code }} onSignedIn={goHome} />}
        </ReadState>
      )}
      <Button
        kind='plain'
        title={t('auth.anotherCode')}
        onPress={() => navigation.setParams({ code: undefined })}
      />
      {user && leave}
    </WelcomePage>
  );
};

export default CodeSignInScreen;
