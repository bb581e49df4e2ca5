import { lazy } from 'react';
import ProjectsScreen from './ProjectsScreen';

export const screens = [
  { name: 'Projects', path: 'portfolios/:portfolioId', component: ProjectsScreen, main: true },
];

export const tabs = { Settings: lazy(() => import('./SettingsTab')) };
