import { projectIndicators } from './indicators';
import { projectLogframe } from './logframe';
import { inbox } from './notifications';
import { myOrgs } from './orgs';
import { myPortfolios } from './portfolios';
import { myProjects } from './projects';
import { mySubmissions } from './submissions';
import { projectTasks } from './tasks';

/**
 * The reads that are downloaded at sign-in, so that they open offline unvisited. `perProject` ones
 * take `{ projectId }`. Each project's forms and their published versions always come too.
 */
export const fieldKit = {
  lists: [myOrgs, myPortfolios, inbox],
  projects: myProjects,
  perProject: [projectTasks, mySubmissions, projectLogframe, projectIndicators],
};
