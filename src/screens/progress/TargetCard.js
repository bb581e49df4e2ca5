import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import { formatNumber, formatPercent } from '../../i18n/format';
import { colors, series, space } from '../../themes';

const Reached = ({ label, count, target, variant, style }) => {
  const percent = (count * 100) / target;
  return (
    <View style={[styles.reached, style]}>
      <Inline wrap>
        <Text variant={variant} style={styles.label}>
          {label}
        </Text>
        <Text variant={variant}>
          {t('quality.target.reached', {
            done: formatNumber(count),
            target: formatNumber(target),
            percent: formatPercent(percent),
          })}
        </Text>
      </Inline>
      <ProgressBar
        label={label}
        percent={Math.min(percent, 100)}
        color={percent < 100 ? series[0] : colors.good}
      />
    </View>
  );
};

/** How far a form has come towards its sample target, overall and in each part. */
const TargetCard = ({ target: { count, target, parts }, children }) => {
  const wide = useIsWide();
  return (
    <Card outlined>
      <Reached label={t('quality.target.title')} variant='strong' {...{ count, target }} />
      <Inline wrap style={styles.parts}>
        {parts.map(({ value, ...part }) => (
          <Reached
            key={value}
            variant='small'
            style={wide ? styles.column : styles.whole}
            {...part}
          />
        ))}
      </Inline>
      <Inline>
        <Text variant='caption' color='muted' style={styles.note}>
          {t('quality.target.counts')}
        </Text>
        {children}
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  reached: { gap: space.xs },
  label: { flexGrow: 1 },
  note: { flex: 1 },
  parts: { columnGap: space.xl },
  column: { flexBasis: 260, flexGrow: 1, maxWidth: 400 },
  whole: { width: '100%' },
});

export default TargetCard;
