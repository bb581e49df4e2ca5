import { lazy } from 'react';

export const screens = [
  { name: 'Inbox', path: 'inbox', component: lazy(() => import('./InboxScreen')) },
];

export const tabs = { Rules: lazy(() => import('./RulesTab')) };
