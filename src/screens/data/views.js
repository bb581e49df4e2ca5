import ExportButton from '../exports/ExportButton';
import RecordsView from './RecordsView';

// What the data screen is made of. Each component gets `form` (the newest published version),
// `tables`, `language`, `filters` and `setFilters`.

/** The ways to look at the filtered records. The first is the usual one. */
export const VIEWS = [{ name: 'table', icon: 'table-rows', component: RecordsView }];

/** Components that stand at the end of the views' bar. */
export const ACTIONS = [ExportButton];

/** Filters that are one choice among a few: `{ name, label: () => text, options: () => [{ value, label }] }`. */
export const EXTRA_FILTERS = [];
