import { lazy } from 'react';
import { toTab } from '../../navigation/places';

const REGISTERS = 'projects/:projectId/registers';

const toRegister = ({ projectId, registerId }) => ['Entries', { projectId, registerId }];

export const screens = [
  {
    name: 'Registers',
    path: REGISTERS,
    component: lazy(() => import('./RegistersScreen')),
    needs: 'viewProject',
    parent: ({ projectId }) => toTab(projectId, 'Forms'),
  },
  {
    name: 'Entries',
    path: `${REGISTERS}/:registerId`,
    component: lazy(() => import('./entries/EntriesScreen')),
    needs: 'viewProject',
    parent: ({ projectId }) => ['Registers', { projectId }],
  },
  {
    name: 'Entry',
    path: `${REGISTERS}/:registerId/entries/:entryId`,
    component: lazy(() => import('./entry/EntryScreen')),
    needs: 'viewProject',
    parent: toRegister,
  },
  {
    name: 'RegisterSettings',
    path: `${REGISTERS}/:registerId/settings`,
    component: lazy(() => import('./manage/SettingsScreen')),
    needs: 'editRegisters',
    parent: toRegister,
  },
];

export const tabs = {};
