import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { todayOf } from '../../../domain/calendar';
import { isOverdue } from '../../../domain/tasks/status';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { t } from '../../i18n';
import { formatDate, formatFacts } from '../../i18n/format';
import { toTab } from '../../navigation/places';

/** A task that is not done. It opens among its project's tasks, and its button starts its form. */
const DueTaskRow = ({ task, projectName }) => {
  const navigation = useNavigation();
  const { id, title, formId, dueDate, status, project } = task;
  const today = todayOf(project);
  const due = dueDate === today ? t('home.dueToday') : t('home.due', { date: formatDate(dueDate) });
  const badge = [
    status === 'blocked' && { tone: 'warning', icon: 'block', text: t('tasks.status.blocked') },
    isOverdue(task, today) && { tone: 'error', text: t('tasks.status.overdue') },
  ].find(Boolean);

  const fillButton = formId && (
    <View>
      <Button
        kind='outlined'
        compact
        title={t('home.fill')}
        label={t('tasks.actionOn', { action: t('home.fill'), title })}
        onPress={() => navigation.navigate('Fill', { projectId: project.id, formId, taskId: id })}
      />
    </View>
  );
  return (
    <Row
      icon='checklist'
      title={title}
      subtitle={formatFacts(due, projectName)}
      trailing={fillButton}
      onPress={() => navigation.navigate(...toTab(project.id, 'Activities', { taskId: id }))}
    >
      {badge && <Badge {...badge} />}
    </Row>
  );
};

export default DueTaskRow;
