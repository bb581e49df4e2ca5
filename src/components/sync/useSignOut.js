import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useSession from '../../redux/useSession';
import { confirm } from '../confirm';

/** Gives a function that signs out, after a warning if work would stay unsent on the device. */
const useSignOut = () => {
  const account = useAccount();
  const { signOut } = useSession();
  return async () => {
    const drafts = await account.drafts.list().catch(() => []);
    const count = account.queue.status().entries.length + drafts.length;
    const wording = {
      title: t('sync.signOutQuestion'),
      message: t('sync.signOutKeeps', { count }),
      action: t('sync.signOutAnyway'),
    };
    if (count === 0 || (await confirm(wording))) signOut();
  };
};

export default useSignOut;
