import { useState } from 'react';
import { previewInvitation } from '../../api/account';
import Button from '../../components/Button';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import AcceptInvitation from './AcceptInvitation';
import InvitationNotice from './InvitationNotice';
import RegisterForm from './RegisterForm';
import SignInForm from './SignInForm';
import useGoHome from './useGoHome';
import useOpenRead from './useOpenRead';
import WelcomePage from './WelcomePage';

/** Where an invitation or the set-up link leads, whether or not its holder has an account. */
const JoinScreen = ({ route }) => {
  const { user, serverUrl } = useSession();
  const [hasAccount, setHasAccount] = useState(false);
  const code = route.params?.code;
  const onJoined = useGoHome();
  const offer = useOpenRead(code && !user && previewInvitation, serverUrl, code);

  if (user) return <AcceptInvitation code={code} onJoined={onJoined} />;
  return (
    <WelcomePage title={t(offer.data?.isSetup ? 'auth.firstAccount' : 'auth.invited')}>
      <InvitationNotice read={offer} />
      {hasAccount ? (
        <SignInForm code={code} />
      ) : (
        <RegisterForm code={code} email={offer.data?.email} onRegistered={onJoined} />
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
