import { useState } from 'react';
import { tidyEntry } from '../../../../domain/indicators/entered';
import { placePasted } from '../../../../domain/indicators/typedCells';
import { titleOf } from '../../../../domain/reports/order';
import Chips from '../../../components/Chips';
import FormSheet from '../../../components/FormSheet';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import { formatExact, formatFacts } from '../../../i18n/format';
import { sayRefusal } from '../../indicators/problemTexts';
import { labels } from '../labels';
import useCellEdits from './useCellEdits';

const MAX_CELLS = 1000;
const MAX_FAULTS_SHOWN = 5;

const word = (key, params) => t(`reports.paste.${key}`, params);

/**
 * Shows where the cells of a pasted `text` would go, from the `span` of the first of `indicators`
 * on. They are saved only if every one can be.
 */
const PasteSheet = ({ kind, text, indicators, span, onClose }) => {
  const { mayType, prepare } = useCellEdits();
  const [reading, setReading] = useState();
  const { cells: placed, spareRows } = placePasted(text, indicators, span);
  const cells = placed.slice(0, MAX_CELLS).map((cell) => ({
    ...cell,
    period: labels().range(cell.span, cell.indicator),
    ...(!mayType(kind, cell.indicator, cell.span) && { message: word('notTyped') }),
    ...prepare({ kind, ...cell }, cell.text, reading),
  }));
  const [doubt] = useState(cells.find(({ problem }) => problem?.code === 'ambiguousNumber'));
  const faults = [
    placed.length > MAX_CELLS && word('tooMany', { max: MAX_CELLS }),
    placed.length === 0 && word('nothing'),
    spareRows > 0 && word('spareRows'),
    ...cells
      .filter(({ message, problem }) => message && problem?.code !== 'ambiguousNumber')
      .map((cell) => word('fault', { ...cell, name: cell.indicator.name })),
  ].filter(Boolean);

  const attempt = useAttempt(async () => {
    if (faults.length > 0 || (doubt && !reading)) throw new Error(t('indicators.checkInputs'));
    for (const { save } of cells) await save({ patienceMs: 0 }).catch(sayRefusal);
    onClose();
  });

  const summaryOf = (indicator) =>
    cells
      .filter((cell) => cell.indicator === indicator && cell.numbers)
      .map(({ period, numbers }) =>
        t('reports.actionOn', {
          action: period,
          name: labels().value(indicator, tidyEntry(numbers).value),
        }),
      );
  return (
    <FormSheet title={word(kind)} {...{ attempt, onClose }}>
      {faults.slice(0, MAX_FAULTS_SHOWN).map((fault) => (
        <Notice key={fault} tone='error' text={fault} />
      ))}
      {doubt && (
        <Notice tone='warning' text={word('whichReading', doubt)}>
          <Chips
            label={word('whichReading', doubt)}
            options={['whole', 'decimal'].map((value) => ({
              value,
              label: formatExact(doubt.problem.params[value]),
            }))}
            value={reading}
            onChange={setReading}
          />
        </Notice>
      )}
      {[...new Set(cells.map(({ indicator }) => indicator))].map((indicator) => (
        <Stack key={indicator.id} gap='xs'>
          <Text variant='strong'>{titleOf(indicator)}</Text>
          <Text variant='small'>{formatFacts(...summaryOf(indicator))}</Text>
        </Stack>
      ))}
    </FormSheet>
  );
};

export default PasteSheet;
