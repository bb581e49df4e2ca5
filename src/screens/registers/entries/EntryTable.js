import { useMemo, useState } from 'react';
import { LABEL, typeOfProperty, valueOf } from '../../../../domain/registers/register';
import { compareNames } from '../../../../domain/typed/compareNames';
import EmptyState from '../../../components/EmptyState';
import Table from '../../../components/table/Table';
import useProject from '../../../hooks/useProject';
import { formatDay } from '../../../i18n/format';
import { entryName, propertyText, propertyTitle, words } from '../wording';

// No property has a slash in its name.
const LAST_RECORD = '/last';

const lastRecordOf = ({ visits }) => Math.max(0, ...Object.values(visits));

const sortedBy = (entries, sort) => {
  const name = sort.replace(/^-/, '');
  const compareValues = (one, other) => one - other || compareNames(one, other);
  const compare =
    name === LAST_RECORD
      ? (one, other) => lastRecordOf(one) - lastRecordOf(other)
      : (one, other) => compareValues(valueOf(one, name), valueOf(other, name));
  return [...entries].sort(name === sort ? compare : (one, other) => compare(other, one));
};

const EntryTable = ({ register, entries, empty, onOpen }) => {
  const { timeZone } = useProject().project;
  const [sort, setSort] = useState();
  const rows = useMemo(() => (sort ? sortedBy(entries, sort) : entries), [entries, sort]);
  const columns = useMemo(() => {
    const column = (id, text, more) => ({
      id,
      sortKey: id,
      title: propertyTitle(id),
      text,
      ...more,
    });
    const lastDayOf = (entry) =>
      lastRecordOf(entry) ? formatDay(lastRecordOf(entry), timeZone) : '';
    return [
      column(LABEL, (entry) => (entry.flags.length > 0 ? '⚑ ' : '') + entryName(entry), {
        width: 240,
      }),
      column(LAST_RECORD, lastDayOf, { title: words('lastRecord') }),
      ...register.properties.map((name) =>
        column(name, (entry) => propertyText(register, entry, name), {
          isNumeric: typeOfProperty(entries, name) === 'number',
        }),
      ),
    ];
  }, [register, entries, timeZone]);

  if (entries.length === 0) return <EmptyState {...empty} />;
  return (
    <Table
      label={register.name}
      {...{ rows, columns, sort }}
      rowKey={({ id }) => id}
      onSort={setSort}
      onPressRow={({ id }) => onOpen(id)}
    />
  );
};

export default EntryTable;
