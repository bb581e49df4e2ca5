import { useMemo } from 'react';
import { todayOf } from '../../../domain/calendar';
import { dueCheckerFor } from '../../../domain/registers/coverage';
import useProject from '../../hooks/useProject';

/** The forms that are expected for every entry of a register, each with `isDue(entry)`. */
const useDueForms = ({ forms }) => {
  const { project } = useProject();
  const today = todayOf(project);
  return useMemo(
    () =>
      forms
        .filter(({ frequency }) => frequency)
        .map((form) => ({ ...form, isDue: dueCheckerFor(form, project, today) })),
    [forms, project, today],
  );
};

export default useDueForms;
