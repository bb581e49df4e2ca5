import { lazy } from 'react';

export const screens = [
  {
    name: 'Submission',
    path: 'submissions/:submissionId',
    component: lazy(() => import('./SubmissionScreen')),
  },
];

export const tabs = { Review: lazy(() => import('./ReviewTab')) };
