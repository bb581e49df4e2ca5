import { useState } from 'react';
import Badge from '../../components/Badge';
import { confirm } from '../../components/confirm';
import IconButton from '../../components/IconButton';
import MenuButton from '../../components/MenuButton';
import Row from '../../components/Row';
import { toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatAge } from '../../i18n/format';
import RenameSheet from './collectors/RenameSheet';

/** Badge's props for where somebody's sign-in stands. */
const statusOf = ({ devices, syncedAt, codeState }) => {
  const badge = (key, tone, icon, params) => ({
    text: t(`collectors.status.${key}`, params),
    tone,
    icon,
  });
  if (devices > 0 && syncedAt)
    return badge('synced', 'good', 'cloud-done', { age: formatAge(syncedAt) });
  if (devices > 0) return badge('signedIn', 'good');
  if (codeState === 'ready') return badge('waiting', 'quiet', 'schedule');
  return codeState === 'expired'
    ? badge('expired', 'warning')
    : badge('signedOut', 'quiet', 'logout');
};

/** Somebody on the project. `team` is from `useTeam`. */
const TeamRow = ({ member, team, onShowCards, onRenew }) => {
  const edits = useProject().allows('editProjectTeam');
  const [renaming, setRenaming] = useState(false);

  const remove = async () => {
    const agreed = await confirm({
      title: t('team.removeMember', member),
      message: t(member.role === 'admin' ? 'team.adminsSeeAll' : 'team.projectAccessEnds'),
      action: t('common.remove'),
    });
    if (agreed) team.remove(member).catch(toastError);
  };
  const renew = async () => {
    const question = {
      title: t('collectors.replaceCode', member),
      message: t('collectors.replaceCodeMessage'),
      action: t('collectors.newCode'),
    };
    if (!member.code || (await confirm(question))) onRenew([member]);
  };
  const signOut = async () => {
    const agreed = await confirm({
      title: t('collectors.signOutTitle', member),
      message: t('collectors.signOutMessage'),
      action: t('account.signOut'),
    });
    if (agreed) team.signOut(member).catch(toastError);
  };

  const controls = member.canManage ? (
    <MenuButton
      name={member.name}
      items={[
        member.code && {
          icon: 'qr-code-2',
          label: t('collectors.showCard'),
          onPress: () => onShowCards([member]),
        },
        { icon: 'autorenew', label: t('collectors.newCode'), onPress: renew },
        member.devices > 0 && {
          icon: 'phonelink-erase',
          label: t('collectors.signOut'),
          onPress: signOut,
        },
        { icon: 'edit', label: t('common.rename'), onPress: () => setRenaming(true) },
        {
          icon: 'person-remove',
          label: t('team.removeFromThisProject'),
          danger: true,
          onPress: remove,
        },
      ]}
    />
  ) : (
    <IconButton icon='person-remove' label={t('team.removeFromProject', member)} onPress={remove} />
  );

  return (
    <>
      <Row
        title={member.name}
        subtitle={member.email ?? t('collectors.collector')}
        unsent={member.unsent}
        trailing={edits && controls}
      >
        {member.devices !== undefined && <Badge {...statusOf(member)} />}
        {!member.isCollector && <Badge icon='badge' text={t(`common.roles.${member.role}`)} />}
      </Row>
      {renaming && <RenameSheet member={member} onClose={() => setRenaming(false)} />}
    </>
  );
};

export default TeamRow;
