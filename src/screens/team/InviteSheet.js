import FormSheet from '../../components/FormSheet';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';
import InvitationsSheet from './InvitationsSheet';
import InviteeInputs from './InviteeInputs';
import useInvitees from './useInvitees';

const InviteSheet = ({ orgId, onClose }) => {
  const invitees = useInvitees();
  const anyTyped = invitees.invites.length > 0;
  const attempt = useAttempt(() => {
    checkInputs(anyTyped ? invitees.problems : { 0: t('common.emailNeeded') });
    return invitees.send(orgId);
  });
  if (invitees.sent) return <InvitationsSheet invitations={invitees.sent} onClose={onClose} />;
  return (
    <FormSheet
      title={t('team.invitePeople')}
      action={t('team.invite')}
      changed={anyTyped}
      {...{ attempt, onClose }}
    >
      <InviteeInputs invitees={invitees} errors={attempt.fields} />
    </FormSheet>
  );
};

export default InviteSheet;
