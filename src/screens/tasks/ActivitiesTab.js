import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { todayOf } from '../../../domain/calendar';
import { outline } from '../../../domain/logframe/tree';
import { isOverdue, TASK_STATUSES } from '../../../domain/tasks/status';
import { compareNames } from '../../../domain/typed/compareNames';
import { projectLogframe } from '../../api/logframe';
import { projectTasks } from '../../api/tasks';
import Inline from '../../components/Inline';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import RowList from '../../components/RowList';
import SelectField from '../../components/SelectField';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import TaskRow from './TaskRow';
import TaskSheet from './TaskSheet';

const rankOf = ({ status, dueDate, title }) => `${Number(status === 'done')} ${dueDate} ${title}`;

/** Open tasks come first, the most urgent at the top. */
const byUrgency = (a, b) => (rankOf(a) < rankOf(b) ? -1 : Number(rankOf(a) > rankOf(b)));

const assigneesOf = (tasks) =>
  [...new Map(tasks.map((task) => [task.assigneeId, task.assigneeName]))]
    .map(([value, label]) => ({ value, label }))
    .sort((a, b) => compareNames(a.label, b.label));

/** A task that a notification opens (`?taskId=ID`) stands first, whatever the filters. */
const ActivitiesTab = ({ route }) => {
  const { project, projectId, allows } = useProject();
  const read = useRead(projectTasks, { projectId });
  const { data: logframe } = useRead(projectLogframe, { projectId });
  const [assigneeId, setAssigneeId] = useState(null);
  const [status, setStatus] = useState(null);
  const [edited, setEdited] = useState(null);

  const today = todayOf(project);
  const tasks = useMemo(() => [...(read.data ?? [])].sort(byUrgency), [read.data]);
  const nodes = useMemo(
    () => logframe && new Map(outline(logframe.nodes).map((node) => [node.id, node])),
    [logframe],
  );
  const openedId = route.params?.taskId;
  const opened = tasks.find(({ id }) => id === openedId);
  const isGone = openedId && !opened && read.data && !read.isFetching && !allows('editTasks');
  const matching = tasks
    .filter((task) => task !== opened)
    .filter((task) => !assigneeId || task.assigneeId === assigneeId)
    .filter((task) =>
      status === 'overdue' ? isOverdue(task, today) : !status || task.status === status,
    );

  const all = { value: null, label: t('common.all') };
  const statuses = [...TASK_STATUSES, 'overdue'].map((value) => ({
    value,
    label: t(`tasks.status.${value}`),
  }));
  const filters = tasks.length > 0 && (
    <Inline gap='md' style={styles.filters}>
      {allows('viewAllTasks') && (
        <SelectField
          label={t('tasks.filterAssignee')}
          options={[all, ...assigneesOf(tasks)]}
          value={assigneeId}
          onChange={setAssigneeId}
          style={styles.filter}
        />
      )}
      <SelectField
        label={t('tasks.filterStatus')}
        options={[all, ...statuses]}
        value={status}
        onChange={setStatus}
        style={styles.filter}
      />
    </Inline>
  );

  const noneYet = allows('editTasks') ? 'tasks.empty' : 'tasks.noneForYou';
  const add = allows('editTasks') && { title: t('tasks.add'), onPress: () => setEdited({}) };
  return (
    <Page title={t('common.tabs.Activities')} scroll={false} add={add}>
      <RowList
        key={openedId}
        read={read}
        items={opened ? [opened, ...matching] : matching}
        header={
          <>
            {filters}
            {isGone && <Notice text={t('tasks.gone')} style={styles.gone} />}
          </>
        }
        renderRow={(task) => (
          <TaskRow {...{ task, nodes, today }} isOpened={task === opened} onEdit={setEdited} />
        )}
        empty={{ icon: 'task-alt', text: t(tasks.length > 0 ? 'tasks.noMatches' : noneYet) }}
      />
      {edited && <TaskSheet task={edited} nodes={nodes} onClose={() => setEdited(null)} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  filters: { padding: space.lg },
  gone: { margin: space.lg },
  filter: { flex: 1, maxWidth: 280 },
});

export default ActivitiesTab;
