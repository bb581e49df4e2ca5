import { useNavigation } from '@react-navigation/native';
import MenuButton from '../components/MenuButton';
import { t } from '../i18n';

/** The end of a main page's header: a menu of its `extra` places, then those that every page has. */
const HeaderTools = ({ extra = [] }) => {
  const navigation = useNavigation();
  const to = (name) => () => navigation.navigate(name);
  return (
    <MenuButton
      icon='menu'
      items={[
        ...extra,
        { icon: 'domain', label: t('portfolios.organisations'), onPress: to('Organisations') },
        { icon: 'account-circle', label: t('common.account'), onPress: to('Account') },
      ]}
    />
  );
};

export default HeaderTools;
