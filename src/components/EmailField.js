import { t } from '../i18n';
import TextField from './TextField';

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
