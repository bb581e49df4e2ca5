import { lazy } from 'react';
import { toTab } from '../../navigation/places';

export const screens = [
  {
    name: 'Rescue',
    path: 'projects/:projectId/rescue',
    component: lazy(() => import('./RescueScreen')),
    needs: 'review',
    parent: ({ projectId }) => toTab(projectId, 'Review'),
  },
];

export const tabs = {};
