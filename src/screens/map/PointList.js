import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { submissionPages } from '../../api/review';
import ListDivider from '../../components/ListDivider';
import useMapsKey from '../../components/map/useMapsKey';
import Row from '../../components/Row';
import Text from '../../components/Text';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatPoint } from '../../i18n/format';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import SubmissionList from '../review/SubmissionList';

const whereAndWho = (record) =>
  formatFacts(formatPoint(record), record.submittedByName, record.formName);

/** What the map shows, as a list with coordinates. */
const PointList = ({ filters, onOpen }) => {
  const {
    project: { id: projectId, sites },
    allows,
  } = useProject();
  const mayAddKey = useMapsKey() === null && allows('editProject');
  const pages = useRead(submissionPages, { projectId, ...filters, onMap: true });
  // Filtered by a repeat's rows, the list has a record once for each.
  const data = useMemo(
    () => pages.data && [...new Map(pages.data.map((one) => [one.id, one])).values()],
    [pages.data],
  );
  return (
    <SubmissionList
      pages={{ ...pages, data }}
      subtitleOf={whereAndWho}
      onOpen={onOpen}
      empty={{ icon: 'location-off', text: t('map.empty') }}
      header={
        <>
          {mayAddKey && (
            <Text variant='caption' color='muted' style={styles.advice}>
              {t('map.howToAddKey')}
            </Text>
          )}
          {sites.length > 0 && <ListDivider title={t('projects.sites')} />}
          {sites.map((site) => (
            <Row
              key={`${site.name} ${formatPoint(site)}`}
              icon='flag'
              title={site.name}
              subtitle={formatPoint(site)}
            />
          ))}
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  advice: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});

export default PointList;
