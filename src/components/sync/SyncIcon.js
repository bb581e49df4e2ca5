import { useDispatch } from 'react-redux';
import { t } from '../../i18n';
import { syncSheetOpened } from '../../redux/syncSheet';
import useAccount from '../../redux/useAccount';
import useSyncStatus from '../../redux/useSyncStatus';
import IconButton from '../IconButton';
import { LOOKS, summaryOf } from './summary';

const StatusButton = () => {
  const status = useSyncStatus();
  const dispatch = useDispatch();
  return (
    <IconButton
      icon={LOOKS[status.state].icon}
      label={t('sync.statusIs', { status: summaryOf(status) })}
      testID='sync-status'
      onPress={() => dispatch(syncSheetOpened())}
    />
  );
};

/** The sync status in the header. A tap opens the sync sheet. */
const SyncIcon = () => (useAccount() ? <StatusButton /> : null);

export default SyncIcon;
