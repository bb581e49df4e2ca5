import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { orgMembers } from '../../api/orgs';
import { changeProject } from '../../api/projects';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import IconButton from '../../components/IconButton';
import ListDivider from '../../components/ListDivider';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import { toastError } from '../../components/toast';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { space } from '../../themes';
import AddMembersSheet from './AddMembersSheet';

const TeamTab = ({ navigation }) => {
  const { project, allows } = useProject();
  const { id, name, orgId, members } = project;
  const edits = allows('editProjectTeam');
  const everybody = useRead(orgMembers, { orgId }, { skip: !edits });
  const pending = everybody.data?.filter(({ status }) => status === 'invited') ?? [];
  const save = useWrite(changeProject);
  const [adding, setAdding] = useState(false);
  const saveTeam = (change, after) => save({ id, name, change, derived: { members: after } });

  const add = (people) =>
    saveTeam({ addMemberIds: people.map((person) => person.id) }, [
      ...members,
      ...people.map((person) => ({ ...person, unsent: true })),
    ]);
  const remove = async (member) => {
    const agreed = await confirm({
      title: t('team.removeMember', member),
      message: t(member.role === 'admin' ? 'team.adminsSeeAll' : 'team.projectAccessEnds'),
      action: t('common.remove'),
    });
    const others = members.filter((other) => other !== member);
    if (agreed) saveTeam({ removeMemberIds: [member.id] }, others).catch(toastError);
  };

  return (
    <Page
      title={t('common.tabs.Team')}
      scroll={false}
      add={edits && { title: t('team.addMembers'), onPress: () => setAdding(true) }}
    >
      <RowList
        items={members}
        empty={{ icon: 'group', text: t('team.empty') }}
        renderRow={(member) => (
          <Row
            title={member.name}
            subtitle={member.email}
            unsent={member.unsent}
            trailing={
              edits && (
                <IconButton
                  icon='person-remove'
                  label={t('team.removeFromProject', member)}
                  onPress={() => remove(member)}
                />
              )
            }
          >
            <Badge icon='badge' text={t(`common.roles.${member.role}`)} />
          </Row>
        )}
        footer={
          <>
            {pending.length > 0 && <ListDivider title={t('team.pendingInvitations')} />}
            {pending.map((invitation) => (
              <Row
                key={invitation.id}
                icon='schedule'
                title={invitation.email}
                subtitle={t(`common.roles.${invitation.role}`)}
              />
            ))}
            {allows('manageMembers') && (
              <Button
                kind='outlined'
                compact
                title={t('team.manageMembers')}
                onPress={() => navigation.navigate('Members', { orgId })}
                style={styles.manage}
              />
            )}
          </>
        }
      />
      {adding && (
        <AddMembersSheet
          everybody={everybody}
          members={members}
          onAdd={add}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ manage: { margin: space.lg } });

export default TeamTab;
