import { knownAccuracy, meetsAccuracy } from '../../../domain/answers/accuracy';
import { t } from '../../i18n';
import { formatNumber, formatPoint } from '../../i18n/format';
import Badge from '../Badge';
import Inline from '../Inline';
import Stack from '../Stack';
import Text from '../Text';

export const accuracyText = (point) =>
  knownAccuracy(point)
    ? t('fill.gps.accuracy', { metres: formatNumber(point.accuracyM, 1) })
    : t('fill.gps.unknownAccuracy');

/** A GPS answer, with whatever gives reason to doubt it. */
const PointSummary = ({ point }) => (
  <Stack gap='xs'>
    <Text variant='strong'>{formatPoint(point)}</Text>
    <Inline wrap>
      <Text variant='small'>{accuracyText(point)}</Text>
      {!meetsAccuracy(point) && <Badge tone='warning' text={t('fill.gps.lowAccuracy')} />}
      {point.mocked && <Badge tone='warning' text={t('fill.gps.mocked')} />}
    </Inline>
  </Stack>
);

export default PointSummary;
