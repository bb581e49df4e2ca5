import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import { t } from '../../i18n';

/** What an invitation offers, or that it no longer works. `read` is from `useOpenRead`. */
const InvitationNotice = ({ read: { data, error } }) => {
  if (error?.code === 'invalid_invitation') return <ErrorNotice error={error} />;
  if (!data?.orgName) return null;
  const role = t(`common.roles.${data.role}`);
  return <Notice icon='domain' text={t('auth.invitedAs', { orgName: data.orgName, role })} />;
};

export default InvitationNotice;
