import { choicesOf, listNamed, tableOf } from '../../../../domain/forms/lists';
import { t } from '../../../i18n';
import { formatFacts, formatNumber } from '../../../i18n/format';

const LABELS_NAMED = 4;

/** The columns of a list that a formula can read, as a picker's options. */
export const columnOptions = (form, name) =>
  (tableOf(form, name)?.columns ?? [])
    .filter((column) => !column.includes('::'))
    .map((column) => ({ value: column, label: column }));

export const rowCountText = (count) =>
  t('builder.lists.rowCount', { count, number: formatNumber(count) });

/** A list's size, and its first labels. */
export const listFacts = (form, name) => {
  const [list, table] = [listNamed(form, name), tableOf(form, name)];
  if (list?.register) return t('registers.builder.listFacts');
  if (!table) return list ? t('builder.lists.fileMissing', list) : '';
  const start = { lists: [{ ...list, rows: list.rows?.slice(0, LABELS_NAMED) }] };
  const labels = choicesOf(start, { list: name })
    .map(({ label }) => label)
    .filter(Boolean)
    .join(', ');
  return formatFacts(
    rowCountText(table.rowCount ?? 0),
    labels && (table.rowCount > LABELS_NAMED ? `${labels}…` : labels),
  );
};
