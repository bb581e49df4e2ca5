import { todayOf } from '../../../../domain/calendar';
import { withPart, withValue } from '../../../../domain/indicators/entered';
import { isClosed, periodOf, within } from '../../../../domain/indicators/periods';
import { findValueProblems } from '../../../../domain/indicators/problems';
import { readCell } from '../../../../domain/indicators/typedCells';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { answerProblemText } from '../../../i18n/answerProblemText';
import { indicatorProblemTexts, sayRefusal } from '../../indicators/problemTexts';
import usePeriodWrites from '../usePeriodWrites';

/** What the tracking table needs in order to take typed targets and values. */
const useCellEdits = () => {
  const { project, allows } = useProject();
  const { saveEntry, saveTarget } = usePeriodWrites();
  const today = todayOf(project);

  /** Whether this user may type a span's 'target' or 'actual'. */
  const mayType = (kind, indicator, span) => {
    if (indicator.recount || span.from !== periodOf(indicator, span.to)) return false;
    if (kind === 'target') return allows('editIndicators');
    const isOpen = span.from <= today && !isClosed(project, span);
    return indicator.source === 'manual' && isOpen && allows('enterIndicatorValue');
  };

  /** Reads what was typed for a cell, or for a `part` of it. Gives a `message`, or else `save()`. */
  const prepare = ({ kind, indicator, span, part }, text, reading) => {
    const takesFraction = kind === 'actual' && !part && indicator.aggregation === 'percent';
    const { problem, numbers } = readCell(text, {
      decimalMark: t('common.decimalMark'),
      takesFraction,
      reading,
    });
    if (problem) return { problem, message: answerProblemText(problem) };
    const periodStart = span.from;
    if (kind === 'target') {
      const seen = within(indicator.targets, span)[0]?.value;
      return {
        numbers,
        save: (options) => saveTarget(indicator, periodStart, seen, numbers.value ?? null, options),
      };
    }
    const seen = within(indicator.values, span)[0]?.entry;
    const isCleared = Object.values(numbers).every((number) => number === undefined);
    const entry = part
      ? withPart(indicator, seen, { ...part, ...numbers })
      : !isCleared && withValue(indicator, seen, numbers);
    const problems = entry ? findValueProblems(indicator, { periodStart, ...entry }, today) : {};
    const [message] = Object.values(indicatorProblemTexts(problems));
    if (message)
      return { message: part && problems.value ? t('reports.table.totalFirst') : message };
    return {
      numbers,
      save: (options) => saveEntry(indicator, periodStart, seen, entry || null, options),
    };
  };

  const saveTyped = async (cell, text) => {
    const { message, save } = prepare(cell, text);
    if (message) throw new Error(message);
    await save().catch(sayRefusal);
  };
  return { mayType, prepare, saveTyped };
};

export default useCellEdits;
