import { formatNumber } from '../../i18n/format';

/** Two decimals, or as many as a small value needs so that 0.004 does not read as 0. */
export const formatValue = (value) => {
  const zerosAfterPoint = value === 0 ? 0 : -Math.floor(Math.log10(Math.abs(value))) - 1;
  return formatNumber(value, Math.min(Math.max(zerosAfterPoint + 3, 2), 20));
};
