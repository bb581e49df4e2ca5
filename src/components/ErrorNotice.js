import { errorText } from '../i18n/errorText';
import Notice from './Notice';

/** Says why an attempt failed, if it did. */
const ErrorNotice = ({ error, ...rest }) =>
  error && !error.shownBesideInputs ? (
    <Notice tone='error' text={errorText(error)} {...rest} />
  ) : null;

export default ErrorNotice;
