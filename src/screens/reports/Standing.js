import Badge from '../../components/Badge';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { formatPercent } from '../../i18n/format';

export const TONE_OF = { on_track: 'good', at_risk: 'warning', off_track: 'error' };

/** An indicator's share achieved and its status, or the reason why it has none. */
const Standing = ({ progress: { percent, status, reason }, variant = 'small' }) => (
  <Inline wrap>
    {percent !== null && (
      <Text variant={variant}>{t('reports.achieved', { percent: formatPercent(percent) })}</Text>
    )}
    <Badge text={t(`reports.standing.${status ?? reason}`)} tone={TONE_OF[status] ?? 'quiet'} />
  </Inline>
);

export default Standing;
