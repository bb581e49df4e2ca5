import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import AcceptInvitation from './AcceptInvitation';
import RegisterForm from './RegisterForm';
import SignInForm from './SignInForm';
import WelcomePage from './WelcomePage';

/** Where an invitation link leads, whether or not its holder has an account. */
const JoinScreen = ({ route, navigation }) => {
  const { user } = useSession();
  const [hasAccount, setHasAccount] = useState(false);
  const code = route.params?.code;
  const [joined, setJoined] = useState(false);
  const onJoined = () => setJoined(true);

  // The home screen exists only once the navigator has seen the user, so leave after that render.
  useEffect(() => {
    if (joined && user) navigation.reset({ routes: [{ name: 'Portfolios' }] });
  }, [joined, user, navigation]);

  if (user) return <AcceptInvitation code={code} onJoined={onJoined} />;
  return (
    <WelcomePage title={t('auth.invited')}>
      {hasAccount ? <SignInForm /> : <RegisterForm code={code} onRegistered={onJoined} />}
      <Button
        kind='outlined'
        title={t(hasAccount ? 'auth.createAnAccount' : 'auth.haveAccount')}
        onPress={() => setHasAccount(!hasAccount)}
      />
    </WelcomePage>
  );
};

export default JoinScreen;
