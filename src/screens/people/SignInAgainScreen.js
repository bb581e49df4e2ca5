import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import Notice from '../../components/Notice';
import PageContext from '../../components/PageContext';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import CodeForm from '../auth/CodeForm';
import SignInForm from '../auth/SignInForm';
import WelcomePage from '../auth/WelcomePage';

/** Renews a sign-in that has ended. The user stays in meanwhile, so no signal locks nobody out. */
const SignInAgainScreen = () => {
  const { user, serverUrl, expired } = useSession();
  const { onBack } = useContext(PageContext);
  const isDone = useIsFocused() && !expired;
  useEffect(() => {
    if (isDone) onBack();
  }, [isDone, onBack]);

  return (
    <WelcomePage title={t('sync.signIn')}>
      <Notice text={t('people.signInLater')} />
      {user?.isCollector ? <CodeForm serverUrl={serverUrl} /> : <SignInForm />}
    </WelcomePage>
  );
};

export default SignInAgainScreen;
