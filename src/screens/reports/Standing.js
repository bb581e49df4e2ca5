import { TONE_OF } from '../../../domain/reports/labels';
import Badge from '../../components/Badge';
import Inline from '../../components/Inline';
import Text from '../../components/Text';
import { t } from '../../i18n';
import { labels } from './labels';

/** An indicator's status, or the reason why it has none. */
export const StatusBadge = ({ progress: { status, reason } }) => (
  <Badge text={labels().words.standing[status ?? reason]} tone={TONE_OF[status] ?? 'quiet'} />
);

export const RecountBadge = ({ recount: { done, total } }) => {
  const percent = labels().achieved({ percent: Math.min((done * 100) / Math.max(total, 1), 99) });
  return <Badge icon='sync' text={t('reports.recounting', { percent })} />;
};

/** An indicator's share achieved and its status, and how far any `recount` has come. */
const Standing = ({ progress, recount, variant = 'small' }) => (
  <Inline wrap>
    {progress.percent !== null && (
      <Text variant={variant}>
        {t('reports.achieved', { percent: labels().achieved(progress) })}
      </Text>
    )}
    <StatusBadge progress={progress} />
    {recount && <RecountBadge recount={recount} />}
  </Inline>
);

export default Standing;
