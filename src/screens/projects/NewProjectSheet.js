import { findProjectProblems } from '../../../domain/projects/findProjectProblems';
import { createProject } from '../../api/projects';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import { problemTexts } from '../../i18n/problemTexts';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';
import ProjectInputs from './ProjectInputs';

const NewProjectSheet = ({ org, portfolioId, portfolios, onClose }) => {
  const create = useWrite(createProject);
  const inputs = useInputs({ portfolioId, name: '' });
  const attempt = useAttempt(async () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const project = { ...inputs.values, id: newId(), name: inputs.values.name.trim(), timeZone };
    checkInputs(problemTexts('projects.problems', findProjectProblems(project)));
    await create({ project, derived: { orgId: org.id, role: org.role } });
    onClose();
  });
  return (
    <FormSheet
      title={t('projects.new')}
      action={t('common.create')}
      changed={inputs.changed}
      {...{ attempt, onClose }}
    >
      <ProjectInputs inputs={inputs} errors={attempt.fields} autoFocus />
      <SelectField
        label={t('projects.portfolio')}
        options={portfolios.map(({ id, name }) => ({ value: id, label: name }))}
        {...inputs.picked('portfolioId')}
      />
    </FormSheet>
  );
};

export default NewProjectSheet;
