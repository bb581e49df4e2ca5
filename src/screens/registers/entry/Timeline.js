import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { entryTimeline } from '../../../api/registers';
import ReadState from '../../../components/ReadState';
import Row from '../../../components/Row';
import SubmissionBadge from '../../../components/SubmissionBadge';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDateTime, formatFacts } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import { space } from '../../../themes';
import { propertyTitle, valueText, words } from '../wording';

const ICONS = {
  record: 'assignment',
  sheet: 'upload-file',
  edit: 'edit',
  keep: 'check',
  archive: 'archive',
  restore: 'unarchive',
  merge: 'merge',
};

/** Records and changes as one list, newest first. A record's change has the record's id. */
const eventsIn = ({ records, changes }) => {
  const events = new Map(changes.map((change) => [change.id, change]));
  for (const { id, capturedAt, submittedByName, ...record } of records) {
    const { at = capturedAt, values } = events.get(id) ?? {};
    events.set(id, { ...record, id, kind: 'record', at, byName: submittedByName, values });
  }
  const isDeleted = ({ kind, status }) => kind === 'record' && !status;
  return [...events.values()]
    .filter((event) => !isDeleted(event))
    .sort((one, other) => Date.parse(other.at) - Date.parse(one.at));
};

const valueLine = ([name, value]) =>
  t('fill.labelled', {
    label: propertyTitle(name),
    text: valueText(value) || words('flags.blank'),
  });

/** An entry's records, and every change made to it, with who and when. */
const Timeline = ({ register, entry }) => {
  const navigation = useNavigation();
  const { project, projectId } = useProject();
  const read = useRead(entryTimeline, { projectId, registerId: register.id, entryId: entry.id });
  const rowOf = ({ id, kind, creates, formName, status, at, byName, values = {} }) => (
    <Row
      key={id}
      icon={ICONS[kind]}
      title={formName ?? words(`timeline.${creates && kind !== 'keep' ? `${kind}Added` : kind}`)}
      subtitle={[
        formatFacts(formatDateTime(at, project.timeZone), byName),
        formatFacts(...Object.entries(values).map(valueLine)),
      ]
        .join('\n')
        .trim()}
      onPress={status && (() => navigation.navigate('Submission', { submissionId: id }))}
    >
      {status && <SubmissionBadge status={status} />}
    </Row>
  );
  return (
    <ReadState read={read}>
      {(data) => <View style={styles.rows}>{eventsIn(data).map(rowOf)}</View>}
    </ReadState>
  );
};

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });

export default Timeline;
