import { useState } from 'react';
import { asSeen } from '../../api/review';

const NONE = new Map();

const tickOf = ({ key, record, path }) => [key, { ...asSeen(record), path }];

/**
 * The ticked rows, as a Table's `selection`. `chosen` has each one's record as it was when ticked,
 * with the row's `path`, so nothing is done to a record that has changed since. Other `filters`
 * start with no ticks.
 */
const useTicks = (rows, { sort, language, ...filters }) => {
  const under = JSON.stringify(filters);
  const [state, setState] = useState({});
  const ticks = state.under === under ? state.ticks : NONE;
  const set = (entries) => setState({ under, ticks: new Map(entries) });
  const has = ({ key }) => ticks.has(key);
  const isAll = rows.length > 0 && rows.every(has);
  return {
    has,
    isAll,
    chosen: [...ticks.values()],
    toggle: (row) =>
      set(has(row) ? [...ticks].filter(([key]) => key !== row.key) : [...ticks, tickOf(row)]),
    toggleAll: () => set(isAll ? [] : rows.map(tickOf)),
    choose: (records) => set(records.map((record) => tickOf({ key: record.id, record, path: [] }))),
    keepOnly: (ids) => set([...ticks].filter(([, { id }]) => ids.includes(id))),
    clear: () => set([]),
  };
};

export default useTicks;
