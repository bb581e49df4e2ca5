import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Inline from '../../../components/Inline';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import { reasonOf } from './wording';

const BADGES = {
  mustFix: { tone: 'error' },
  toConfirm: { tone: 'warning', icon: 'help-outline' },
  changed: { tone: 'warning' },
  leftOut: { tone: 'quiet', icon: 'block' },
  info: { tone: 'info' },
};

/** What happened to one row of the workbook. With an `itemId`, it leads to that question. */
const ReportRow = ({ row: { sheet, row, name, label, effect, entries }, itemId, onGoTo }) => {
  const Frame = itemId ? Touchable : View;
  return (
    <Frame style={styles.row} {...(itemId && { onPress: () => onGoTo(itemId) })}>
      <Stack gap='xs' style={styles.words}>
        {label || name ? (
          <Text variant='strong' numberOfLines={3}>
            {label ?? name}
          </Text>
        ) : null}
        <Inline wrap>
          <Badge {...BADGES[effect]} text={t(`xlsform.effects.${effect}`)} />
          <Text variant='caption' color='muted'>
            {[t('xlsform.report.place', { sheet, row }), label && name].filter(Boolean).join(' · ')}
          </Text>
        </Inline>
        <Text variant='small'>{entries.map(reasonOf).join('\n')}</Text>
      </Stack>
      {itemId && <Icon name='chevron-right' color={colors.muted} />}
    </Frame>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  words: { flex: 1 },
});

export default memo(ReportRow);
