import Button from '../../components/Button';
import Page from '../../components/Page';
import useSignOut from '../../components/sync/useSignOut';
import { t } from '../../i18n';
import { useNeedsPin } from '../../redux/usePeople';
import ChoosePin from './ChoosePin';

const FirstPinPage = () => {
  const signOut = useSignOut();
  return (
    <Page title={t('people.choosePin')} width='narrow'>
      <ChoosePin />
      <Button kind='plain' title={t('account.signOut')} onPress={signOut} />
    </Page>
  );
};

/**
 * Someone who joins a shared phone chooses a PIN before anything else. Left until they hand it
 * over, it could be chosen by whoever picks the phone up next.
 */
const PinGate = ({ children }) => (useNeedsPin() ? <FirstPinPage /> : children);

export default PinGate;
