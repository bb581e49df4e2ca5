import { lazy } from 'react';

export const screens = [
  {
    name: 'Members',
    path: 'organisations/:orgId/members',
    component: lazy(() => import('./MembersScreen')),
  },
];

export const tabs = { Team: lazy(() => import('./TeamTab')) };
