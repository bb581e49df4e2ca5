import { changePassword } from '../../api/account';
import FormSheet from '../../components/FormSheet';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { toast } from '../../components/toast';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import useWrite from '../../redux/useWrite';
import NewPasswordField, { problemWithPassword } from '../auth/NewPasswordField';

const ChangePasswordSheet = ({ onClose }) => {
  const change = useWrite(changePassword);
  const { values, typed, changed } = useInputs({ currentPassword: '', password: '' });
  const attempt = useAttempt(async () => {
    checkInputs({
      currentPassword: !values.currentPassword && t('auth.passwordNeeded'),
      password: problemWithPassword(values.password),
    });
    await change(values).catch((error) => {
      checkInputs({
        currentPassword: error.code === 'wrong_password' && t('errors.wrong_password'),
      });
      throw error;
    });
    toast(t('account.passwordChanged'));
    onClose();
  });

  return (
    <FormSheet title={t('account.changePassword')} {...{ attempt, changed, onClose }}>
      <TextField
        label={t('account.currentPassword')}
        secret
        autoComplete='current-password'
        {...typed('currentPassword', attempt)}
      />
      <NewPasswordField {...typed('password', attempt)} />
      <Text variant='small' color='muted'>
        {t('account.otherDevices')}
      </Text>
    </FormSheet>
  );
};

export default ChangePasswordSheet;
