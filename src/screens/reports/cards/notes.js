import { addsUp } from '../../../../domain/indicators/definition';
import { lateValueOf } from '../../../../domain/indicators/figures';
import { t } from '../../../i18n';
import { formatDate, formatFacts, formatPercent } from '../../../i18n/format';
import { lateText, leftOutText, originOf } from '../explain';
import { labels } from '../labels';

const expectedText = (indicator, { expected, asOf, actualPeriod }, today) => {
  const own = indicator.targets.find(({ periodStart }) => periodStart === actualPeriod);
  if (own) {
    const period = labels().period(indicator, actualPeriod);
    return t('reports.periodTarget', { period, value: labels().value(indicator, own.value) });
  }
  const params = { percent: formatPercent(expected * 100), date: formatDate(asOf) };
  return t(asOf === today ? 'reports.expectedNow' : 'reports.expectedBy', params);
};

const howWorkedOut = (indicator, { span, isSoFar }) => {
  if (addsUp(indicator)) return t('reports.addsUp');
  if (!span) return !indicator.cumulative && t('reports.latest');
  if (!span.from) return t('reports.pooled');
  return t(isSoFar ? 'reports.latestSoFar' : 'reports.latestIs', {
    period: labels().range(span, indicator),
  });
};

/** The lines under a card's actual, which say how it was worked out and judged. */
export const notesOn = (indicator, report, today) => {
  const { figure, soFar, isSoFar } = report;
  const running = {
    period: labels().period(indicator, today),
    value: labels().value(indicator, soFar),
  };
  return [
    indicator.recount && t('reports.oldFigures'),
    figure && leftOutText(indicator, figure),
    indicator.baseline !== null && expectedText(indicator, report, today),
    howWorkedOut(indicator, report),
    soFar !== undefined && !isSoFar && t('reports.soFar', running),
  ].filter(Boolean);
};

/** One period of a trend, on one line. */
export const lineOf = (indicator, figure) =>
  formatFacts(
    labels().range(figure.span, indicator),
    figure.value !== null && originOf(indicator, figure),
    figure.closed && t('reports.closed'),
    lateText(indicator, lateValueOf(figure)),
  );
