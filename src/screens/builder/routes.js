import { lazy } from 'react';
import { toTab } from '../../navigation/places';
import BuilderScreen from './BuilderScreen';
import FormsTab from './list/FormsTab';

const forManagers = { needs: 'editForms', parent: ({ projectId }) => toTab(projectId, 'Forms') };

export const screens = [
  {
    name: 'Builder',
    path: 'projects/:projectId/forms/:formId/edit',
    component: BuilderScreen,
    steady: true,
    ...forManagers,
  },
  {
    name: 'FormHistory',
    path: 'projects/:projectId/forms/:formId/history',
    component: lazy(() => import('./versions/HistoryScreen')),
    ...forManagers,
  },
];

export const tabs = { Forms: FormsTab };
