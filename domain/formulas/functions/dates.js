import { dateAt, daysOf, formatDays, isTime, timestampAt } from '../dates.js';
import { define } from './define.js';

const dateValue = (text, { record }) => text && { text, number: daysOf(text, record.offset()) };

const decimalTime = ({ record }, text) =>
  isTime(text) || text.includes('T') ? daysOf(text, record.offset()) % 1 : NaN;

const SECONDS_IN_A_DAY = 86_400;

const secondsSinceStart = ({ record }) =>
  Math.round((daysOf(record.now()) - daysOf(record.startedAt())) * SECONDS_IN_A_DAY);

const format = define('text', 'number text', formatDays);

export default {
  today: define('date', 'context', (context) => dateValue(context.record.today(), context)),
  now: define('text', 'context', (context) => dateValue(context.record.now(), context)),
  date: define('date', 'context number', (context, days) => dateValue(dateAt(days), context)),
  'date-time': define('text', 'context number', (context, days) =>
    dateValue(timestampAt(days, context.record.offset()), context),
  ),
  'decimal-date-time': define('number', 'number', (days) => days),
  'decimal-time': define('number', 'context text', decimalTime),
  duration: define('number', 'context', secondsSinceStart),
  'format-date': format,
  'format-date-time': format,
};
