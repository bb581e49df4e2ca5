import { useMemo } from 'react';
import { isActive } from '../../../../domain/registers/register';
import { formatNumber } from '../../../i18n/format';
import useDueForms from '../useDueForms';
import { words } from '../wording';

/** A register's `filters`, the `filter` that is `wanted`, and the entries `shown` under it. */
const useShownEntries = (register, entries, wanted) => {
  const dueForms = useDueForms(register);
  const groups = useMemo(() => {
    const group = (kind, isIn, more) => ({
      kind,
      value: kind,
      items: entries.filter(isIn),
      ...more,
    });
    const occasional = [
      group('flagged', ({ flags }) => flags.length > 0),
      group('archived', ({ state }) => state === 'archived'),
    ];
    return [
      group('all', isActive),
      ...dueForms.map(({ formId, name, isDue }) => group('due', isDue, { value: formId, name })),
      ...occasional.filter(({ value, items }) => items.length > 0 || value === wanted),
    ];
  }, [entries, dueForms, wanted]);

  const filters = groups.map(({ kind, value, name, items }) => ({
    value,
    label: words(`filters.${name && dueForms.length > 1 ? 'dueNamed' : kind}`, {
      name,
      number: formatNumber(items.length),
    }),
    emptyText: words(`empty.${kind}`),
  }));
  const at = Math.max(
    0,
    groups.findIndex(({ value }) => value === wanted),
  );
  return { filters, filter: filters[at], shown: groups[at].items };
};

export default useShownEntries;
