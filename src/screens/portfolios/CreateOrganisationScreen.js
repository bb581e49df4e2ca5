import { useState } from 'react';
import { MAX_NAME_LENGTH } from '../../../domain/limits';
import { createOrg } from '../../api/orgs';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Page from '../../components/Page';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useOrg from '../../hooks/useOrg';
import { t } from '../../i18n';
import usePreferences from '../../redux/usePreferences';
import useWrite from '../../redux/useWrite';
import { newId } from '../../services/newId';
import InvitationsSheet from '../team/InvitationsSheet';
import InviteeInputs from '../team/InviteeInputs';
import useInvitees from '../team/useInvitees';

const CreateOrganisationScreen = ({ navigation }) => {
  const { orgs } = useOrg();
  const { setOrgId } = usePreferences();
  const create = useWrite(createOrg);
  const invitees = useInvitees();
  const [name, setName] = useState('');
  // Kept so that a second try, after the invitations failed, makes no second organisation.
  const [createdId, setCreatedId] = useState();
  const goHome = () => navigation.popTo('Portfolios');

  const attempt = useAttempt(async () => {
    checkInputs({ name: !name.trim() && t('common.nameNeeded'), ...invitees.problems });
    const id = createdId ?? newId();
    if (!createdId) await create({ id, name: name.trim() });
    setCreatedId(id);
    setOrgId(id);
    if (invitees.invites.length > 0) await invitees.send(id);
    else goHome();
  });

  return (
    <Page title={t('portfolios.createOrganisation')} onBack={orgs.data?.length ? undefined : false}>
      <TextField
        label={t('portfolios.organisationName')}
        value={name}
        onChangeText={setName}
        error={attempt.fields.name}
        readOnly={Boolean(createdId)}
        maxLength={MAX_NAME_LENGTH}
        onSubmitEditing={() => attempt.run()}
      />
      <Text variant='heading'>{t('portfolios.inviteTeam')}</Text>
      <Text variant='small' color='muted'>
        {t('portfolios.inviteLater')}
      </Text>
      <InviteeInputs invitees={invitees} errors={attempt.fields} />
      <ErrorNotice error={attempt.error} />
      <Button
        title={t('portfolios.createOrganisation')}
        busy={attempt.busy}
        onPress={attempt.run}
      />
      <Button
        kind='outlined'
        title={t('portfolios.haveCode')}
        onPress={() => navigation.navigate('Join')}
      />
      {invitees.sent && <InvitationsSheet invitations={invitees.sent} onClose={goHome} />}
    </Page>
  );
};

export default CreateOrganisationScreen;
