import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { t } from '../../i18n';
import { formatFacts, formatTime } from '../../i18n/format';
import { colors, space } from '../../themes';
import { ICONS, wordItem } from './wording';

/** One notification. Unlike other rows it is never cut short, since it has no page of its own. */
const InboxRow = ({ item, onOpen, onMark }) => {
  const { id, trigger, read, details, createdAt } = item;
  const { title, body } = wordItem(item);
  return (
    <View style={styles.row}>
      <Touchable role='link' style={styles.main} onPress={() => onOpen(item)}>
        <Avatar icon={ICONS[trigger]} />
        <View style={styles.words}>
          <Inline wrap>
            <Text variant={read ? 'body' : 'heading'}>{title}</Text>
            {!read && <Badge icon='fiber-manual-record' text={t('notifications.unread')} />}
          </Inline>
          <Text variant='small' color={read ? 'muted' : 'ink'}>
            {body}
          </Text>
          <Text variant='caption' color='muted'>
            {formatFacts(details.project, formatTime(createdAt))}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={read ? 'mark-email-unread' : 'done'}
        color={colors.muted}
        label={t(read ? 'notifications.markUnread' : 'notifications.markRead')}
        onPress={() => onMark({ id, read: !read, createdAt })}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingStart: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
});

export default InboxRow;
