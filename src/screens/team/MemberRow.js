import { makeResetLink } from '../../api/account';
import { changeMembership, invitePeople } from '../../api/orgs';
import Badge from '../../components/Badge';
import { confirm } from '../../components/confirm';
import MenuButton from '../../components/MenuButton';
import Row from '../../components/Row';
import { toastError } from '../../components/toast';
import { deskLanguage, t } from '../../i18n';
import useSession from '../../redux/useSession';
import useWrite from '../../redux/useWrite';
import InvitationBadge, { hasExpired } from './InvitationBadge';
import { roleOptions } from './roleOptions';

/** The items of an admin's menu for a member. `onOpen` is given what a sheet should show. */
const useMemberActions = (member, onOpen) => {
  const { id, orgId, userId, email, role, status, isCollector } = member;
  const name = member.name ?? email;
  const isSelf = useSession().user?.id === userId;
  const save = useWrite(changeMembership);
  const invite = useWrite(invitePeople);
  const makeLink = useWrite(makeResetLink);
  const invited = status === 'invited';

  const change = (what) => save({ id, email: email ?? name, ...what }).catch(toastError);
  const changeRole = async ({ value, label }) => {
    const leaving = isSelf ? 'team.youLeaveAdmin' : 'team.leavesAdmin';
    const question = {
      title: t('team.changeRoleTitle', { name, role: label }),
      message: t(value === 'admin' ? 'team.becomesAdmin' : leaving),
      action: t('team.changeRole'),
    };
    if (![role, value].includes('admin') || (await confirm(question))) change({ role: value });
  };
  const remove = async () => {
    const agreed = await confirm({
      title: t('team.removeMember', { name }),
      message: t(invited ? 'team.linkStops' : 'team.accessEnds'),
      action: t('common.remove'),
    });
    if (agreed) change({ status: 'removed' });
  };
  const renew = () =>
    invite({ orgId, invites: [{ email, role }], language: deskLanguage() }).then(
      ({ data }) => onOpen({ invitations: data.items }),
      toastError,
    );
  const reset = () =>
    makeLink({ id }).then(({ data }) => onOpen({ resetLink: { name, ...data } }), toastError);

  const item = (icon, textKey, onPress) => ({ icon, label: t(textKey), onPress });
  if (status === 'removed') {
    return [item('person-add', 'team.bringBack', () => change({ status: 'active' }))];
  }
  const removal = { ...item('person-remove', 'common.remove', remove), danger: true };
  if (isCollector) {
    return [item('alternate-email', 'team.upgrade', () => onOpen({ upgrading: member })), removal];
  }
  return [
    member.link &&
      !hasExpired(member) &&
      item('link', 'team.showLink', () => onOpen({ invitations: [member] })),
    invited && item('autorenew', 'team.newLink', renew),
    ...roleOptions()
      .filter(({ value }) => value !== role)
      .map((option) => ({
        icon: 'badge',
        label: t('team.changeRoleTo', { role: option.label }),
        onPress: () => changeRole(option),
      })),
    !invited && !isSelf && item('lock-reset', 'team.makeResetLink', reset),
    removal,
  ];
};

/** A member of the organisation, or a pending invitation, with what an admin can do to it. */
const MemberRow = ({ member, onOpen }) => {
  const { email, role, status, unsent } = member;
  const name = member.name ?? email;
  const actions = useMemberActions(member, onOpen);
  return (
    <Row
      title={name}
      subtitle={member.isCollector ? t('collectors.collector') : member.name && email}
      unsent={unsent}
      trailing={<MenuButton name={name} items={actions} />}
    >
      <Badge icon='badge' text={t(`common.roles.${role}`)} />
      {status === 'invited' && <InvitationBadge invitation={member} />}
      {status === 'removed' && <Badge tone='quiet' icon='block' text={t('team.removed')} />}
    </Row>
  );
};

export default MemberRow;
