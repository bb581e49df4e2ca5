import { isCalendarDate } from '../../../domain/calendar';
import Chips from '../../components/Chips';
import DateInput from '../../components/DateInput';
import FormSheet from '../../components/FormSheet';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';
import { statusOptions } from './filterWording';

/** Filters by status and date, below those that `children(picked, errors)` draws. `problems` stop Apply. */
const FilterSheet = ({ filters, anyStatus, problems, onChange, onClose, children }) => {
  const { values, picked } = useInputs(filters);
  const attempt = useAttempt(() => {
    const [from, to] = [values.from || undefined, values.to || undefined];
    const unreadable = (date) => date && !isCalendarDate(date) && t('projects.problems.dateNeeded');
    checkInputs({
      ...problems,
      from: unreadable(from),
      to: unreadable(to) || (from > to && t('projects.problems.endsBeforeStart')),
    });
    onChange({ ...values, from, to });
    onClose();
  });

  return (
    <FormSheet title={t('review.filters')} action={t('review.apply')} {...{ attempt, onClose }}>
      {children(picked, attempt.fields)}
      <Chips
        label={t('projects.status')}
        options={statusOptions(anyStatus)}
        {...picked('status')}
      />
      <DateInput
        label={t('review.from')}
        keepsTyping
        {...picked('from')}
        error={attempt.fields.from}
      />
      <DateInput label={t('review.to')} keepsTyping {...picked('to')} error={attempt.fields.to} />
    </FormSheet>
  );
};

export default FilterSheet;
