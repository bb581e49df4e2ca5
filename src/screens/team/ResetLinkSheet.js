import Button from '../../components/Button';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { t } from '../../i18n';
import PassOnButton from './PassOnButton';

/** A link that sets a member's password, for an admin to pass on. */
const ResetLinkSheet = ({ name, link, onClose }) => (
  <Sheet
    title={t('team.resetLink')}
    onClose={onClose}
    footer={<Button title={t('common.done')} onPress={onClose} />}
  >
    <Text>{t('team.passOnResetLink', { name })}</Text>
    <Card>
      <Text variant='small' selectable>
        {link}
      </Text>
      <PassOnButton link={link} />
    </Card>
  </Sheet>
);

export default ResetLinkSheet;
