import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { SCREENS, TABS } from './areas';

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

/** The URL of every screen. The server serves the app under /app/. */
export const linking = {
  prefixes: ['fieldframe://'],
  config: {
    path: 'app',
    screens: {
      ...pathsOf(SCREENS),
      Project: { path: 'projects/:projectId', screens: pathsOf(TABS) },
    },
  },
  // The service worker's scope is /app/, so the home page must keep its slash.
  getStateFromPath: (path, config) =>
    /^\/?app\/?$/.test(path)
      ? { routes: [{ name: 'Portfolios' }] }
      : getStateFromPath(path, config),
  getPathFromState: (state, config) => getPathFromState(state, config).replace(/^\/app$/, '/app/'),
};
