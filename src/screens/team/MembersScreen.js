import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { orgMembers } from '../../api/orgs';
import Choice from '../../components/Choice';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import useOrg from '../../hooks/useOrg';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import UpgradeSheet from './collectors/UpgradeSheet';
import InvitationsSheet from './InvitationsSheet';
import InviteSheet from './InviteSheet';
import MemberRow from './MemberRow';
import ResetLinkSheet from './ResetLinkSheet';
import { searchTextOf } from './searchTextOf';

/** An invitation that was withdrawn has no user, and cannot be brought back. */
const wasMember = ({ status, userId }) => status === 'removed' && Boolean(userId);

/** Everybody in an organisation, with the invitations that are still open. */
const MembersScreen = ({ route: { params } }) => {
  const { org, allows } = useOrg(params.orgId);
  const members = useRead(orgMembers, { orgId: params.orgId });
  const [withRemoved, setWithRemoved] = useState(false);
  const current = useMemo(
    () =>
      members.data?.filter(
        (member) => member.status !== 'removed' || (withRemoved && wasMember(member)),
      ),
    [members.data, withRemoved],
  );
  const search = useSearch(current, searchTextOf);
  const [{ inviting, invitations, resetLink, upgrading }, setSheet] = useState({});
  const onClose = () => setSheet({});
  const manages = allows('manageMembers');

  return (
    <Page
      title={t('team.members')}
      subtitle={org?.name}
      search={{ ...search, label: t('team.search') }}
      scroll={false}
      add={
        manages && { title: t('team.invitePeople'), onPress: () => setSheet({ inviting: true }) }
      }
    >
      <RowList
        read={members}
        items={search.found}
        empty={{ icon: 'search-off', text: t('common.noMatches') }}
        renderRow={(member) =>
          manages ? (
            <MemberRow member={member} onOpen={setSheet} />
          ) : (
            <Row title={member.name ?? member.email} subtitle={t(`common.roles.${member.role}`)} />
          )
        }
        footer={
          manages &&
          members.data?.some(wasMember) && (
            <Choice
              label={t('team.showRemoved')}
              checked={withRemoved}
              onChange={setWithRemoved}
              style={styles.removed}
            />
          )
        }
      />
      {inviting && <InviteSheet orgId={params.orgId} onClose={onClose} />}
      {invitations && <InvitationsSheet {...{ invitations, onClose }} />}
      {resetLink && <ResetLinkSheet {...resetLink} onClose={onClose} />}
      {upgrading && (
        <UpgradeSheet
          member={upgrading}
          onInvited={(items) => setSheet({ invitations: items })}
          onClose={onClose}
        />
      )}
    </Page>
  );
};

const styles = StyleSheet.create({ removed: { margin: space.lg } });

export default MembersScreen;
