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

const labelledValue = ({ optionLabels }, entry, name) => {
  const value = valueOf(entry, name);
  return optionLabels?.get(name)?.get(value) ?? value;
};

export const propertyText = (register, entry, name) =>
  valueText(labelledValue(register, entry, name));

export const entryFacts = (register, entry) => {
  const values = register.properties.map((name) => labelledValue(register, entry, name));
  return formatFacts(...factsAmong(values).map(valueText));
};

export const distanceText = (metres) =>
  metres < 1000
    ? words('metres', { number: formatNumber(metres, 0) })
    : words('kilometres', { number: formatNumber(metres / 1000, 1) });
