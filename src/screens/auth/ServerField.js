import TextField from '../../components/TextField';
import { canChooseServer } from '../../device/serverAddress';
import { t } from '../../i18n';

/** Asks which server to use, on a phone. A browser uses the one that served it. */
const ServerField = (props) =>
  canChooseServer ? (
    <TextField
      label={t('auth.server')}
      hint={t('auth.serverHint')}
      inputMode='url'
      autoCapitalize='none'
      autoCorrect={false}
      {...props}
    />
  ) : null;

export default ServerField;
