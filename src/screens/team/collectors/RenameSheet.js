import { MAX_NAME_LENGTH } from '../../../../domain/limits';
import { renameCollector } from '../../../api/collectors';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';

const RenameSheet = ({ member: { id, name }, onClose }) => {
  const { projectId } = useProject();
  const rename = useWrite(renameCollector);
  const { values, changed, typed } = useInputs({ name });
  const attempt = useAttempt(async () => {
    checkInputs({ name: !values.name.trim() && t('common.nameNeeded') });
    await rename({ projectId, userId: id, ...values });
    onClose();
  });
  return (
    <FormSheet title={t('common.rename')} {...{ attempt, changed, onClose }}>
      <TextField
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        {...typed('name', attempt)}
      />
    </FormSheet>
  );
};

export default RenameSheet;
