import { isOffline } from '../../device/network';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useSession from '../../redux/useSession';
import { confirm } from '../confirm';

/** Gives a function that signs out, after a warning of what that leaves unsent or out of reach. */
const useSignOut = () => {
  const account = useAccount();
  const { user, signOut } = useSession();
  return async () => {
    const drafts = await account.drafts.list().catch(() => []);
    const { entries, pause } = account.queue.status();
    const count = entries.length + drafts.filter(({ refusal }) => refusal).length;
    const isCutOff =
      isOffline() ||
      pause?.reason === 'unreachable' ||
      account.download.status().error?.status === 0;
    const warnings = [
      count > 0 && t('sync.signOutKeeps', { count }),
      isCutOff && t('sync.signOutOffline'),
      user.isCollector && t('account.usesCode'),
    ].filter(Boolean);
    const question = {
      title: t(count > 0 ? 'sync.signOutWithUnsent' : 'sync.signOutQuestion'),
      message: warnings.join('\n\n'),
      action: t('sync.signOutAnyway'),
    };
    if (warnings.length === 0 || (await confirm(question))) signOut();
  };
};

export default useSignOut;
