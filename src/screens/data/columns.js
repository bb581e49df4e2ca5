import { recordTitle } from '../../../domain/answers/overview';
import { outlineOf } from '../../../domain/forms/outline';
import { cellOf } from '../../../domain/tables/cells';
import { describeAnswer, rowNamesAround } from '../../components/answers/wording';
import Badge from '../../components/Badge';
import Inline from '../../components/Inline';
import SubmissionBadge from '../../components/SubmissionBadge';
import UnsentMark from '../../components/UnsentMark';
import { t } from '../../i18n';
import { formatDateTime, formatFacts, formatNumber, formatPoint } from '../../i18n/format';
import { flagsOf } from '../review/FlagBadges';

const LONG_LABEL = 28;
const LONG_LABEL_WIDTH = 200;
const NUMERIC_TYPES = ['number', 'rows', 'photo'];
const WIDTHS = { text: 180, multiselect: 220, gps: 180, number: 140, yesno: 140 };

/** What a row is called: its record's name, and its own if it is a repeat's. */
export const nameOfRow = ({ source, record, path }) =>
  formatFacts(
    recordTitle(source) || record.formName,
    path.length > 0 && rowNamesAround(source, path),
  );

const answerText = (column) => (row) => {
  const cell = cellOf(column, row);
  if (cell === null) return '';
  if (!outlineOf(row.source.form).nodeOf(column.key)?.field) return String(cell);
  const answer = row.answers[column.key];
  const { text } = describeAnswer(row.source, [...row.path, column.key], answer);
  if (text !== undefined) return text.replace(/\n/g, ', ');
  return answer.lat === undefined ? String(answer.length) : formatPoint(answer);
};

const drawStatus = ({ record }) => (
  <Inline gap='xs'>
    <SubmissionBadge status={record.status} />
    {flagsOf(record).length > 0 && (
      <Badge tone='warning' icon='flag' text={String(flagsOf(record).length)} />
    )}
    {record.unsent && <UnsentMark />}
  </Inline>
);

const fact = (property, width, text, more) => ({
  id: `meta/${property}`,
  sortKey: `meta/${property}`,
  title: t(`data.facts.${property}`),
  width,
  text: ({ record }) => ((record[property] ?? null) === null ? '' : text(record[property])),
  ...more,
});

/**
 * The `TableColumn`s of one of a form's tables. A file gives each option and each part of a point a
 * column, but on screen a question has one. `onFilter(key)` starts a filter on a question.
 */
export const columnsOf = (table, { form, timeZone, onFilter }) => {
  const time = (instant) => formatDateTime(instant, timeZone);
  const questions = table.columns.filter(({ key, part, option }) => key && !part && !option);
  return [
    { id: 'meta/name', title: t('review.submission'), width: 220, text: nameOfRow },
    fact('status', 160, String, { render: drawStatus }),
    fact('submittedByName', 130, String),
    fact('capturedAt', 165, time),
    ...questions.map((column) => ({
      id: column.key,
      sortKey: column.key,
      title: column.label,
      width: WIDTHS[column.type],
      // Long questions often begin alike, and their headings are cut short.
      ...(column.label.length > LONG_LABEL && { note: column.key, width: LONG_LABEL_WIDTH }),
      isNumeric: NUMERIC_TYPES.includes(column.type),
      text: answerText(column),
      onFilter: outlineOf(form).nodeOf(column.key) && (() => onFilter(column.key)),
    })),
    fact('openSeconds', 110, (seconds) => formatNumber(seconds / 60, 0), { isNumeric: true }),
    fact('syncedAt', 165, time),
    fact('formVersion', 100, String, { isNumeric: true }),
  ];
};
