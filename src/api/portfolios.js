import { valuesOf } from '../../domain/sync/edits.js';
import { eachChange, withChange, withRow } from './previews.js';

const EMPTY = { archived: false, projectCount: 0, shareOnTrack: null };

/** Every portfolio that the user may see, in all their organisations. */
export const myPortfolios = {
  name: 'portfolios.list',
  sortsByName: true,
  follows: ['portfolios', 'projects', 'indicators', 'results'],
  kind: 'list',
  request: () => ({ url: '/portfolios' }),
  preview: eachChange({
    'portfolios.create': (portfolios, made) => withRow(portfolios, { ...EMPTY, ...made }),
    'portfolios.change': (portfolios, { id, change, unsent }) =>
      withChange(portfolios, { id, ...change, unsent }),
    'portfolios.rename': (portfolios, { id, edit, unsent }) =>
      withChange(portfolios, { id, ...valuesOf(edit), unsent }),
  }),
};

export const createPortfolio = {
  name: 'portfolios.create',
  request: (portfolio) => ({ method: 'POST', url: '/portfolios', data: portfolio }),
  record: ({ id }) => `portfolio:${id}`,
  dependsOn: ({ orgId }) => [`org:${orgId}`],
  title: ({ name }) => ['portfolios.sync.portfolio', { name }],
};

/** `change` holds only what the user changed, so that it cannot undo somebody else's edit. */
export const changePortfolio = {
  name: 'portfolios.change',
  request: ({ id, change }) => ({ method: 'PATCH', url: `/portfolios/${id}`, data: change }),
  record: ({ id }) => `portfolio:${id}`,
  title: ({ name }) => ['portfolios.sync.portfolio', { name }],
};

export const renamePortfolio = {
  ...changePortfolio,
  name: 'portfolios.rename',
  request: ({ id, edit }) => ({ method: 'PATCH', url: `/portfolios/${id}`, data: edit }),
  conflictTexts: 'common',
};
