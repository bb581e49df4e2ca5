import { isCalendarDate } from '../../../domain/calendar';
import Chips from '../../components/Chips';
import DateInput from '../../components/DateInput';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import { t } from '../../i18n';

const FilterSheet = ({ filters, statuses, forms, onChange, onClose }) => {
  const { values, picked } = useInputs(filters);
  const attempt = useAttempt(() => {
    const [from, to] = [values.from || undefined, values.to || undefined];
    const unreadable = (date) => date && !isCalendarDate(date) && t('projects.problems.dateNeeded');
    checkInputs({
      from: unreadable(from),
      to: unreadable(to) || (from > to && t('projects.problems.endsBeforeStart')),
    });
    onChange({ ...values, from, to });
    onClose();
  });
  const formOptions = forms
    .filter(({ publishedVersion }) => publishedVersion)
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormSheet title={t('review.filters')} action={t('review.apply')} {...{ attempt, onClose }}>
      <Chips label={t('projects.status')} options={statuses} {...picked('status')} />
      <SelectField
        label={t('review.form')}
        options={[{ value: undefined, label: t('review.allForms') }, ...formOptions]}
        {...picked('formId')}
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
