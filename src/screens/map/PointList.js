import { submissionPages } from '../../api/review';
import ListDivider from '../../components/ListDivider';
import Row from '../../components/Row';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatPoint } from '../../i18n/format';
import useRead from '../../redux/useRead';
import SubmissionList from '../review/SubmissionList';

const whereAndWho = (record) =>
  formatFacts(formatPoint(record), record.submittedByName, record.formName);

/** What the map would show, as a list with coordinates. */
const PointList = ({ filters, onOpen, header }) => {
  const { id: projectId, sites } = useProject().project;
  const pages = useRead(submissionPages, { projectId, ...filters, onMap: true });
  return (
    <SubmissionList
      pages={pages}
      subtitleOf={whereAndWho}
      onOpen={onOpen}
      empty={{ icon: 'location-off', text: t('map.empty') }}
      header={
        <>
          {header}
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

export default PointList;
