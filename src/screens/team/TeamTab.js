import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { orgMembers } from '../../api/orgs';
import Button from '../../components/Button';
import ListDivider from '../../components/ListDivider';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import { toastError } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import useProject from '../../hooks/useProject';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import AddMembersSheet from './AddMembersSheet';
import AddCollectorsSheet from './collectors/AddCollectorsSheet';
import CardsSheet from './collectors/CardsSheet';
import CollectorsCard from './collectors/CollectorsCard';
import InvitationBadge from './InvitationBadge';
import { searchTextOf } from './searchTextOf';
import TeamRow from './TeamRow';
import useTeam from './useTeam';

const SEARCH_FROM = 10;

const TeamTab = ({ navigation }) => {
  const { project, allows } = useProject();
  const { orgId } = project;
  const edits = allows('editProjectTeam');
  const everybody = useRead(orgMembers, { orgId }, { skip: !edits });
  const pending = everybody.data?.filter(({ status }) => status === 'invited') ?? [];
  const team = useTeam();
  const { members } = team;
  const search = useSearch(members, searchTextOf);
  const [sheet, setSheet] = useState({});

  const onClose = () => setSheet({});
  const onShowCards = (cards) => setSheet({ cards });
  const { run: onRenew } = useAttempt((people) => team.renew(people).then(onShowCards, toastError));

  return (
    <Page
      title={t('common.tabs.Team')}
      scroll={false}
      search={
        (members.length >= SEARCH_FROM || search.searching) && {
          ...search,
          label: t('team.search'),
        }
      }
      add={edits && { title: t('team.addMembers'), onPress: () => setSheet({ adding: 'members' }) }}
    >
      <RowList
        items={search.found}
        empty={{ icon: 'group', text: t(search.searching ? 'common.noMatches' : 'team.empty') }}
        renderRow={(member) => <TeamRow {...{ member, team, onShowCards, onRenew }} />}
        header={
          <CollectorsCard
            {...{ members, onShowCards, onRenew }}
            onAdd={() => setSheet({ adding: 'collectors' })}
          />
        }
        footer={
          <>
            {pending.length > 0 && <ListDivider title={t('team.pendingInvitations')} />}
            {pending.map((invitation) => (
              <Row
                key={invitation.id}
                icon='mail-outline'
                title={invitation.email}
                subtitle={t(`common.roles.${invitation.role}`)}
              >
                <InvitationBadge invitation={invitation} />
              </Row>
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
      {sheet.adding === 'members' && (
        <AddMembersSheet {...{ everybody, members, onClose }} onAdd={team.add} />
      )}
      {sheet.adding === 'collectors' && (
        <AddCollectorsSheet onAdded={onShowCards} onClose={onClose} />
      )}
      {sheet.cards && <CardsSheet cards={sheet.cards} onClose={onClose} />}
    </Page>
  );
};

const styles = StyleSheet.create({ manage: { margin: space.lg } });

export default TeamTab;
