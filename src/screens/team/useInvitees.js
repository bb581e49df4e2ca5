import { useState } from 'react';
import { isEmail, splitEmails } from '../../../domain/emails';
import { invitePeople } from '../../api/orgs';
import { checkInputs } from '../../hooks/useAttempt';
import { deskLanguage, t } from '../../i18n';
import useWrite from '../../redux/useWrite';

const problemWith = (emails) => {
  const wrong = splitEmails(emails).find((email) => !isEmail(email));
  return wrong && t('team.notAnEmail', { email: wrong });
};

/** The people to invite, as rows of addresses that share a role. `sent` holds their invitations. */
const useInvitees = () => {
  const invite = useWrite(invitePeople);
  const [rows, setRows] = useState([{ key: 0, emails: '', role: 'field' }]);
  const [sent, setSent] = useState(null);
  const invites = rows.flatMap(({ emails, role }) =>
    splitEmails(emails).map((email) => ({ email, role })),
  );
  const nameTheMember = (error) => {
    const { email } = invites.find((_, index) => error.fields?.[`invites.${index}.email`]) ?? {};
    if (error.code === 'already_member' && email) {
      const { key } = rows.find(({ emails }) => splitEmails(emails).includes(email));
      checkInputs({ [key]: t('team.alreadyMember', { email }) });
    }
    throw error;
  };
  return {
    rows,
    invites,
    sent,
    problems: Object.fromEntries(rows.map(({ key, emails }) => [key, problemWith(emails)])),
    addRow: () => setRows([...rows, { key: rows.length, emails: '', role: 'field' }]),
    changeRow: (key, change) =>
      setRows((now) => now.map((row) => (row.key === key ? { ...row, ...change } : row))),
    send: async (orgId) => {
      const language = deskLanguage();
      const { data } = await invite({ orgId, invites, language }).catch(nameTheMember);
      setSent(data.items);
    },
  };
};

export default useInvitees;
