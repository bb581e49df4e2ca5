import { myOrgs } from './orgs';
import { myPortfolios } from './portfolios';
import { myProjects } from './projects';
import { mySubmissions } from './submissions';

/**
 * The reads that are downloaded at sign-in, so that they open offline unvisited. `perProject` ones
 * take `{ projectId }`. Each project's forms and their published versions always come too.
 */
export const fieldKit = {
  lists: [myOrgs, myPortfolios],
  projects: myProjects,
  perProject: [mySubmissions],
};
