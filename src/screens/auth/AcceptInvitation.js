import { useState } from 'react';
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

const AcceptInvitation = ({ code: linked = '', onJoined }) => {
  const { user } = useSession();
  const { setOrgId } = usePreferences();
  const accept = useWrite(acceptInvitation);
  const [code, setCode] = useState(linked);
  const attempt = useAttempt(async () => {
    checkInputs({ code: !code.trim() && t('auth.inviteCodeNeeded') });
    const { data } = await accept({ code });
    setOrgId(data.orgId);
    onJoined();
  });
  return (
    <Page title={t('auth.joinTitle')} width='narrow'>
      <Text>{t('auth.joinAs', user)}</Text>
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
