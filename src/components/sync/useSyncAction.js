import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { t } from '../../i18n';
import { syncSheetClosed } from '../../redux/syncSheet';
import useAccount from '../../redux/useAccount';
import useSession from '../../redux/useSession';
import { toastError } from '../toast';

/** The props of the button that gets things moving: a sync under this `title`, or a new sign-in. */
const useSyncAction = (title) => {
  const account = useAccount();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { expired } = useSession();
  if (!expired) return { title, onPress: () => account.syncNow().catch(toastError) };

  const onPress = () => {
    dispatch(syncSheetClosed());
    navigation.navigate('SignInAgain');
  };
  return { title: t('sync.signIn'), onPress };
};

export default useSyncAction;
