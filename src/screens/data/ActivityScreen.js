import { StyleSheet } from 'react-native';
import { activityPages } from '../../api/data';
import Badge from '../../components/Badge';
import Chips from '../../components/Chips';
import DayList from '../../components/DayList';
import Page from '../../components/Page';
import Row from '../../components/Row';
import useOrg from '../../hooks/useOrg';
import { hasText, t } from '../../i18n';
import { formatDay, formatFacts, formatNumber, formatTime } from '../../i18n/format';
import useRead from '../../redux/useRead';
import { space } from '../../themes';

const ICONS = {
  edited: 'edit',
  deleted: 'delete',
  restored: 'restore-from-trash',
  erased: 'delete-forever',
  downloaded: 'download',
};
const PATHS_NAMED = 5;

const titleOf = ({ action, userName }) => {
  const key = `data.activity.did.${action}`;
  if (!userName) return t('data.activity.expired');
  return hasText(key) ? t(key, { name: userName }) : formatFacts(userName, action);
};

const ActivityRow = ({ entry, onOpen }) => {
  const { action, createdAt, projectName, formName, submissionId, reason, details } = entry;
  const { paths, format, count, personal } = details;
  const what = [
    submissionId && t('data.activity.record', { id: submissionId.slice(0, 8) }),
    paths?.slice(0, PATHS_NAMED).join(', '),
    format?.toUpperCase(),
    count !== undefined &&
      t(details.registerName ? 'data.rowTotal' : 'data.total', {
        count,
        shown: formatNumber(count),
      }),
  ];
  const facts = formatFacts(
    formatTime(createdAt),
    projectName,
    formName ?? details.registerName,
    ...what,
  );
  const isThere = ['edited', 'restored'].includes(action) && submissionId;
  return (
    <Row
      icon={ICONS[action] ?? 'link'}
      title={titleOf(entry)}
      subtitle={[reason, facts].filter(Boolean).join('\n')}
      onPress={isThere ? () => onOpen(submissionId) : undefined}
    >
      {personal && <Badge tone='warning' icon='lock' text={t('data.activity.personal')} />}
    </Row>
  );
};

/** Who edited, deleted, erased or downloaded what, in all of an organisation's projects. */
const ActivityScreen = ({ navigation, route: { params } }) => {
  const { orgId, action } = params;
  const { org } = useOrg(orgId);
  const pages = useRead(activityPages, { orgId, action });
  const kinds = Object.keys(ICONS).map((value) => ({
    value,
    label: t(`data.activity.kinds.${value}`),
  }));
  const open = (submissionId) => navigation.navigate('Submission', { submissionId });
  return (
    <Page title={t('data.activity.title')} subtitle={org?.name} scroll={false}>
      <DayList
        pages={pages}
        keyOf={({ id }) => String(id)}
        dayOf={({ createdAt }) => formatDay(createdAt)}
        renderRow={(entry) => <ActivityRow entry={entry} onOpen={open} />}
        empty={{ icon: 'manage-history', text: t('data.activity.empty') }}
        header={
          <Chips
            label={t('review.filters')}
            options={[{ value: undefined, label: t('common.all') }, ...kinds]}
            value={action}
            onChange={(chosen) => navigation.setParams({ action: chosen })}
            style={styles.kinds}
          />
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({ kinds: { padding: space.lg } });

export default ActivityScreen;
