import { lazy } from 'react';

export const screens = [
  {
    name: 'PortfolioResults',
    path: 'portfolios/:portfolioId/results',
    component: lazy(() => import('./PortfolioResultsScreen')),
    parent: (params) => ['Projects', params],
  },
];

export const tabs = { Reports: lazy(() => import('./ReportsTab')) };
