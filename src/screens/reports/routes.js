import { lazy } from 'react';

export const screens = [];

export const tabs = { Reports: lazy(() => import('./ReportsTab')) };
