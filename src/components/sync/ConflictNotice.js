import { t } from '../../i18n';
import useUnsent from '../../redux/useUnsent';
import Notice from '../Notice';
import ConflictChoice from './ConflictChoice';

/** Asks which version to keep, while a save of `record` is in conflict with the server's copy. */
const ConflictNotice = ({ record, onTakeTheirs, style }) => {
  const { conflict } = useUnsent(record);
  return conflict ? (
    <Notice tone='warning' text={t('sync.conflict')} style={style}>
      <ConflictChoice item={conflict} onTakeTheirs={onTakeTheirs} />
    </Notice>
  ) : null;
};

export default ConflictNotice;
