import { addPeriods } from '../../../domain/calendar';
import {
  findProjectProblems,
  PROJECT_STATUSES,
} from '../../../domain/projects/findProjectProblems';
import { editProject } from '../../api/projects';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Page from '../../components/Page';
import SelectField from '../../components/SelectField';
import TextField from '../../components/TextField';
import { toast } from '../../components/toast';
import UnsentMark from '../../components/UnsentMark';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useConfirmLeaving from '../../hooks/useConfirmLeaving';
import useInputs from '../../hooks/useInputs';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/format';
import { problemTexts } from '../../i18n/problemTexts';
import useWrite from '../../redux/useWrite';
import { showRefusal } from '../indicators/problemTexts';
import ProjectInputs from './ProjectInputs';
import SiteList from './SiteList';

const monthOptions = () =>
  Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: formatDate(addPeriods('2000-01-01', 'monthly', index), { month: 'long' }),
  }));

const SettingsTab = () => {
  const { project } = useProject();
  const save = useWrite(editProject);
  const inputs = useInputs(project);
  useConfirmLeaving(inputs.changed);
  const attempt = useAttempt(async () => {
    checkInputs(problemTexts('projects.problems', findProjectProblems(inputs.values)));
    if (inputs.changed)
      await save({ id: project.id, name: project.name, edit: inputs.edit }).catch(showRefusal);
    inputs.reset();
    toast(t('common.saved'));
  });
  return (
    <Page title={t('common.tabs.Settings')}>
      {project.unsent && <UnsentMark />}
      <ProjectInputs inputs={inputs} errors={attempt.fields} />
      <SelectField
        label={t('projects.status')}
        options={PROJECT_STATUSES.map((value) => ({
          value,
          label: t(`projects.statuses.${value}`),
        }))}
        {...inputs.picked('status')}
      />
      <TextField
        label={t('projects.timeZone')}
        hint={t('projects.timeZoneHint')}
        autoCapitalize='none'
        autoCorrect={false}
        {...inputs.typed('timeZone')}
        error={attempt.fields.timeZone}
      />
      <SelectField
        label={t('projects.yearStart')}
        hint={t('projects.yearStartHint')}
        options={monthOptions()}
        error={attempt.fields.yearStartMonth}
        {...inputs.picked('yearStartMonth')}
      />
      <ErrorNotice error={attempt.error} />
      <Button title={t('common.save')} busy={attempt.busy} onPress={attempt.run} />
      <SiteList />
    </Page>
  );
};

export default SettingsTab;
