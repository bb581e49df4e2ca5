import { labelsIn } from '../../../domain/reports/labels';
import { deskLanguage, t } from '../../i18n';

/** How values, periods and groups are written in the user's language. */
export const labels = () => labelsIn(deskLanguage());

/** A figure's span by its name, or as "Up to Mar 2025". */
export const spanLabel = (indicator, span) =>
  span.from
    ? labels().range(span, indicator)
    : t('reports.upTo', { period: labels().period(indicator, span.to) });
