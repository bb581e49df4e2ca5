import { projectIndicators } from './indicators.js';
import { projectLogframe } from './logframe.js';
import { inbox, unreadItems } from './notifications.js';
import { myOrgs } from './orgs.js';
import { myPortfolios } from './portfolios.js';
import { myProjects } from './projects.js';
import { projectForms } from './publishedForms.js';
import { projectRegisters } from './registers.js';
import { mySubmissions } from './submissions.js';
import { projectTasks } from './tasks.js';

/**
 * The reads that every sync keeps on the device, so that they open offline unvisited. What
 * collecting needs comes first, in case the link does not last. `perProject` reads take
 * `{ projectId }`.
 */
export const fieldKit = {
  toCollect: {
    once: [myOrgs, myPortfolios, myProjects],
    perProject: [projectForms, projectRegisters],
  },
  toConsult: {
    // The count comes first, so that it never tells of an item that the inbox lacks.
    once: [unreadItems, inbox],
    perProject: [projectTasks, projectLogframe, projectIndicators, mySubmissions],
  },
};

export const readsIn = ({ once, perProject }) => [...once, ...perProject];
