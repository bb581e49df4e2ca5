import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { t } from '../../i18n';
import PassOnButton from './PassOnButton';

/** The links and codes of invitations, to pass on to the people invited. */
const InvitationsSheet = ({ invitations, onClose }) => (
  <Sheet
    title={t('team.invitationsReady')}
    onClose={onClose}
    footer={<Button title={t('common.done')} onPress={onClose} />}
  >
    <Text>{t('team.passOnLinks')}</Text>
    {invitations.map(({ id, email, role, code, link, emailed }) => (
      <Card key={id}>
        <Text variant='strong'>{`${email} · ${t(`common.roles.${role}`)}`}</Text>
        {emailed && <Text color='good'>{t('account.emailed')}</Text>}
        {emailed === false && <Text color='warning'>{t('account.notEmailed')}</Text>}
        <Text variant='small' selectable>
          {link}
        </Text>
        <Text variant='small' selectable>
          {t('team.code', { code })}
        </Text>
        <PassOnButton link={link} />
      </Card>
    ))}
  </Sheet>
);

export default InvitationsSheet;
