import { useState } from 'react';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LanguageChoice from '../../components/LanguageChoice';
import Page from '../../components/Page';
import Stack from '../../components/Stack';
import useSignOut from '../../components/sync/useSignOut';
import Text from '../../components/Text';
import { t } from '../../i18n';
import useSession from '../../redux/useSession';
import ChangePasswordSheet from './ChangePasswordSheet';

const AccountScreen = ({ navigation }) => {
  const { user, serverUrl } = useSession();
  const signOut = useSignOut();
  const [changing, setChanging] = useState(false);
  return (
    <Page title={t('common.account')} width='narrow'>
      <Card>
        <Text variant='title'>{user.name}</Text>
        <Text>{user.email ?? t('collectors.collector')}</Text>
        <Text variant='small'>{t('account.server', { serverUrl })}</Text>
      </Card>
      <Stack gap='sm'>
        <Text variant='strong'>{t('auth.language')}</Text>
        <LanguageChoice />
      </Stack>
      {user.hasPassword ? (
        <Button
          kind='outlined'
          icon='lock'
          title={t('account.changePassword')}
          onPress={() => setChanging(true)}
        />
      ) : (
        <Text color='muted'>{t(user.isCollector ? 'account.usesCode' : 'account.noPassword')}</Text>
      )}
      <Button
        kind='outlined'
        icon='switch-account'
        title={t('people.switch')}
        onPress={() => navigation.navigate('SwitchPerson')}
      />
      <Button kind='outlined' icon='logout' title={t('account.signOut')} onPress={signOut} />
      {changing && <ChangePasswordSheet onClose={() => setChanging(false)} />}
    </Page>
  );
};

export default AccountScreen;
