import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useUnsent from '../../redux/useUnsent';
import Notice from '../Notice';
import ConflictChoice from './ConflictChoice';

/** Asks which version to keep, while a save of `record` is in conflict with the server's copy. */
const ConflictNotice = ({ record, onTakeTheirs, style }) => {
  const account = useAccount();
  const { conflict } = useUnsent(record);
  if (!conflict) return null;
  if (account.queue.isFromOtherTab(conflict)) {
    return <Notice tone='warning' text={t('sync.conflictInOtherWindow')} style={style} />;
  }
  return (
    <Notice tone='warning' text={t('sync.conflict')} style={style}>
      <ConflictChoice item={conflict} onTakeTheirs={onTakeTheirs} />
    </Notice>
  );
};

export default ConflictNotice;
