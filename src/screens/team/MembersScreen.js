import { useMemo, useState } from 'react';
import { orgMembers } from '../../api/orgs';
import Page from '../../components/Page';
import Row from '../../components/Row';
import RowList from '../../components/RowList';
import useOrg from '../../hooks/useOrg';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import InvitationsSheet from './InvitationsSheet';
import InviteSheet from './InviteSheet';
import MemberRow from './MemberRow';

const wordsOf = ({ name, email }) => `${name ?? ''} ${email}`;

/** Everybody in an organisation, with the invitations that are still open. */
const MembersScreen = ({ route: { params } }) => {
  const { org, allows } = useOrg(params.orgId);
  const members = useRead(orgMembers, { orgId: params.orgId });
  const current = useMemo(
    () => members.data?.filter(({ status }) => status !== 'removed'),
    [members.data],
  );
  const search = useSearch(current, wordsOf);
  const [inviting, setInviting] = useState(false);
  const [renewed, setRenewed] = useState(null);
  const manages = allows('manageMembers');

  return (
    <Page
      title={t('team.members')}
      subtitle={org?.name}
      search={{ ...search, label: t('team.search') }}
      scroll={false}
      add={manages && { title: t('team.invitePeople'), onPress: () => setInviting(true) }}
    >
      <RowList
        read={members}
        items={search.found}
        empty={{ icon: 'search-off', text: t('common.noMatches') }}
        renderRow={(member) =>
          manages ? (
            <MemberRow member={member} onInvited={setRenewed} />
          ) : (
            <Row title={member.name ?? member.email} subtitle={t(`common.roles.${member.role}`)} />
          )
        }
      />
      {inviting && <InviteSheet orgId={params.orgId} onClose={() => setInviting(false)} />}
      {renewed && <InvitationsSheet invitations={renewed} onClose={() => setRenewed(null)} />}
    </Page>
  );
};

export default MembersScreen;
