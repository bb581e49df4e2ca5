import { lazy } from 'react';

export const screens = [];

export const tabs = { Activities: lazy(() => import('./ActivitiesTab')) };
