import { lazy } from 'react';
import { screens as exportScreens } from '../exports/routes';

export const screens = [
  {
    name: 'Submission',
    path: 'submissions/:submissionId',
    component: lazy(() => import('./SubmissionScreen')),
  },
  ...exportScreens,
];

export const tabs = { Review: lazy(() => import('./ReviewTab')) };
