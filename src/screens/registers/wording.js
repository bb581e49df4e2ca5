import { pointIn } from '../../../domain/registers/places';
import { factsAmong, LABEL, titleOfProperty, valueOf } from '../../../domain/registers/register';
import { isCalendarDate } from '../../../domain/typed/isCalendarDate';
import { t } from '../../i18n';
import { formatDate, formatFacts, formatNumber, formatPoint } from '../../i18n/format';

export const words = (name, params) => t(`registers.${name}`, params);

export const counted = (name, count) => words(name, { count, number: formatNumber(count) });

/** An entry has no label once the record that made it is erased. */
export const entryName = ({ label }) => label || words('unnamed');

export const propertyTitle = (name) => (name === LABEL ? words('label') : titleOfProperty(name));

/** Values are stored as formulas read them. */
export const valueText = (value) => {
  if (value === 'yes' || value === 'no') return t(`common.${value}`);
  if (isCalendarDate(value)) return formatDate(value);
  return pointIn(value) ? formatPoint(pointIn(value)) : value;
};

export const entryFacts = ({ properties }, entry) =>
  formatFacts(...factsAmong(properties.map((name) => valueOf(entry, name))).map(valueText));

export const distanceText = (metres) =>
  metres < 1000
    ? words('metres', { number: formatNumber(metres, 0) })
    : words('kilometres', { number: formatNumber(metres / 1000, 1) });
