import { lazy } from 'react';

export const screens = [
  {
    name: 'Data',
    path: 'projects/:projectId/forms/:formId/data',
    component: lazy(() => import('./DataScreen')),
    needs: 'viewAllSubmissions',
    steady: true,
  },
  {
    name: 'DeletedSubmissions',
    path: 'projects/:projectId/forms/:formId/deleted',
    component: lazy(() => import('./cleaning/DeletedScreen')),
    needs: 'deleteSubmissions',
    parent: (params) => ['Data', params],
  },
  {
    name: 'EditSubmission',
    path: 'projects/:projectId/submissions/:submissionId/edit',
    component: lazy(() => import('./cleaning/EditScreen')),
    needs: 'editSubmissions',
    steady: true,
    parent: ({ submissionId }) => ['Submission', { submissionId }],
  },
  {
    name: 'Activity',
    path: 'organisations/:orgId/activity',
    component: lazy(() => import('./ActivityScreen')),
  },
];
