import { BarChart } from 'react-native-chart-kit/v2';
import { countByStatus, isOverdue } from '../../../../domain/tasks/status';
import { projectTasks } from '../../../api/tasks';
import Card from '../../../components/Card';
import ReadState from '../../../components/ReadState';
import Text from '../../../components/Text';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import ChartFrame from './ChartFrame';

const Counts = ({ tasks, today }) => {
  const counts = countByStatus(tasks);
  const overdue = tasks.filter((task) => isOverdue(task, today)).length;
  const bars = Object.entries(counts).map(([status, count]) => ({
    status: t(`tasks.status.${status}`),
    count,
  }));
  return (
    <>
      <Text>{t('reports.tasksDone', { done: counts.done, total: tasks.length, overdue })}</Text>
      <ChartFrame
        Chart={BarChart}
        height={160}
        data={bars}
        xKey='status'
        yKey='count'
        // Leaves room for the number above the tallest bar.
        yDomain={[0, Math.max(...Object.values(counts)) * 1.25]}
        labelStrategy='show'
        formatYLabel={(count) => formatNumber(count)}
        showValuesOnTopOfBars
        showYAxisLabels={false}
        showHorizontalGridLines={false}
        accessibilityLabel={bars.map(({ status, count }) => `${status} ${count}`).join(', ')}
      />
    </>
  );
};

/** The tasks that are due within `range`, or all of them, by status. */
const TaskCompletion = ({ today, range }) => {
  const { projectId } = useProject();
  const read = useRead(projectTasks, { projectId });
  const due = read.data?.filter(
    ({ dueDate }) => !range || (dueDate >= range.from && dueDate <= range.to),
  );
  return (
    <Card outlined>
      <Text variant='heading' role='heading' aria-level={2}>
        {t('reports.taskCompletion')}
      </Text>
      {!due && <ReadState read={read} />}
      {due?.length === 0 && (
        <Text color='muted'>{t(range ? 'reports.noTasksDue' : 'reports.noTasks')}</Text>
      )}
      {due?.length > 0 && <Counts tasks={due} today={today} />}
    </Card>
  );
};

export default TaskCompletion;
