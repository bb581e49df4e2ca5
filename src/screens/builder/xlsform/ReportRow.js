import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { guessedValuesIn } from '../../../../domain/xlsform/report';
import Badge from '../../../components/Badge';
import Icon from '../../../components/Icon';
import Inline from '../../../components/Inline';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, space } from '../../../themes';
import SpecialValueChoice from './SpecialValueChoice';
import { reasonsOf } from './wording';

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
  const guessed = guessedValuesIn(entries);
  return (
    <View style={styles.whole}>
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
              {[t('xlsform.report.place', { sheet, row }), label && name]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Inline>
          <Text variant='small'>{reasonsOf(entries)}</Text>
        </Stack>
        {itemId && <Icon name='chevron-right' color={colors.muted} />}
      </Frame>
      {itemId && guessed.length > 0 && (
        <SpecialValueChoice id={itemId} values={guessed} style={styles.choice} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  whole: { borderTopWidth: 1, borderTopColor: colors.divider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  choice: { paddingHorizontal: space.lg, paddingBottom: space.md },
  words: { flex: 1 },
});

export default memo(ReportRow);
