import { useState } from 'react';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useSyncStatus from '../../redux/useSyncStatus';
import IconButton from '../IconButton';
import { LOOKS, summaryOf } from './summary';
import SyncSheet from './SyncSheet';

const StatusButton = () => {
  const status = useSyncStatus();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={LOOKS[status.state].icon}
        label={t('sync.statusIs', { status: summaryOf(status) })}
        testID='sync-status'
        onPress={() => setOpen(true)}
      />
      {isOpen && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
};

/** The sync status in the header. A tap opens the sync sheet. */
const SyncIcon = () => (useAccount() ? <StatusButton /> : null);

export default SyncIcon;
