import { t } from '../i18n';
import Badge from './Badge';

/** Marks a record whose last change is still in the queue. */
const UnsentMark = () => <Badge tone='warning' icon='cloud-upload' text={t('common.unsent')} />;

export default UnsentMark;
