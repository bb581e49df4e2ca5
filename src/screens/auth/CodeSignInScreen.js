import { useEffect } from 'react';
import { previewCode } from '../../api/account';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ReadState from '../../components/ReadState';
import { canChooseServer } from '../../device/serverAddress';
import { t } from '../../i18n';
import usePeople from '../../redux/usePeople';
import useSession from '../../redux/useSession';
import AfterPin from '../people/AfterPin';
import CodeForm from './CodeForm';
import ScannedCard from './ScannedCard';
import useGoHome from './useGoHome';
import useOpenRead from './useOpenRead';
import WelcomePage from './WelcomePage';

/** Where a collector's card leads, and where its code is typed. */
const CodeSignInScreen = ({ route: { params = {} }, navigation }) => {
  const { user, serverUrl: usual } = useSession();
  const { people } = usePeople();
  const choiceOfPerson = user ? 'SwitchPerson' : 'People';
  const goHome = useGoHome();
  const { code } = params;
  const serverUrl = (canChooseServer && params.server) || usual;
  const card = useOpenRead(code && previewCode, serverUrl, code);
  const holder = card.data;

  // People scan their used card to get back to the app, also on a phone that they share.
  const isUsed = Boolean(holder) && holder.state !== 'ready';
  const isSignedIn =
    isUsed && people.some((person) => person.user.id === holder.userId && person.tokens);
  const isCurrent = Boolean(user) && user.id === holder?.userId;
  const wayBack = isSignedIn && (isCurrent ? 'Portfolios' : choiceOfPerson);
  useEffect(() => {
    if (wayBack) navigation.reset({ routes: [{ name: wayBack }] });
  }, [wayBack, navigation]);

  if (!code) {
    return (
      <WelcomePage title={t('auth.withCode')}>
        <AfterPin>
          <CodeForm serverUrl={serverUrl} onSignedIn={goHome} />
        </AfterPin>
        {!user && (
          <Button
            kind='plain'
            title={t('auth.withEmail')}
            onPress={() => navigation.popTo('SignIn')}
          />
        )}
      </WelcomePage>
    );
  }
  return (
    <WelcomePage title={holder ? t('auth.hello', holder) : t('auth.withCode')}>
      {card.error?.status === 401 ? (
        <ErrorNotice error={card.error} />
      ) : (
        <ReadState read={card}>
          {() => <ScannedCard {...{ holder, serverUrl, code, isCurrent }} onSignedIn={goHome} />}
        </ReadState>
      )}
      <Button
        kind='plain'
        title={t('auth.anotherCode')}
        onPress={() => navigation.setParams({ code: undefined })}
      />
    </WelcomePage>
  );
};

export default CodeSignInScreen;
