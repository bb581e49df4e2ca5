import { addPeriods, periodsBetween, periodStartOf, todayOf } from '../../../domain/calendar';
import { findValueProblems } from '../../../domain/indicators/definition';
import { reportingSpan } from '../../../domain/indicators/report';
import { enterValue, projectReport, removeValue } from '../../api/indicators';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import FormSheet from '../../components/FormSheet';
import Notice from '../../components/Notice';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import TextField from '../../components/TextField';
import { toastError } from '../../components/toast';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { problemTexts } from '../../i18n/problemTexts';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { formatValue } from './formatValue';
import { periodLabel } from './periodLabel';
import { readNumbers } from './typedNumbers';

/** Every period that has begun, newest first, back to the one before the project's first. */
const periodOptions = (frequency, values, project, today) => {
  const known = values.map(({ periodStart }) => periodStart);
  const first = periodStartOf(reportingSpan(project, today, known).from, frequency);
  return periodsBetween(addPeriods(first, frequency, -1), today, frequency)
    .reverse()
    .map((value) => ({ value, label: periodLabel(value, frequency) }));
};

/** Enters, replaces or removes one period's value of a manual indicator. */
const ValueSheet = ({ indicator, onClose }) => {
  const { project, projectId } = useProject();
  const { id: indicatorId, name, unit, frequency, cumulative } = indicator;
  const today = todayOf(project);
  const { data: report } = useRead(projectReport, { projectId });
  const values = report?.indicators.find(({ id }) => id === indicatorId)?.values ?? [];
  const enter = useWrite(enterValue);
  const erase = useWrite(removeValue);
  const inputs = useInputs({ periodStart: periodStartOf(today, frequency), value: '' });
  const { periodStart } = inputs.values;
  const period = periodLabel(periodStart, frequency);
  const existing = values.find((entry) => entry.periodStart === periodStart);
  const which = { projectId, indicatorId, name, periodStart };

  const attempt = useAttempt(async () => {
    const { numbers, messages } = readNumbers(inputs.values, ['value']);
    const problems = findValueProblems(indicator, { periodStart, ...numbers }, today);
    checkInputs({ ...problemTexts('logframe.indicator.problems', problems), ...messages });
    await enter({ ...which, ...numbers });
    onClose();
  }, inputs.values);

  const remove = async () => {
    const question = { title: t('reports.confirmRemove', { period }), action: t('common.remove') };
    if (await confirm(question)) await erase(which).then(onClose, toastError);
  };

  return (
    <FormSheet title={t('reports.enterValue')} changed={inputs.changed} {...{ attempt, onClose }}>
      <Text variant='strong'>{name}</Text>
      <SelectField
        label={t('reports.valuePeriod')}
        options={periodOptions(frequency, values, project, today)}
        error={attempt.fields.periodStart}
        {...inputs.picked('periodStart')}
      />
      <TextField
        label={t('reports.value')}
        hint={[unit, t(cumulative ? 'reports.valueAdds' : 'reports.valueStands')]
          .filter(Boolean)
          .join(' · ')}
        keyboardType='numbers-and-punctuation'
        autoFocus
        {...inputs.typed('value', attempt)}
      />
      {existing && (
        <Notice text={t('reports.replaces', { period, value: formatValue(existing.value) })}>
          <Button kind='outlined' compact title={t('reports.removeValue')} onPress={remove} />
        </Notice>
      )}
    </FormSheet>
  );
};

export default ValueSheet;
