import { tidyEntry } from '../../../domain/indicators/entered';
import { editOf, isEmptyEdit } from '../../../domain/sync/edits';
import { setTarget, setValue } from '../../api/reports';
import useProject from '../../hooks/useProject';
import useWrite from '../../redux/useWrite';
import { labels } from './labels';

/** Saves one period's entry or target. Each takes what the user saw there, and then the new one. */
const usePeriodWrites = () => {
  const { projectId } = useProject();
  const [writeValue, writeTarget] = [useWrite(setValue), useWrite(setTarget)];
  const save = async (write, indicator, periodStart, edit, options) => {
    const { id, name } = indicator;
    const period = labels().period(indicator, periodStart);
    if (!isEmptyEdit(edit))
      await write({ projectId, id, name, periodStart, period, edit }, options);
  };
  return {
    saveEntry: (indicator, periodStart, seen, entry, options) =>
      save(
        writeValue,
        indicator,
        periodStart,
        editOf({ entry: seen }, { entry: entry && tidyEntry(entry) }),
        options,
      ),
    saveTarget: (indicator, periodStart, seen, value, options) =>
      save(writeTarget, indicator, periodStart, editOf({ value: seen }, { value }), options),
  };
};

export default usePeriodWrites;
