import { lazy } from 'react';
import ExportButton from '../exports/ExportButton';
import reasons from '../../../domain/quality/messages';
import { t } from '../../i18n';
import RecordsView from './RecordsView';

// What the data screen is made of. Each component gets `form` (the newest published version),
// `tables`, `language`, `filters` and `setFilters`.

/** The ways to look at the filtered records. The first is the usual one. */
export const VIEWS = [
  { name: 'table', icon: 'table-rows', component: RecordsView },
  { name: 'summary', icon: 'bar-chart', component: lazy(() => import('../summary/SummaryView')) },
  { name: 'progress', icon: 'groups', component: lazy(() => import('../progress/ProgressView')) },
  { name: 'map', icon: 'place', component: lazy(() => import('../map/MapAndList')) },
];

/** Components that stand at the end of the views' bar. */
export const ACTIONS = [ExportButton];

/** Filters that are one choice among a few: `{ name, label: () => text, options: () => [{ value, label }] }`. */
export const EXTRA_FILTERS = [
  {
    name: 'flag',
    label: () => t('quality.flags'),
    options: () => [
      { value: 'any', label: t('quality.anyFlag') },
      ...Object.keys(reasons).map((value) => ({ value, label: t(`quality.codes.${value}`) })),
    ],
  },
];
