import Badge from '../../components/Badge';
import { t } from '../../i18n';

export const hasExpired = ({ expiresAt }) => Date.parse(expiresAt) <= Date.now();

/** Says whether an invitation that nobody has accepted still works. */
const InvitationBadge = ({ invitation }) =>
  hasExpired(invitation) ? (
    <Badge tone='error' text={t('team.expired')} />
  ) : (
    <Badge tone='warning' icon='schedule' text={t('team.pending')} />
  );

export default InvitationBadge;
