import { useNavigation } from '@react-navigation/native';
import { editOf } from '../../../domain/sync/edits';
import { mayMoveTask } from '../../../domain/tasks/status';
import { changeTask, deleteTask } from '../../api/tasks';
import { confirm } from '../../components/confirm';
import { toastError } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import useWrite from '../../redux/useWrite';

/** What the buttons of a task's row do. */
const useTaskActions = (task) => {
  const { id, title, formId } = task;
  const { project, projectId } = useProject();
  const { user } = useSession();
  const navigation = useNavigation();
  const change = useWrite(changeTask);
  const erase = useWrite(deleteTask);
  const { run: move, busy: isMoving } = useAttempt((status) =>
    change({ id, projectId, title, edit: editOf(task, { status }) }).catch(toastError),
  );

  const remove = async () => {
    const question = {
      title: t('tasks.confirmDelete'),
      message: title,
      action: t('common.delete'),
    };
    if (await confirm(question)) await erase({ projectId, id, title }).catch(toastError);
  };

  return {
    mayMove: mayMoveTask(task, user.id, project.role),
    move,
    isMoving,
    remove,
    fill: () => navigation.navigate('Fill', { projectId, formId, taskId: id }),
  };
};

export default useTaskActions;
