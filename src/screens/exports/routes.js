import { lazy } from 'react';

export const screens = [
  {
    name: 'DataLinks',
    path: 'projects/:projectId/forms/:formId/links',
    component: lazy(() => import('./DataLinksScreen')),
    needs: 'viewAllSubmissions',
    parent: (params) => ['Data', params],
  },
];
