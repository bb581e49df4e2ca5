import { Fragment, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FREQUENCIES } from '../../../../domain/calendar';
import { isClosed } from '../../../../domain/indicators/periods';
import { shortestFrequency, trackingColumns } from '../../../../domain/indicators/report';
import Button from '../../../components/Button';
import Chips from '../../../components/Chips';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import Text from '../../../components/Text';
import useIsWide from '../../../hooks/useIsWide';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { colors, sizes, space } from '../../../themes';
import { nodeTitle } from '../../logframe/nodeTitle';
import { labels } from '../labels';
import Grid, { GridBand, GridCell, GridRow } from './Grid';
import IndicatorRows from './IndicatorRows';
import PasteSheet from './PasteSheet';
import { createInputs } from './TypedCell';

const ROWS_AT_ONCE = 60;
const DIGIT_WIDTH = 8;

const word = (key) => t(`reports.table.${key}`);

/** The widths of the columns, and how many periods fit beside the others. */
const layOut = (indicators, inView, wide) => {
  const longest = Math.max(
    ...indicators.flatMap((one) =>
      [one.target, one.baseline, one.values.at(-1)?.value].map(
        (value) => labels().value(one, value).length,
      ),
    ),
  );
  const number = Math.max(56, longest * DIGIT_WIDTH + 12);
  const [name, baseline, percent, status, comment] = [
    wide ? 180 : 132,
    Math.max(number, 68),
    52,
    110,
    wide ? 32 : 48,
  ];
  const period = 2 * number + percent;
  const others = name + baseline + period + status + comment;
  const periods = Math.max(Math.floor((inView - others) / period), 3);
  return { inView, name, baseline, number, percent, period, status, comment, others, periods };
};

const Header = ({ shown, widths }) => {
  const { project } = useProject();
  const title = (text, width, more) => (
    <GridCell role='columnheader' {...{ text, width }} {...more} />
  );
  const group = (text, closed) => (
    <GridCell
      key={text}
      role='columnheader'
      aria-colspan={3}
      width={widths.period}
      startsGroup
      style={styles.group}
    >
      {closed && <Icon name='lock' size={14} />}
      <Text variant='small' style={styles.bold}>
        {text}
      </Text>
    </GridCell>
  );
  const trio = (key, target) => (
    <Fragment key={key}>
      {title(target, widths.number, { startsGroup: true })}
      {title(t('reports.actual'), widths.number)}
      {title('%', widths.percent)}
    </Fragment>
  );
  const blank = (width, more) => (
    <GridCell role='cell' aria-colspan={2} width={width} style={styles.blank} {...more} />
  );
  return (
    <>
      <GridRow style={styles.titles}>
        {blank(widths.name, { isFirst: true, 'aria-colspan': 1 })}
        {blank(widths.baseline, { 'aria-colspan': 1 })}
        {shown.map((span) => group(labels().range(span, project), isClosed(project, span)))}
        {group(word('toDate'))}
        {blank(widths.status + widths.comment, { startsGroup: true })}
      </GridRow>
      <GridRow style={styles.titles}>
        {title(t('indicators.one'), widths.name, { isFirst: true, style: styles.firstTitle })}
        {title(t('reports.baseline'), widths.baseline)}
        {shown.map(({ to }) => trio(to, t('reports.target')))}
        {trio('toDate', word('endTarget'))}
        {title(word('status'), widths.status + widths.comment, {
          startsGroup: true,
          isText: true,
          'aria-colspan': 2,
        })}
      </GridRow>
    </>
  );
};

/** Every indicator's targets and actuals by period, in the order of the log frame's `entries`. */
const TrackingTable = ({ entries, indicators, today, range, open, by, onChooseColumns }) => {
  const { project } = useProject();
  const wide = useIsWide();
  const inView = useWindowDimensions().width - (wide ? sizes.rail : 0);
  const [inputs] = useState(createInputs);
  const [pasted, setPasted] = useState(null);
  const [lastDay, setLastDay] = useState(today);
  const [rowCount, setRowCount] = useState(ROWS_AT_ONCE);
  const frequency = FREQUENCIES.includes(by) ? by : shortestFrequency(indicators);

  const table = useMemo(() => {
    const widths = layOut(indicators, inView, wide);
    const columns = trackingColumns(indicators, { project, range, frequency });
    const end = Math.max(columns.filter(({ from }) => from <= lastDay).length, widths.periods);
    const shown = columns.slice(end - widths.periods, end);
    return { columns, shown, widths, today, range, open, inputs, onPaste: setPasted };
  }, [indicators, inView, wide, project, range, frequency, lastDay, today, open, inputs]);
  const { columns, shown, widths } = table;
  const ordered = entries.flatMap((entry) => entry.indicators);

  const turn = (name, icon, step, isAtEnd) => {
    const last = columns.indexOf(shown.at(-1)) + step * widths.periods;
    const onPress = () => setLastDay(columns[Math.min(Math.max(last, 0), columns.length - 1)].to);
    return <IconButton {...{ icon, onPress }} label={word(name)} disabled={isAtEnd} />;
  };
  return (
    <>
      <Inline style={styles.bar}>
        <Chips
          label={word('columns')}
          options={FREQUENCIES.map((value) => ({ value, label: word(`by.${value}`) }))}
          value={frequency}
          onChange={onChooseColumns}
          style={styles.chips}
        />
        {turn('earlier', 'chevron-left', -1, shown[0] === columns[0])}
        {turn('later', 'chevron-right', 1, shown.at(-1) === columns.at(-1))}
      </Inline>
      <Grid
        label={word('title')}
        width={widths.others + shown.length * widths.period}
        header={<Header {...{ shown, widths }} />}
      >
        {ordered.slice(0, rowCount).map((indicator, index) => {
          const entry = entries.find((one) => one.indicators[0] === indicator);
          return (
            <Fragment key={indicator.id}>
              {entry && (
                <GridBand maxWidth={inView}>
                  <Text variant='small' style={styles.bold}>
                    {t('reports.entry', { title: nodeTitle(entry), narrative: entry.narrative })}
                  </Text>
                </GridBand>
              )}
              <IndicatorRows {...{ indicator, index, table }} />
            </Fragment>
          );
        })}
      </Grid>
      {ordered.length > rowCount && (
        <Button
          kind='plain'
          title={t('common.loadMore')}
          onPress={() => setRowCount(rowCount + ROWS_AT_ONCE)}
        />
      )}
      {pasted && (
        <PasteSheet
          {...pasted}
          indicators={ordered.slice(ordered.findIndex(({ id }) => id === pasted.indicator.id))}
          onClose={() => setPasted(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.sm, paddingBottom: space.sm, gap: 0 },
  chips: { flex: 1 },
  titles: { minHeight: 32 },
  blank: { backgroundColor: colors.quietTint },
  firstTitle: { paddingLeft: 18 },
  group: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  bold: { fontWeight: '600' },
});

export default TrackingTable;
