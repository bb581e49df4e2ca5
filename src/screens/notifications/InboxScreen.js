import { StyleSheet } from 'react-native';
import { inbox, markAllRead, markItem, unreadItems } from '../../api/notifications';
import Button from '../../components/Button';
import DayList from '../../components/DayList';
import Page from '../../components/Page';
import { toastError } from '../../components/toast';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { space } from '../../themes';
import InboxRow from './InboxRow';
import PushNotice from './PushNotice';
import useOpenItem from './useOpenItem';
import { countLabel } from './wording';

const InboxScreen = () => {
  const pages = useRead(inbox);
  const count = useRead(unreadItems).data?.count ?? 0;
  const open = useOpenItem();
  const mark = useWrite(markItem);
  const markAll = useWrite(markAllRead);

  const items = pages.data ?? [];
  const newestUnread = items.find(({ read }) => !read) ?? (count > 0 && items.at(-1));

  return (
    <Page
      title={t('notifications.title')}
      subtitle={count > 0 && t('notifications.unreadCount', { count, number: countLabel(count) })}
      scroll={false}
    >
      <DayList
        pages={pages}
        dayOf={({ createdAt }) => formatDay(createdAt)}
        header={
          <>
            <PushNotice />
            {newestUnread && (
              <Button
                kind='plain'
                compact
                icon='done-all'
                title={t('notifications.markAllRead')}
                onPress={() =>
                  markAll({ upTo: newestUnread.id, createdAt: newestUnread.createdAt }).catch(
                    toastError,
                  )
                }
                style={styles.markAll}
              />
            )}
          </>
        }
        empty={{ icon: 'notifications-none', text: t('notifications.empty') }}
        renderRow={(item) => (
          <InboxRow item={item} onOpen={open} onMark={(arg) => mark(arg).catch(toastError)} />
        )}
      />
    </Page>
  );
};

const styles = StyleSheet.create({ markAll: { alignSelf: 'flex-end', marginEnd: space.sm } });

export default InboxScreen;
