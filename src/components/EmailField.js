import { isEmail, normalEmail } from '../../domain/emails';
import { t } from '../i18n';
import TextField from './TextField';

/** What is wrong with one typed address, if anything. */
export const problemWithEmail = (typed) => {
  if (!typed.trim()) return t('common.emailNeeded');
  return !isEmail(normalEmail(typed)) && t('team.notAnEmail', { email: typed.trim() });
};

const EmailField = (props) => (
  <TextField
    label={t('common.email')}
    inputMode='email'
    autoComplete='email'
    autoCapitalize='none'
    autoCorrect={false}
    {...props}
  />
);

export default EmailField;
