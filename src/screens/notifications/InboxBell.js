import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { unreadItems } from '../../api/notifications';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { colors, space } from '../../themes';
import { countLabel } from './wording';

/** Opens the inbox, and shows how many of its items are unread. */
const InboxBell = () => {
  const navigation = useNavigation();
  const count = useRead(unreadItems).data?.count ?? 0;
  const number = countLabel(count);
  return (
    <IconButton
      icon={count > 0 ? 'notifications' : 'notifications-none'}
      label={count > 0 ? t('notifications.bell', { count, number }) : t('notifications.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      {count > 0 && (
        <Text variant='caption' color='page' allowFontScaling={false} style={styles.count}>
          {number}
        </Text>
      )}
    </IconButton>
  );
};

const styles = StyleSheet.create({
  count: {
    position: 'absolute',
    top: space.xs,
    end: 0,
    minWidth: 20,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: 10,
    overflow: 'hidden',
    textAlign: 'center',
    fontWeight: '700',
    backgroundColor: colors.action,
  },
});

export default InboxBell;
