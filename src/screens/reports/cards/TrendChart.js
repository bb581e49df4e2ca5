import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { addsUp } from '../../../../domain/indicators/definition';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { colors } from '../../../themes';
import { labels } from '../labels';
import ChartFrame from './ChartFrame';

const SERIES = [
  { yKey: 'planned', color: colors.good, strokeWidth: 2, strokeDasharray: [5, 5], dot: false },
  { yKey: 'drawn', color: colors.ink },
];

/** A trend against its target. A period without data breaks the line instead of pulling it to zero. */
const TrendChart = ({ indicator, trend }) => (
  <View>
    <Text variant='caption' color='muted'>
      {t(addsUp(indicator) ? 'reports.trendTotal' : 'reports.trend')}
    </Text>
    <ChartFrame
      Chart={LineChart}
      height={150}
      data={trend.map(({ span, drawn, planned }) => ({
        period: labels().range(span, indicator),
        drawn,
        planned,
      }))}
      xKey='period'
      series={SERIES}
      yDomain={{ includeZero: true, nice: true }}
      formatYLabel={(value) => labels().value(indicator, value)}
      connectNulls={false}
      legend={false}
      showDots
      showHorizontalGridLines
      accessibilityLabel={t('reports.trendOf', { name: indicator.name })}
    />
  </View>
);

export default TrendChart;
