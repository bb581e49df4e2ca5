import { zoneIfKnown } from '../../domain/calendar';
import { wholePercentOf } from '../../domain/reports/labels';
import { plainDigits } from '../../domain/typed/plainDigits';
import { currentLanguage, isAppRightToLeft, t } from '.';

// Day before month, with the month in letters, reads the same in every country. Arabic keeps
// the digits 0 to 9, which answers, codes and counts use too.
const LOCALES = { en: 'en-GB', fr: 'fr-FR', es: 'es', sw: 'sw', ar: 'ar-u-nu-latn' };
const DAY = { day: 'numeric', month: 'short', year: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit' };
const MINUTE = 60_000;

const formats = new Map();

/** Making an Intl format is slow, and lists need the same one for every row. */
const formatWith = (Format, options, value) => {
  const key = currentLanguage() + JSON.stringify(options);
  if (!formats.has(key)) formats.set(key, new Format(LOCALES[currentLanguage()], options));
  return formats.get(key).format(value);
};

/** A calendar date such as "2027-03-01", which no time zone may shift. */
export const formatDate = (date, parts = DAY) =>
  formatWith(Intl.DateTimeFormat, { ...parts, timeZone: 'UTC' }, new Date(`${date}T00:00:00Z`));

// On Android, Hermes may write half past midnight as 24:30.
const formatInstant = (parts, instant, zone) =>
  formatWith(
    Intl.DateTimeFormat,
    { ...parts, timeZone: zoneIfKnown(zone) },
    new Date(instant),
  ).replace(/\b24:/, '00:');

/** The day of an instant, in the given time zone or the device's. */
export const formatDay = (instant, timeZone) => formatInstant(DAY, instant, timeZone);

export const formatTime = (instant, timeZone) => formatInstant(TIME, instant, timeZone);

export const formatDateTime = (instant, timeZone) =>
  formatInstant({ ...DAY, ...TIME }, instant, timeZone);

export const formatNumber = (value, maximumFractionDigits = 2) =>
  formatWith(Intl.NumberFormat, { maximumFractionDigits }, value);

export const withDecimalMark = (digits) => digits.replace('.', t('common.decimalMark'));

/** A number with all its digits, never grouped: a year or a phone number is not a quantity. */
export const formatExact = (value) =>
  typeof value === 'number' ? withDecimalMark(plainDigits(value)) : value;

export const formatPercent = (percent) =>
  t('common.percent', { value: formatNumber(wholePercentOf(percent), 0) });

export const formatDuration = (seconds) =>
  seconds < 120 ? `${formatNumber(seconds, 0)} s` : `${formatNumber(seconds / 60, 0)} min`;

/** Five decimals are about a metre on the ground. */
export const formatPoint = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export const hasRightToLeftLetters = (text) => RIGHT_TO_LEFT.test(text);

// A browser takes a line's direction from its first letter, isolated or not, so a mark comes first.
const isolated = (text) => `${isAppRightToLeft() ? '\u200F' : '\u200E'}\u2068${text}\u2069`;

/** Facts on one line. Where directions may mix, each is isolated, or it would reorder the others. */
export const formatFacts = (...facts) =>
  facts
    .filter(Boolean)
    .map((fact) => (isAppRightToLeft() || hasRightToLeftLetters(fact) ? isolated(fact) : fact))
    .join(' · ');

/** How long ago an instant was, such as "5 minutes ago". Hermes has no RelativeTimeFormat. */
export const formatAge = (instant) => {
  const minutes = Math.floor((Date.now() - new Date(instant).getTime()) / MINUTE);
  if (minutes < 1) return t('common.justNow');
  if (minutes < 60) return t('common.minutesAgo', { count: minutes });
  if (minutes < 24 * 60) return t('common.hoursAgo', { count: Math.floor(minutes / 60) });
  return t('common.daysAgo', { count: Math.floor(minutes / (24 * 60)) });
};
