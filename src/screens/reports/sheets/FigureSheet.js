import { addsUp } from '../../../../domain/indicators/definition';
import { periodOf, within } from '../../../../domain/indicators/periods';
import { cellOf } from '../../../../domain/indicators/report';
import { titleOf } from '../../../../domain/reports/order';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { t } from '../../../i18n';
import { sentenceOf } from '../../indicators/sentence';
import { lateText } from '../explain';
import FigureDetails from '../FigureDetails';
import { labels, spanLabel } from '../labels';

const Fact = ({ name, text }) =>
  text ? (
    <Stack gap='xs'>
      <Text variant='caption' color='muted'>
        {name}
      </Text>
      <Text variant='small'>{text}</Text>
    </Stack>
  ) : null;

/** Explains one figure of an indicator, and leads to the records behind it. */
const FigureSheet = ({ indicator, span, open, onClose }) => {
  const { form, baseline } = indicator;
  const cell = cellOf(indicator, span);
  const isPeriod = span.from === periodOf(indicator, span.to);
  // A period may have records and no value, when every one of them was left out.
  const [own] = isPeriod ? within(indicator.values, span) : [];
  const figure = cell.figure ?? own ?? { value: null };
  const openRecords =
    figure.count || cell.lateValue ? open.recordsOf(indicator, span, figure) : undefined;
  const period = spanLabel(indicator, span);
  const closedNote = [t('reports.closedNote'), lateText(indicator, cell.lateValue)]
    .filter(Boolean)
    .join('\n');
  const actions = (
    <Inline wrap>
      {openRecords && (
        <Button compact title={t('reports.seeRecords')} onPress={() => openRecords()} />
      )}
      {open.mayEnter(indicator) && !cell.closed && (
        <Button
          compact
          title={t('reports.enterValue')}
          onPress={() => open.value(indicator, span)}
        />
      )}
      {open
        .menuOf(indicator)
        .filter(Boolean)
        .map(({ label, icon, onPress }) => (
          <Button key={label} kind='plain' compact title={label} {...{ icon, onPress }} />
        ))}
    </Inline>
  );
  return (
    <Sheet title={titleOf(indicator)} footer={actions} onClose={onClose}>
      <Stack gap='sm'>
        <FigureDetails {...{ indicator, form, span, period, figure }} onOpenPart={openRecords} />
      </Stack>
      {!span.from && addsUp(indicator) && Boolean(baseline) && (
        <Notice
          text={t('reports.plusBaseline', { baseline: labels().value(indicator, baseline) })}
        />
      )}
      {cell.closed && (
        <Notice
          tone={cell.lateValue === undefined ? 'quiet' : 'warning'}
          icon='lock'
          text={closedNote}
        />
      )}
      <Fact name={t('reports.comment')} text={own?.entry?.comment} />
      <Fact name={t('reports.howCounted')} text={form && sentenceOf(indicator, form)} />
      {['definition', 'meansOfVerification'].map((property) => (
        <Fact
          key={property}
          name={t(`indicators.properties.${property}`)}
          text={indicator[property]}
        />
      ))}
    </Sheet>
  );
};

export default FigureSheet;
