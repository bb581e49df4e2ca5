import { invitePeople } from '../../../api/orgs';
import EmailField, { problemWithEmail } from '../../../components/EmailField';
import FormSheet from '../../../components/FormSheet';
import SelectField from '../../../components/SelectField';
import Text from '../../../components/Text';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import { deskLanguage, t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import { roleOptions } from '../roleOptions';

/** Invites a collector to make their account a full one, which may then have any role. */
const UpgradeSheet = ({ member: { orgId, userId, name }, onInvited, onClose }) => {
  const invite = useWrite(invitePeople);
  const { values, changed, typed, picked } = useInputs({ email: '', role: 'field' });
  const attempt = useAttempt(async () => {
    checkInputs({ email: problemWithEmail(values.email) });
    const invites = [{ ...values, collectorId: userId }];
    const { data } = await invite({ orgId, invites, language: deskLanguage() }).catch((error) => {
      checkInputs({ email: error.code === 'already_member' && t('team.alreadyMember', values) });
      throw error;
    });
    onInvited(data.items);
  }, values);

  return (
    <FormSheet
      title={t('team.upgrade')}
      action={t('team.invite')}
      {...{ attempt, changed, onClose }}
    >
      <Text>{t('team.upgradeHelp', { name })}</Text>
      <EmailField autoComplete='off' {...typed('email', attempt)} />
      <SelectField
        label={t('team.role')}
        hint={t(`team.roleHints.${values.role}`)}
        options={roleOptions()}
        {...picked('role')}
      />
    </FormSheet>
  );
};

export default UpgradeSheet;
