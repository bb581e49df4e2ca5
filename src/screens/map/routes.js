import { lazy } from 'react';

export const screens = [];

export const tabs = { Map: lazy(() => import('./MapTab')) };
