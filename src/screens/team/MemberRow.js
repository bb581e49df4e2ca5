import { changeMembership, invitePeople } from '../../api/orgs';
import Badge from '../../components/Badge';
import { confirm } from '../../components/confirm';
import MenuButton from '../../components/MenuButton';
import Row from '../../components/Row';
import { toastError } from '../../components/toast';
import { currentLanguage, t } from '../../i18n';
import useWrite from '../../redux/useWrite';
import { roleOptions } from './roleOptions';

/** A member of the organisation, or a pending invitation, with what an admin can do to it. */
const MemberRow = ({ member, onInvited }) => {
  const { id, orgId, email, role, status, unsent } = member;
  const name = member.name ?? email;
  const invited = status === 'invited';
  const save = useWrite(changeMembership);
  const invite = useWrite(invitePeople);
  const change = (what) => save({ id, email, ...what }).catch(toastError);

  const renew = () =>
    invite({ orgId, invites: [{ email, role }], language: currentLanguage() }).then(
      ({ data }) => onInvited(data.items),
      toastError,
    );
  const remove = async () => {
    const agreed = await confirm({
      title: t('team.removeMember', { name }),
      message: t(invited ? 'team.linkStops' : 'team.accessEnds'),
      action: t('common.remove'),
    });
    if (agreed) change({ status: 'removed' });
  };
  const roleItems = roleOptions()
    .filter(({ value }) => value !== role)
    .map(({ value, label }) => ({
      icon: 'badge',
      label: t('team.changeRoleTo', { role: label }),
      onPress: () => change({ role: value }),
    }));

  return (
    <Row
      title={name}
      subtitle={member.name && email}
      unsent={unsent}
      trailing={
        <MenuButton
          name={name}
          items={[
            member.link && {
              icon: 'link',
              label: t('team.showLink'),
              onPress: () => onInvited([member]),
            },
            invited && { icon: 'autorenew', label: t('team.newLink'), onPress: renew },
            ...roleItems,
            { icon: 'person-remove', label: t('common.remove'), danger: true, onPress: remove },
          ]}
        />
      }
    >
      <Badge icon='badge' text={t(`common.roles.${role}`)} />
      {invited && <Badge tone='warning' icon='schedule' text={t('team.pending')} />}
    </Row>
  );
};

export default MemberRow;
