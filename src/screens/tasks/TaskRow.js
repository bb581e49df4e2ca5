import { StyleSheet, View } from 'react-native';
import { isOverdue, movesFrom } from '../../../domain/tasks/status';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Inline from '../../components/Inline';
import MenuButton from '../../components/MenuButton';
import Text from '../../components/Text';
import UnsentMark from '../../components/UnsentMark';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { colors, space } from '../../themes';
import { nodeTitle } from '../logframe/nodeTitle';
import useTaskActions from './useTaskActions';

const LOOKS = {
  todo: { tone: 'quiet' },
  in_progress: { tone: 'info', icon: 'timelapse' },
  done: { tone: 'good' },
  blocked: { tone: 'warning', icon: 'block' },
};

const moveTitle = (from, to) => t(`tasks.move.${from === 'blocked' ? 'resume' : to}`);

/** A task with the buttons that move it on. `nodes` maps the log frame's ids to its rows. */
const TaskRow = ({ task, nodes, today, isOpened, onEdit }) => {
  const editable = useProject().allows('editTasks');
  const wide = useIsWide();
  const { mayMove, move, isMoving, fill, remove } = useTaskActions(task);
  const node = nodes?.get(task.nodeId);
  const button = (title, props) => (
    <Button
      key={title}
      kind='outlined'
      compact
      title={title}
      label={t('tasks.actionOn', { action: title, title: task.title })}
      {...props}
    />
  );

  return (
    <View style={[styles.row, isOpened && styles.opened]}>
      <Avatar name={task.assigneeName} />
      <View style={[styles.body, wide && styles.columns]}>
        <View style={[styles.words, wide && styles.grows]}>
          <Text variant='strong'>{task.title}</Text>
          <Text variant='small' color='muted'>
            {t('tasks.whoAndWhen', { name: task.assigneeName, date: formatDate(task.dueDate) })}
          </Text>
          {nodes && (
            <Text variant='small' color='muted' numberOfLines={2}>
              {node ? `${nodeTitle(node)} · ${node.narrative}` : t('tasks.noNode')}
            </Text>
          )}
          <Inline wrap>
            <Badge text={t(`tasks.status.${task.status}`)} {...LOOKS[task.status]} />
            {isOverdue(task, today) && <Badge text={t('tasks.status.overdue')} tone='error' />}
            {task.unsent && <UnsentMark />}
          </Inline>
        </View>
        {mayMove && (
          <Inline wrap>
            {task.formId && task.status !== 'done' && button(t('tasks.fill'), { onPress: fill })}
            {movesFrom(task.status).map((status) =>
              button(moveTitle(task.status, status), {
                kind: status === 'blocked' ? 'plain' : 'outlined',
                disabled: isMoving,
                onPress: () => move(status),
              }),
            )}
          </Inline>
        )}
      </View>
      {editable && (
        <MenuButton
          name={task.title}
          items={[
            { icon: 'edit', label: t('common.edit'), onPress: () => onEdit(task) },
            { icon: 'delete', label: t('common.delete'), danger: true, onPress: remove },
          ]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingVertical: space.md,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  opened: { backgroundColor: colors.card },
  body: { flex: 1, gap: space.sm },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { gap: space.xs },
  grows: { flex: 1 },
});

export default TaskRow;
