import { MAX_NAME_LENGTH } from '../../../domain/limits';
import DateInput from '../../components/DateInput';
import TextField from '../../components/TextField';
import { t } from '../../i18n';

/** The inputs that a new project and its settings share. */
const ProjectInputs = ({ inputs: { typed, picked }, errors, autoFocus }) => (
  <>
    <TextField
      label={t('projects.name')}
      {...typed('name')}
      error={errors.name}
      maxLength={MAX_NAME_LENGTH}
      autoFocus={autoFocus}
    />
    <DateInput label={t('projects.startDate')} {...picked('startDate')} error={errors.startDate} />
    <DateInput label={t('projects.endDate')} {...picked('endDate')} error={errors.endDate} />
  </>
);

export default ProjectInputs;
