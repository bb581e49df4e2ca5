import { StyleSheet } from 'react-native';
import Badge from '../../components/Badge';
import Inline from '../../components/Inline';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { formatDate, formatPercent } from '../../i18n/format';

const LOOKS = {
  planned: { tone: 'info', icon: 'event' },
  active: { tone: 'good', icon: 'play-arrow' },
  closed: { tone: 'quiet', icon: 'flag' },
};

const ProjectRow = ({ project, onPress }) => (
  <Row
    title={project.name}
    subtitle={`${formatDate(project.startDate)} – ${formatDate(project.endDate)}`}
    unsent={project.unsent}
    onPress={onPress}
  >
    <Badge text={t(`projects.statuses.${project.status}`)} {...LOOKS[project.status]} />
    <Inline style={styles.progress}>
      <ProgressBar percent={project.progress} label={t('projects.progress')} style={styles.bar} />
      <Text variant='small' style={styles.percent}>
        {formatPercent(project.progress)}
      </Text>
    </Inline>
  </Row>
);

const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexBasis: 120, maxWidth: 240 },
  bar: { flex: 1 },
  percent: { minWidth: 40, textAlign: 'right' },
});

export default ProjectRow;
