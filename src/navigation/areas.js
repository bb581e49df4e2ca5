import * as account from '../screens/account/routes';
import * as auth from '../screens/auth/routes';
import * as builder from '../screens/builder/routes';
import * as data from '../screens/data/routes';
import * as dataExports from '../screens/exports/routes';
import * as fill from '../screens/fill/routes';
import * as logframe from '../screens/logframe/routes';
import * as map from '../screens/map/routes';
import * as notifications from '../screens/notifications/routes';
import * as people from '../screens/people/routes';
import * as portfolios from '../screens/portfolios/routes';
import * as projects from '../screens/projects/routes';
import * as registers from '../screens/registers/routes';
import * as reports from '../screens/reports/routes';
import * as rescue from '../screens/rescue/routes';
import * as review from '../screens/review/routes';
import * as tasks from '../screens/tasks/routes';
import * as team from '../screens/team/routes';

// The first screen that a user may see is their home, so these three come first.
const AREAS = [
  portfolios,
  people,
  auth,
  account,
  builder,
  data,
  dataExports,
  fill,
  logframe,
  map,
  notifications,
  projects,
  registers,
  reports,
  rescue,
  review,
  tasks,
  team,
];

/**
 * Every stack screen, as `{ name, path, component }` and optionally: `needs`, an action of the role
 * table; `parent`, where Back leads after a reload; `access`, 'signedOut', 'anyone' or 'locked'
 * (people are signed in, but none of them is using the device);
 * `steady`, for a page that the sync banner may move only when there is trouble.
 */
export const SCREENS = AREAS.flatMap((area) => area.screens);

const tabComponents = Object.assign({}, ...AREAS.map((area) => area.tabs));

/** A project's tabs, in order. */
export const TABS = [
  { name: 'Logframe', path: 'logframe', icon: 'account-tree', needs: 'viewPlan' },
  { name: 'Activities', path: 'activities', icon: 'checklist', needs: 'viewProject' },
  { name: 'Forms', path: 'forms', icon: 'assignment', needs: 'viewProject' },
  { name: 'Map', path: 'map', icon: 'place', needs: 'viewProject' },
  { name: 'Reports', path: 'reports', icon: 'insights', needs: 'viewReports' },
  { name: 'Team', path: 'team', icon: 'group', needs: 'viewTeam' },
  { name: 'Review', path: 'review', icon: 'fact-check', needs: 'review' },
  { name: 'MySubmissions', path: 'mine', icon: 'outbox', needs: 'submit' },
  { name: 'Rules', path: 'rules', icon: 'edit-notifications', needs: 'editRules' },
  { name: 'Settings', path: 'settings', icon: 'settings', needs: 'editProject' },
]
  .map((tab) => ({ ...tab, component: tabComponents[tab.name] }))
  .filter((tab) => tab.component);
