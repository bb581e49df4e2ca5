import { useState } from 'react';
import { can } from '../../../domain/roles';
import { findTaskProblems } from '../../../domain/tasks/findTaskProblems';
import { sortedByName } from '../../../domain/typed/compareNames';
import { projectForms } from '../../api/publishedForms';
import { changeTask, createTask } from '../../api/tasks';
import DateInput from '../../components/DateInput';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { problemTexts } from '../../i18n/problemTexts';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';
import { nodeTitle } from '../logframe/nodeTitle';

/** The project's team, and the task's own assignee even if they have since left it. */
const usePeople = ({ assigneeId, assigneeName }) => {
  const { project } = useProject();
  const team = sortedByName(project.members)
    .filter(({ role }) => can(role, 'moveOwnTask'))
    .map(({ id, name }) => [id, name]);
  return new Map(assigneeId ? [...team, [assigneeId, assigneeName]] : team);
};

/** Creates a task, or edits one that has an id. */
const TaskSheet = ({ task, nodes = new Map(), onClose }) => {
  const { projectId } = useProject();
  const people = usePeople(task);
  const { data: forms = [] } = useRead(projectForms, { projectId });
  const create = useWrite(createTask);
  const change = useWrite(changeTask);
  const [id] = useState(() => task.id ?? newId());
  const { title = '', dueDate, assigneeId, nodeId = null, formId = null, status = 'todo' } = task;
  const { values, edit, changed, typed, picked } = useInputs({
    title,
    dueDate,
    assigneeId,
    nodeId,
    formId,
    status,
  });

  const attempt = useAttempt(async () => {
    checkInputs(problemTexts('tasks.problems', findTaskProblems(values)));
    const assignee = { id: values.assigneeId, name: people.get(values.assigneeId) };
    if (!task.id) await create({ projectId, assigneeName: assignee.name, task: { id, ...values } });
    else if (changed) await change({ projectId, assignee, id, title: values.title, edit });
    onClose();
  }, values);

  const labelled = (key) => ({ label: t(`tasks.${key}`), error: attempt.fields[key] });
  const select = (key, options) => ({ ...labelled(key), ...picked(key), options });
  const none = { value: null, label: t('tasks.none') };
  const peopleOptions = [...people].map(([value, label]) => ({ value, label }));
  const nodeOptions = [...nodes.values()].map((node) => ({
    value: node.id,
    label: `${nodeTitle(node)} · ${node.narrative}`,
  }));
  const formOptions = forms
    .filter((form) => form.publishedVersion)
    .map((form) => ({ value: form.id, label: form.name }));

  return (
    <FormSheet title={t(task.id ? 'tasks.edit' : 'tasks.add')} {...{ attempt, changed, onClose }}>
      <TextField {...labelled('title')} {...typed('title')} autoFocus={!task.id} />
      <DateInput {...labelled('dueDate')} {...picked('dueDate')} />
      <SelectField {...select('assigneeId', peopleOptions)} hint={t('tasks.assigneeHint')} />
      <SelectField {...select('nodeId', [none, ...nodeOptions])} />
      <SelectField {...select('formId', [none, ...formOptions])} />
    </FormSheet>
  );
};

export default TaskSheet;
