import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { addPeriods, todayOf } from '../../../../domain/calendar';
import { definitionOf, isRatio } from '../../../../domain/indicators/definition';
import { partsIn } from '../../../../domain/indicators/entered';
import { isClosed, periodOf } from '../../../../domain/indicators/periods';
import { findValueProblems } from '../../../../domain/indicators/problems';
import { lifeSoFar, spansOf } from '../../../../domain/indicators/report';
import { sumOf } from '../../../../domain/indicators/tally';
import Button from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import FormSheet from '../../../components/FormSheet';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import SelectField from '../../../components/SelectField';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { toastError } from '../../../components/toast';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatFacts } from '../../../i18n/format';
import { indicatorProblemTexts, sayRefusal, showRefusal } from '../../indicators/problemTexts';
import { labels } from '../labels';
import { numbersAsText, readNumbers } from '../typedNumbers';
import usePeriodWrites from '../usePeriodWrites';
import useResults from '../useResults';

/** Every open period that has begun, newest first, back to the one before the project's first. */
const openPeriodsOf = (indicator, project, today) => {
  const from = addPeriods(
    periodOf(indicator, lifeSoFar(project, today).from),
    indicator.frequency,
    -1,
  );
  return spansOf(indicator, { from, to: today }, [indicator])
    .filter((span) => !isClosed(project, span))
    .reverse()
    .map((span) => ({ value: span.from, label: labels().range(span, indicator) }));
};

const inputNameOf = (key, group) => JSON.stringify([key, group]);

/** The entry that the typed `numbers` make. With no value of its own, an amount is the sum of its parts. */
const entryOf = (indicator, breakdowns, { value, top, bottom, ...numbers }, comment) => {
  const parts = breakdowns.map(({ key, groups }) => {
    const typed = groups.map(({ group }) => [group, numbers[inputNameOf(key, group)]]);
    return [key, Object.fromEntries(typed.filter(([, part]) => part !== undefined))];
  });
  const added = parts.map(([, byGroup]) => Object.values(byGroup)).find((list) => list.length > 0);
  const total = value ?? (added && !isRatio(indicator) ? sumOf(added) : undefined);
  return { value: total, top, bottom, parts: Object.fromEntries(parts), comment };
};

/**
 * Enters, replaces or removes one period's value of a manual indicator. It starts on the `span`, or
 * else on the `period` that Reports shows, or else on today's.
 */
const ValueSheet = ({ indicator: given, span, period, onClose }) => {
  const { project } = useProject();
  const today = todayOf(project);
  const known = useResults().indicators?.find(({ id }) => id === given.id);
  const { yearStartMonth, closedThrough } = project;
  const indicator = { values: [], ...known, ...definitionOf(given), yearStartMonth, closedThrough };
  const { saveEntry } = usePeriodWrites();

  const periods = openPeriodsOf(indicator, project, today);
  const [wanted] = [(span ?? period?.range)?.to ?? today, today].sort();
  const [periodStart, setPeriodStart] = useState(periodOf(indicator, wanted));
  const isOpen = periods.some(({ value }) => value === periodStart);
  const stored = indicator.values.find((one) => one.periodStart === periodStart);
  // Once typing has begun, a colleague's new value must be asked about, and not silently replaced.
  const [seen, setSeen] = useState({ periodStart, figure: stored });
  const existing = seen.figure?.entry;

  const breakdowns = labels().breakdowns(indicator, undefined, [{ groups: existing?.parts }]);
  const partInputs = breakdowns.flatMap(({ key, groups }) =>
    groups.map(({ group }) => [
      inputNameOf(key, group),
      new Map(Object.entries(partsIn(existing, key))).get(group),
    ]),
  );
  const { top, bottom, value, comment = '' } = existing ?? {};
  const start = {
    value: bottom ? undefined : value,
    top,
    bottom,
    ...Object.fromEntries(partInputs),
  };
  const inputs = useInputs({ ...numbersAsText(start, Object.keys(start)), comment });
  if (seen.periodStart !== periodStart || (!inputs.changed && seen.figure !== stored)) {
    setSeen({ periodStart, figure: stored });
  }

  const attempt = useAttempt(
    async () => {
      const { numbers, messages } = readNumbers(inputs.values, Object.keys(start));
      const entry = entryOf(indicator, breakdowns, numbers, inputs.values.comment);
      const problems = findValueProblems(indicator, { periodStart, ...entry }, today);
      const hasBoth = numbers.value !== undefined && numbers.bottom !== undefined;
      checkInputs({
        ...indicatorProblemTexts(problems),
        ...(hasBoth && { value: t('reports.valueOrFraction') }),
        ...messages,
      });
      await saveEntry(indicator, periodStart, existing, entry).catch(showRefusal);
      onClose();
    },
    { ...inputs.values, periodStart },
  );

  const name = labels().period(indicator, periodStart);
  const remove = async () => {
    const question = {
      title: t('reports.confirmRemove', { period: name }),
      action: t('common.remove'),
    };
    if (!(await confirm(question))) return;
    await saveEntry(indicator, periodStart, existing, null)
      .catch(sayRefusal)
      .then(onClose, toastError);
  };
  const number = (key, label, more) => (
    <TextField
      key={key}
      label={label}
      keyboardType='numbers-and-punctuation'
      {...inputs.typed(key, attempt)}
      {...more}
    />
  );
  const hint = formatFacts(
    indicator.unit,
    t(indicator.cumulative ? 'reports.valueAdds' : 'reports.valueStands'),
  );

  return (
    <FormSheet title={t('reports.enterValue')} changed={inputs.changed} {...{ attempt, onClose }}>
      <Text variant='strong'>{indicator.name}</Text>
      <SelectField
        label={t('reports.valuePeriod')}
        options={periods}
        hint={isOpen ? undefined : t('reports.periodIsClosed', { period: name })}
        error={attempt.fields.periodStart}
        value={periodStart}
        onChange={setPeriodStart}
      />
      {number('value', t('reports.value'), { hint, autoFocus: true })}
      {indicator.aggregation === 'percent' && (
        <Stack gap='sm'>
          <Text variant='small'>{t('reports.fractionHint')}</Text>
          <Inline gap='md' wrap style={styles.numbers}>
            {['top', 'bottom'].map((key) =>
              number(key, t(`reports.${key}`), { style: styles.number }),
            )}
          </Inline>
        </Stack>
      )}
      {breakdowns.map(({ key, title, groups }) => (
        <Stack key={key} gap='sm' role='group' aria-label={title}>
          <Text variant='strong'>{title}</Text>
          <Inline gap='md' wrap style={styles.numbers}>
            {groups.map(({ group, label }) =>
              number(inputNameOf(key, group), label, { style: styles.number }),
            )}
          </Inline>
        </Stack>
      ))}
      {attempt.fields.parts ? <Notice tone='error' text={attempt.fields.parts} /> : null}
      <TextField
        label={t('reports.comment')}
        grows
        {...inputs.typed('comment')}
        error={attempt.fields.comment}
      />
      {existing && isOpen && (
        <Notice
          text={t('reports.replaces', {
            period: name,
            value: labels().value(indicator, existing.value),
          })}
        >
          <Button kind='outlined' compact title={t('reports.removeValue')} onPress={remove} />
        </Notice>
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  numbers: { alignItems: 'flex-start' },
  number: { flexGrow: 1, flexBasis: 130 },
});

export default ValueSheet;
