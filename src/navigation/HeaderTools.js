import { useNavigation } from '@react-navigation/native';
import MenuButton from '../components/MenuButton';
import { t } from '../i18n';
import InboxBell from '../screens/notifications/InboxBell';

/** The end of a main page's header: the bell, and a menu of its `extra` places and the usual ones. */
const HeaderTools = ({ extra = [] }) => {
  const navigation = useNavigation();
  const to = (name) => () => navigation.navigate(name);
  return (
    <>
      <InboxBell />
      <MenuButton
        icon='menu'
        items={[
          ...extra,
          { icon: 'domain', label: t('portfolios.organisations'), onPress: to('Organisations') },
          { icon: 'account-circle', label: t('common.account'), onPress: to('Account') },
          { icon: 'switch-account', label: t('people.switch'), onPress: to('SwitchPerson') },
        ]}
      />
    </>
  );
};

export default HeaderTools;
