import account from './account';
import auth from './auth';
import builder from './builder';
import collectors from './collectors';
import common from './common';
import early from './early';
import errors from './errors';
import fill from './fill';
import home from './home';
import logframe from './logframe';
import notifications from './notifications';
import people from './people';
import portfolios from './portfolios';
import projects from './projects';
import registers from './registers';
import reports from './reports';
import review from './review';
import sync from './sync';
import tasks from './tasks';
import team from './team';

/** The English that comes with the app's first file. The rest is in desk.js. */
export default {
  ...early,
  account,
  auth,
  builder,
  collectors,
  common,
  errors,
  fill,
  home,
  logframe,
  notifications,
  people,
  portfolios,
  projects,
  registers,
  reports,
  review,
  sync,
  tasks,
  team,
};
