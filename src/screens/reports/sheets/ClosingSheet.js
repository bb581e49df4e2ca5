import { addDays, todayOf } from '../../../../domain/calendar';
import { isClosed } from '../../../../domain/indicators/periods';
import { findReopeningProblems } from '../../../../domain/indicators/problems';
import { spansOf } from '../../../../domain/indicators/report';
import { closeReporting, projectClosings, reopenReporting } from '../../../api/reports';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import ReadState from '../../../components/ReadState';
import SelectField from '../../../components/SelectField';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import TextField from '../../../components/TextField';
import { toast } from '../../../components/toast';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import { formatDate, formatDateTime, formatFacts, formatNumber } from '../../../i18n/format';
import useRead from '../../../redux/useRead';
import useWrite from '../../../redux/useWrite';
import { indicatorProblemTexts, showRefusal } from '../../indicators/problemTexts';
import { labels } from '../labels';

const word = (key, params) => t(`reports.closing.${key}`, params);

const Close = ({ months, range, indicators, onDone }) => {
  const { projectId } = useProject();
  const close = useWrite(closeReporting);
  const shown = months.find(({ to }) => to === range?.to);
  const { values, picked } = useInputs({ through: (shown ?? months[0]).to });
  const attempt = useAttempt(async () => {
    await close({ projectId, ...values }).catch(showRefusal);
    toast(word('closedThrough', { date: formatDate(values.through) }));
    onDone();
  }, values);
  const backlogs = new Map(
    indicators.map(({ formId, awaitingReview = 0 }) => [formId, awaitingReview]),
  );
  const count = [...backlogs.values()].reduce((sum, waiting) => sum + waiting, 0);
  return (
    <>
      <SelectField
        label={word('through')}
        options={months.map(({ to }) => ({ value: to, label: formatDate(to) }))}
        error={attempt.fields.through}
        {...picked('through')}
      />
      {count > 0 && (
        <Notice tone='warning' text={word('awaiting', { count, number: formatNumber(count) })} />
      )}
      <ErrorNotice error={attempt.error} />
      <Button icon='lock' title={word('action')} busy={attempt.busy} onPress={attempt.run} />
    </>
  );
};

const Reopen = ({ months, onDone }) => {
  const { project, projectId } = useProject();
  const reopen = useWrite(reopenReporting);
  const options = [
    ...months
      .slice(0, -1)
      .map((span) => ({ value: addDays(span.from, -1), label: labels().range(span, project) })),
    { value: null, label: word('fromStart') },
  ];
  const { values, picked, typed } = useInputs({ through: options[0].value, reason: '' });
  const attempt = useAttempt(async () => {
    checkInputs(indicatorProblemTexts(findReopeningProblems(project, values)));
    await reopen({ projectId, ...values }).catch(showRefusal);
    onDone();
  }, values);
  return (
    <>
      <Text variant='heading' role='heading' aria-level={3}>
        {word('reopenTitle')}
      </Text>
      <SelectField
        label={word('from')}
        hint={word('reopenHint')}
        options={options}
        error={attempt.fields.through}
        {...picked('through')}
      />
      <TextField label={word('reason')} {...typed('reason', attempt)} />
      <ErrorNotice error={attempt.error} />
      <Button kind='outlined' title={word('reopen')} busy={attempt.busy} onPress={attempt.run} />
    </>
  );
};

const lineOf = ({ action, through }) => {
  if (action === 'closed') return word('closedThrough', { date: formatDate(through) });
  return through
    ? word('reopenedFrom', { date: formatDate(addDays(through, 1)) })
    : word('reopenedAll');
};

/** Closes and reopens reporting, for a manager, above the log of who has done so. */
const ClosingSheet = ({ indicators = [], period, onClose }) => {
  const { project, projectId, allows } = useProject();
  const log = useRead(projectClosings, { projectId });
  const today = todayOf(project);
  const months = spansOf(
    { frequency: 'monthly' },
    { from: project.startDate, to: today },
    indicators,
  ).reverse();
  const closable = months.filter((span) => span.to <= today && !isClosed(project, span));
  const mayClose = allows('editIndicators');
  return (
    <Sheet title={word(mayClose ? 'title' : 'log')} onClose={onClose}>
      <Text variant='small'>{word('explanation')}</Text>
      {mayClose && closable.length > 0 && (
        <Close months={closable} range={period.range} indicators={indicators} onDone={onClose} />
      )}
      {mayClose && closable.length === 0 && <Notice text={word('nothingToClose')} />}
      {mayClose && Boolean(project.closedThrough) && (
        <Reopen months={months.filter((span) => isClosed(project, span))} onDone={onClose} />
      )}
      {mayClose && log.data?.length > 0 && (
        <Text variant='heading' role='heading' aria-level={3}>
          {word('log')}
        </Text>
      )}
      <ReadState read={log} />
      {log.data?.length === 0 && <Text color='muted'>{word('none')}</Text>}
      {log.data?.map((line) => (
        <Stack key={line.seq} gap='xs'>
          <Text>{formatFacts(lineOf(line), line.reason)}</Text>
          <Text variant='caption' color='muted'>
            {formatFacts(formatDateTime(line.at, project.timeZone), line.userName)}
          </Text>
        </Stack>
      ))}
    </Sheet>
  );
};

export default ClosingSheet;
