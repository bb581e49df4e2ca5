import Notice from '../../components/Notice';
import Stack from '../../components/Stack';
import ConflictNotice from '../../components/sync/ConflictNotice';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useUnsent from '../../redux/useUnsent';

/** The choice between two versions, naming what only the colleague's has and would be deleted. */
const Conflict = ({ record, mine, theirs = [], nameOf, style }) => {
  const { conflict } = useUnsent(record);
  if (!conflict) return null;
  const kept = new Set(mine.map(({ id }) => id));
  const names = theirs.filter(({ id }) => !kept.has(id)).map(nameOf);
  return (
    <Stack gap='sm' style={style}>
      <ConflictNotice record={record} />
      {names.length > 0 && (
        <Notice tone='warning' text={t('logframe.wouldDelete', { names: names.join('; ') })} />
      )}
    </Stack>
  );
};

/** Shows when someone else saved the indicators first. */
const PlanConflicts = ({ plan: { indicatorList }, style }) => {
  const { projectId } = useProject();
  return (
    <Conflict
      record={`indicators:${projectId}`}
      mine={indicatorList.indicators}
      theirs={indicatorList.onServer}
      nameOf={({ name }) => name}
      style={style}
    />
  );
};

export default PlanConflicts;
