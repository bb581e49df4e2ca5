import { t } from '../i18n';
import Badge from './Badge';

const LOOKS = {
  draft: { tone: 'quiet', icon: 'edit' },
  queued: { tone: 'warning', icon: 'cloud-upload' },
  submitted: { tone: 'info', icon: 'cloud-done' },
  approved: { tone: 'good' },
  rejected: { tone: 'error', icon: 'cancel' },
};

const SubmissionBadge = ({ status }) => (
  <Badge text={t(`common.submissionStatus.${status}`)} {...LOOKS[status]} />
);

export default SubmissionBadge;
