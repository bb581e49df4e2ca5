import { useMemo } from 'react';
import { byPeriod } from '../../../domain/indicators/definition';
import { projectReport } from '../../api/reports';
import useProject from '../../hooks/useProject';
import useRead from '../../redux/useRead';

/**
 * The `read` of the project's report, and its `indicators` as results (see
 * domain/indicators/figures.js), each with the excerpt of its `form`.
 */
const useResults = () => {
  const { project, projectId } = useProject();
  const { yearStartMonth, closedThrough } = project;
  const read = useRead(projectReport, { projectId });
  const { data } = read;
  const indicators = useMemo(
    () =>
      data?.indicators.map(({ values, withoutValue, ...indicator }) => ({
        ...{ yearStartMonth, closedThrough, ...indicator },
        values: [...values, ...withoutValue].sort(byPeriod),
        form: data.forms[indicator.formId],
      })),
    [data, yearStartMonth, closedThrough],
  );
  return { read, indicators };
};

export default useResults;
