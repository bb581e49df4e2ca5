import { StyleSheet, View } from 'react-native';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { hasText, t } from '../../i18n';
import { formatDate, formatExact } from '../../i18n/format';
import { colors, sizes, space } from '../../themes';
import Stack from '../Stack';
import Text from '../Text';

const wordsFor = (value, texts) => {
  if (value === null || value === '') return t('sync.blank');
  if (typeof value === 'number') return formatExact(value);
  if (typeof value === 'object') {
    const parts = Object.values(value).map((part) => wordsFor(part, texts));
    return parts.join(Array.isArray(value) ? '; ' : ' ') || t('sync.blank');
  }
  const key = `${texts}.values.${value}`;
  if (hasText(key)) return t(key);
  if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no');
  return isCalendarDate(value) ? formatDate(value) : value;
};

const Side = ({ whose, words }) => (
  <View style={styles.side}>
    <Text variant='caption' color='muted'>
      {whose}
    </Text>
    <Text>{words}</Text>
  </View>
);

/** Each value that two people changed, with the user's beside the other person's. */
const ConflictValues = ({ item: { conflictTexts: texts, refusal } }) =>
  refusal.conflicts.map(({ property, yours, theirs, yoursLabel, theirsLabel }) => (
    <Stack key={property} gap='xs'>
      <Text variant='small' color='muted'>
        {t(`${texts}.${property}`, { defaultValue: property })}
      </Text>
      <View style={styles.sides}>
        <Side whose={t('sync.yours')} words={yoursLabel ?? wordsFor(yours, texts)} />
        <Side
          whose={refusal.by ?? t('sync.theirs')}
          words={theirsLabel ?? wordsFor(theirs, texts)}
        />
      </View>
    </Stack>
  ));

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  side: { flex: 1, padding: space.sm, borderRadius: sizes.corner, backgroundColor: colors.card },
});

export default ConflictValues;
