import account from './account';
import auth from './auth';
import builder from './builder';
import collectors from './collectors';
import common from './common';
import data from './data';
import errors from './errors';
import fill from './fill';
import home from './home';
import indicators from './indicators';
import logframe from './logframe';
import map from './map';
import notifications from './notifications';
import people from './people';
import portfolios from './portfolios';
import projects from './projects';
import quality from './quality';
import registers from './registers';
import reports from './reports';
import rescue from './rescue';
import review from './review';
import summary from './summary';
import sync from './sync';
import tables from './tables';
import tasks from './tasks';
import team from './team';
import xlsform from './xlsform';

export default {
  account,
  auth,
  builder,
  collectors,
  common,
  data,
  errors,
  fill,
  home,
  indicators,
  logframe,
  map,
  notifications,
  people,
  portfolios,
  projects,
  quality,
  registers,
  reports,
  rescue,
  review,
  summary,
  sync,
  tables,
  tasks,
  team,
  xlsform,
};
