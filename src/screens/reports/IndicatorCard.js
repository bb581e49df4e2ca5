import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportOn } from '../../../domain/indicators/report';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Inline from '../../components/Inline';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import UnsentMark from '../../components/UnsentMark';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDate, formatPercent } from '../../i18n/format';
import { colors, sizes, space, tones } from '../../themes';
import { formatValue } from './formatValue';
import { periodLabel } from './periodLabel';
import { originOf, provenanceOf } from './provenance';
import Standing, { TONE_OF } from './Standing';
import TrendChart from './TrendChart';

const Figure = ({ name, value }) => (
  <View style={styles.figure}>
    <Text variant='caption' color='muted'>
      {t(`reports.${name}`)}
    </Text>
    <Text variant='heading'>{value === null ? '–' : formatValue(value)}</Text>
  </View>
);

const explain = (indicator, report, today) => {
  const { cumulative, frequency } = indicator;
  const { actualPeriod, soFar, expected, asOf } = report;
  const period = actualPeriod && periodLabel(actualPeriod, frequency);
  return [
    t(asOf === today ? 'reports.expectedNow' : 'reports.expectedBy', {
      percent: formatPercent(expected * 100),
      date: formatDate(asOf),
    }),
    cumulative && t('reports.addsUp'),
    !cumulative && t(period ? 'reports.latestIs' : 'reports.latest', { period }),
    soFar !== undefined &&
      t('reports.soFar', { period: periodLabel(today, frequency), value: formatValue(soFar) }),
  ].filter(Boolean);
};

/** One indicator: how far it has come, where its number came from, and its trend. */
const IndicatorCard = ({ indicator, today, range, onEnterValue }) => {
  const { project } = useProject();
  const [listed, setListed] = useState(false);
  const { name, unit, baseline, target, frequency, source } = indicator;
  const report = reportOn(indicator, { project, today, range });
  const provenance = provenanceOf(indicator, report);
  const entries = report.trend.filter(({ value }) => value !== null);
  const button = (title, props) => (
    <Button
      compact
      title={title}
      label={t('reports.actionOn', { action: title, name })}
      {...props}
    />
  );

  return (
    <Card outlined role='group' aria-label={name} style={styles.card}>
      <View>
        <Text variant='heading' role='heading' aria-level={2}>
          {name}
        </Text>
        {unit ? (
          <Text variant='small' color='muted'>
            {unit}
          </Text>
        ) : null}
      </View>
      <Standing progress={report} variant='title' />
      {report.percent !== null && (
        <ProgressBar
          label={name}
          percent={Math.min(report.percent, 100)}
          color={tones[TONE_OF[report.status] ?? 'quiet'].color}
        />
      )}
      <Inline wrap style={styles.figures}>
        <Figure name='baseline' value={baseline} />
        <Figure name='actual' value={report.actual} />
        <Figure name='target' value={target} />
      </Inline>
      <View>
        {provenance ? <Text>{provenance}</Text> : null}
        {explain(indicator, report, today).map((line) => (
          <Text key={line} variant='small' color='muted'>
            {line}
          </Text>
        ))}
      </View>
      {entries.length > 0 && (
        <View>
          <Text variant='caption' color='muted'>
            {t('reports.trend')}
          </Text>
          <TrendChart indicator={indicator} trend={report.trend} />
        </View>
      )}
      {listed &&
        entries.map((entry) => (
          <Text key={entry.periodStart} variant='small'>
            {`${periodLabel(entry.periodStart, frequency)} · ${originOf(indicator, [entry])}`}
          </Text>
        ))}
      <Inline wrap>
        {source === 'manual' &&
          button(t('reports.enterValue'), {
            kind: 'outlined',
            onPress: () => onEnterValue(indicator),
          })}
        {entries.length > 0 &&
          button(t(listed ? 'reports.hideValues' : 'reports.showValues'), {
            kind: 'plain',
            onPress: () => setListed(!listed),
          })}
        {indicator.values.some(({ unsent }) => unsent) && <UnsentMark />}
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md },
  figures: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: sizes.corner,
    backgroundColor: colors.card,
  },
  figure: { flexGrow: 1, minWidth: '28%' },
});

export default memo(IndicatorCard);
