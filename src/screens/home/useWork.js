import { useCallback, useEffect, useMemo, useState } from 'react';
import { deviceDate } from '../../../domain/answers/deviceTime';
import { sortedByName } from '../../../domain/typed/compareNames';
import { projectForms } from '../../api/publishedForms';
import { projectRegisters } from '../../api/registers';
import { mySubmissions } from '../../api/submissions';
import { projectTasks } from '../../api/tasks';
import useRead from '../../redux/useRead';
import { isFillable } from '../builder/list/FormRow';

/** Reads one project's lists, and draws nothing. Hooks cannot be called in a loop over projects. */
const ProjectReader = ({ projectId, onRead }) => {
  const { data: forms, error, refetch } = useRead(projectForms, { projectId });
  const { data: tasks } = useRead(projectTasks, { projectId });
  const { data: records } = useRead(mySubmissions, { projectId });
  const { data: registers } = useRead(projectRegisters, { projectId });
  useEffect(() => {
    onRead(projectId, { forms, tasks, records, registers, error, refetch });
  }, [onRead, projectId, forms, tasks, records, registers, error, refetch]);
  return null;
};

const gather = (projects, lists) => {
  const open = projects.filter(({ status }) => status !== 'closed');
  const fromOpen = (kind) =>
    open.flatMap((project) => lists[project.id]?.[kind]?.map((row) => ({ ...row, project })) ?? []);
  const records = projects.flatMap(({ id }) => lists[id]?.records ?? []);
  const today = deviceDate(new Date());
  const unread = open.find(({ id }) => !lists[id]?.forms);
  return {
    forms: sortedByName(fromOpen('forms').filter(isFillable)),
    formsRead: unread ? { ...lists[unread.id] } : { data: true },
    registers: sortedByName(fromOpen('registers')),
    tasks: fromOpen('tasks')
      .filter(({ status }) => status !== 'done')
      .sort((one, other) => one.dueDate.localeCompare(other.dueDate)),
    hasRecords: projects.every(({ id }) => lists[id]?.records),
    rejected: records.filter(({ status }) => status === 'rejected'),
    waiting: records.filter(({ status }) => status === 'queued'),
    collectedToday: records.filter(
      ({ capturedAt }) => capturedAt && deviceDate(new Date(capturedAt)) === today,
    ),
  };
};

/**
 * The user's work across these projects. Forms, registers and tasks carry their `project`, and come only from
 * projects that are not closed. The caller must draw `readers`, which keep it all current.
 */
const useWork = (projects) => {
  const [lists, setLists] = useState({});
  const onRead = useCallback((id, read) => setLists((all) => ({ ...all, [id]: read })), []);
  return {
    ...useMemo(() => gather(projects, lists), [projects, lists]),
    readers: projects.map(({ id }) => <ProjectReader key={id} projectId={id} onRead={onRead} />),
  };
};

export default useWork;
