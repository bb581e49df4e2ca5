import { LineChart } from 'react-native-chart-kit/v2';
import { t } from '../../i18n';
import ChartFrame from './ChartFrame';
import { formatValue } from './formatValue';
import { periodLabel } from './periodLabel';

/** Each period's value. A period without data breaks the line instead of pulling it to zero. */
const TrendChart = ({ indicator: { name, frequency }, trend }) => (
  <ChartFrame
    Chart={LineChart}
    height={150}
    data={trend.map(({ periodStart, value }) => ({
      period: periodLabel(periodStart, frequency),
      value,
    }))}
    xKey='period'
    yKey='value'
    yDomain={{ includeZero: true, nice: true }}
    formatYLabel={formatValue}
    connectNulls={false}
    showDots
    showHorizontalGridLines
    accessibilityLabel={t('reports.trendOf', { name })}
  />
);

export default TrendChart;
