import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { formatNumber } from '../../i18n/format';
import { space } from '../../themes';

/** The three counts that a supervisor asks a collector for. */
const DaySummary = ({ work: { hasRecords, collectedToday, waiting, rejected } }) => {
  const figures = [
    { label: t('home.today'), count: collectedToday.length },
    { label: t('home.waiting'), count: waiting.length },
    { label: t('home.toCorrect'), count: rejected.length, needsUser: true },
  ];
  return (
    <Card style={styles.card}>
      {figures.map(({ label, count, needsUser }) => (
        <View key={label} role='group' aria-label={label} style={styles.figure}>
          <Text variant='display' color={needsUser && count > 0 ? 'error' : 'ink'}>
            {hasRecords ? formatNumber(count) : '–'}
          </Text>
          <Text variant='small' style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', margin: space.lg, paddingHorizontal: space.sm },
  figure: { flex: 1, alignItems: 'center' },
  label: { textAlign: 'center' },
});

export default DaySummary;
