import { firstStepsOf } from '../../../domain/projects/nextStep';
import { listedForms } from '../../api/forms';
import { projectIndicators } from '../../api/indicators';
import useProject from '../../hooks/useProject';
import usePreferences from '../../redux/usePreferences';
import useRead from '../../redux/useRead';
import { useFormCounts } from '../data/FormCounts';

/** The project's first steps, `{ done, next, hide }`, or nothing where none should show. */
const useFirstSteps = () => {
  const { project, projectId } = useProject();
  const { hiddenSteps, setHiddenSteps } = usePreferences();
  const counts = useFormCounts();
  const skip =
    hiddenSteps?.[projectId] ||
    project.status === 'closed' ||
    !counts?.every(({ approved }) => !approved);
  const indicators = useRead(projectIndicators, { projectId }, { skip }).data?.indicators;
  const forms = useRead(listedForms, { projectId }, { skip }).data;
  if (!indicators || !forms) return {};
  return {
    ...firstStepsOf({ indicators, forms, counts, members: project.members }),
    hide: () => setHiddenSteps({ ...hiddenSteps, [projectId]: true }),
  };
};

export default useFirstSteps;
