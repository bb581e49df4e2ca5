import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { lateValueOf } from '../../../../domain/indicators/figures';
import { isClosed } from '../../../../domain/indicators/periods';
import { commentsIn, reportOn, trendOf } from '../../../../domain/indicators/report';
import { TONE_OF } from '../../../../domain/reports/labels';
import { titleOf } from '../../../../domain/reports/order';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Inline from '../../../components/Inline';
import MenuButton from '../../../components/MenuButton';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import UnsentMark from '../../../components/UnsentMark';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { colors, sizes, space, tones } from '../../../themes';
import { sentenceOf } from '../../indicators/sentence';
import { awaitingText, originOf, sizeOf } from '../explain';
import { labels } from '../labels';
import Parts from '../Parts';
import Standing from '../Standing';
import { lineOf, notesOn } from './notes';
import TrendChart from './TrendChart';

const Figure = ({ name, text, note, onPress }) => {
  const Box = onPress ? Touchable : View;
  return (
    <Box style={styles.figure} {...(onPress && { onPress })}>
      <Text variant='caption' color='muted'>
        {t(`reports.${name}`)}
      </Text>
      <Text variant='heading' style={onPress && styles.link}>
        {text}
      </Text>
      {note ? <Text variant='caption'>{note}</Text> : null}
    </Box>
  );
};

/**
 * One indicator: how far it has come, where its number came from, and its trend. One that `isAlone`
 * on a wide line has two columns.
 */
const IndicatorCard = ({ indicator, place, isAlone, today, range, open }) => {
  const { project } = useProject();
  const [listed, setListed] = useState(false);
  const { name, baseline, target, form, recount, uncounted } = indicator;
  const report = reportOn(indicator, { project, today, range });
  const { figure, span } = report;
  const trend = trendOf(indicator, { project, today, range });
  const late = trend.filter((one) => lateValueOf(one) !== undefined);
  const periods = trend.filter((one) => one.value !== null || late.includes(one));
  // What awaits review cannot move a closed figure.
  const isSettled = range && isClosed(indicator, range);
  const origin = [
    figure && originOf(indicator, figure, span),
    !isSettled && awaitingText(indicator),
  ];
  const provenance = uncounted
    ? t('reports.uncounted')
    : origin.filter(Boolean).join(t('reports.separator'));
  const comment = commentsIn(indicator, range).at(-1);
  const openRecords = figure?.count ? open.recordsOf(indicator, span, figure) : undefined;
  const half = [styles.halves, isAlone && styles.half];
  const value = (number) => labels().value(indicator, number);
  const button = (key, kind, onPress) => (
    <Button
      compact
      {...{ kind, onPress }}
      title={t(key)}
      label={t('reports.actionOn', { action: t(key), name })}
    />
  );

  return (
    <Card outlined role='group' aria-label={name} style={styles.card}>
      <Inline style={styles.top}>
        <View style={styles.words}>
          <Text variant='caption' color='muted'>
            {formatFacts(place, indicator.unit)}
          </Text>
          <Text variant='heading' role='heading' aria-level={3}>
            {titleOf(indicator)}
          </Text>
          {form && !uncounted && (
            <Text variant='small' color='muted'>
              {sentenceOf(indicator, form)}
            </Text>
          )}
        </View>
        <MenuButton name={name} items={open.menuOf(indicator)} />
      </Inline>
      <View style={[styles.halves, isAlone && styles.sideBySide]}>
        <View style={half}>
          <Standing progress={report} recount={recount} variant='title' />
          {report.percent !== null && (
            <ProgressBar
              label={name}
              percent={Math.min(report.percent, 100)}
              color={tones[TONE_OF[report.status] ?? 'quiet'].color}
            />
          )}
          <Inline wrap style={styles.figures}>
            <Figure
              name='baseline'
              text={value(baseline)}
              note={baseline === null && labels().words.notMeasured}
            />
            <Figure
              name='actual'
              text={value(report.actual)}
              note={sizeOf(indicator, figure)}
              onPress={openRecords}
            />
            <Figure name='target' text={value(target)} />
          </Inline>
          <View>
            {provenance ? <Text>{provenance}</Text> : null}
            {notesOn(indicator, report, today).map((line) => (
              <Text key={line} variant='small' color='muted'>
                {line}
              </Text>
            ))}
          </View>
          {late.length > 0 && (
            <Notice
              tone='warning'
              icon='lock'
              text={late.map((one) => lineOf(indicator, one)).join('\n')}
            />
          )}
          {comment && (
            <Notice
              tone='quiet'
              icon='chat-bubble-outline'
              text={formatFacts(labels().range(comment, indicator), comment.text)}
            />
          )}
        </View>
        <View style={half}>
          {figure && <Parts {...{ indicator, form, figure }} onOpen={openRecords} />}
          {periods.length > 0 && trend.length > 1 && <TrendChart {...{ indicator, trend }} />}
          {listed && (
            <View>
              {periods.map((one) => (
                <Touchable
                  key={one.periodStart}
                  onPress={() => open.figure(indicator, one.span)}
                  style={styles.period}
                >
                  <Text variant='small'>{lineOf(indicator, one)}</Text>
                </Touchable>
              ))}
            </View>
          )}
        </View>
      </View>
      <Inline wrap style={styles.actions}>
        {open.mayEnter(indicator) &&
          button('reports.enterValue', 'outlined', () => open.value(indicator))}
        {openRecords && button('reports.seeRecords', 'outlined', () => openRecords())}
        {periods.length > 0 &&
          button(listed ? 'reports.hideValues' : 'reports.showValues', 'plain', () =>
            setListed(!listed),
          )}
        {[indicator, ...indicator.values, ...indicator.comments].some(({ unsent }) => unsent) && (
          <UnsentMark />
        )}
      </Inline>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.md },
  top: { alignItems: 'flex-start', marginRight: -space.md },
  halves: { gap: space.md },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  half: { flex: 1 },
  words: { flex: 1, gap: 2 },
  figures: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: sizes.corner,
    backgroundColor: colors.card,
  },
  figure: { flexGrow: 1, minWidth: '28%' },
  period: {
    minHeight: sizes.target,
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  link: { textDecorationLine: 'underline' },
  actions: { marginTop: 'auto' },
});

export default memo(IndicatorCard);
