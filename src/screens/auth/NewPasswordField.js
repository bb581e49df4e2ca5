import { MIN_PASSWORD_LENGTH } from '../../../domain/limits';
import TextField from '../../components/TextField';
import { t } from '../../i18n';

const rule = () => t('auth.passwordRule', { min: MIN_PASSWORD_LENGTH });

/** Why a password cannot be used, if it cannot. */
export const problemWithPassword = (password) => password.length < MIN_PASSWORD_LENGTH && rule();

const NewPasswordField = (props) => (
  <TextField
    label={t('account.newPassword')}
    hint={rule()}
    secret
    autoComplete='new-password'
    {...props}
  />
);

export default NewPasswordField;
