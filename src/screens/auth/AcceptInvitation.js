import { useState } from 'react';
import { INVITATION_CODE_LENGTH, readCode } from '../../../domain/codes';
import { previewInvitation } from '../../api/account';
import { acceptInvitation } from '../../api/orgs';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';
import usePreferences from '../../redux/usePreferences';
import useSession from '../../redux/useSession';
import useWrite from '../../redux/useWrite';
import InvitationNotice from './InvitationNotice';
import useOpenRead from './useOpenRead';

const AcceptInvitation = ({ code: linked = '', onJoined }) => {
  const { user, serverUrl } = useSession();
  const { setOrgId } = usePreferences();
  const accept = useWrite(acceptInvitation);
  const [code, setCode] = useState(linked);
  const isWhole = readCode(code).length === INVITATION_CODE_LENGTH;
  const offer = useOpenRead(isWhole && previewInvitation, serverUrl, code);
  const attempt = useAttempt(async () => {
    checkInputs({ code: !code.trim() && t('auth.inviteCodeNeeded') });
    const { data } = await accept({ code });
    setOrgId(data.orgId);
    onJoined();
  });
  return (
    <Page title={t('auth.joinTitle')} width='narrow'>
      {!attempt.error && <InvitationNotice read={offer} />}
      <Text>{t(user.isCollector ? 'errors.collector_account' : 'auth.joinAs', user)}</Text>
      <TextField
        label={t('auth.inviteCode')}
        value={code}
        onChangeText={setCode}
        error={attempt.fields.code}
        autoCapitalize='none'
        autoCorrect={false}
        onSubmitEditing={() => attempt.run()}
      />
      <ErrorNotice error={attempt.error} />
      <Button title={t('auth.join')} busy={attempt.busy} onPress={attempt.run} />
    </Page>
  );
};

export default AcceptInvitation;
