import { useState } from 'react';
import Button from '../../components/Button';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import AcceptInvitation from './AcceptInvitation';
import RegisterForm from './RegisterForm';
import SignInForm from './SignInForm';
import useGoHome from './useGoHome';
import WelcomePage from './WelcomePage';

/** Where an invitation link leads, whether or not its holder has an account. */
const JoinScreen = ({ route }) => {
  const { user } = useSession();
  const [hasAccount, setHasAccount] = useState(false);
  const code = route.params?.code;
  const onJoined = useGoHome();

  if (user) return <AcceptInvitation code={code} onJoined={onJoined} />;
  return (
    <WelcomePage title={t('auth.invited')}>
      {hasAccount ? (
        <SignInForm code={code} />
      ) : (
        <RegisterForm code={code} onRegistered={onJoined} />
      )}
      <Button
        kind='outlined'
        title={t(hasAccount ? 'auth.createAnAccount' : 'auth.haveAccount')}
        onPress={() => setHasAccount(!hasAccount)}
      />
    </WelcomePage>
  );
};

export default JoinScreen;
