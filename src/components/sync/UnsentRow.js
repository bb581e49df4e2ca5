import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { colors, space } from '../../themes';
import Badge from '../Badge';
import Button from '../Button';
import { confirm } from '../confirm';
import Inline from '../Inline';
import Stack from '../Stack';
import Text from '../Text';
import { toastError } from '../toast';

const BADGES = {
  sending: { tone: 'info', icon: 'cloud-upload' },
  waiting: { tone: 'quiet', icon: 'schedule' },
  held: { tone: 'warning', icon: 'pause' },
  conflict: { tone: 'warning', icon: 'call-split' },
  noAccess: { tone: 'warning', icon: 'lock' },
  reopened: { tone: 'warning', icon: 'edit' },
  failed: { tone: 'error' },
  refused: { tone: 'error' },
  unreadable: { tone: 'error' },
};

export const confirmDiscard = (title) =>
  confirm({
    title: t('sync.discardQuestion'),
    message: t('sync.discardLoses', { title }),
    action: t('common.discard'),
  });

/** A row of the sync sheet. Each of its `fixes` is `[name, action, kind of button]`. */
const UnsentRow = ({ title, state, time, fixes = [], children }) => (
  <Stack gap='xs' style={styles.row} testID='sync-item'>
    <Text variant='strong'>{title}</Text>
    <Inline wrap>
      <Badge text={t(`sync.item.${state}`)} {...BADGES[state]} />
      {time !== undefined && (
        <Text variant='caption' color='muted'>
          {formatDateTime(time)}
        </Text>
      )}
    </Inline>
    {children}
    <Inline wrap>
      {fixes.map(([name, fix, kind = 'plain']) => (
        <Button
          key={name}
          kind={kind}
          compact
          title={name}
          label={t('sync.fixFor', { fix: name, title })}
          onPress={() => fix().catch(toastError)}
        />
      ))}
    </Inline>
  </Stack>
);

const styles = StyleSheet.create({
  row: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.divider },
});

export default UnsentRow;
