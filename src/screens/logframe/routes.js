import { lazy } from 'react';

export const screens = [];

export const tabs = { Logframe: lazy(() => import('./LogframeTab')) };
