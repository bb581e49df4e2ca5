import { can } from '../roles.js';

/**
 * The kinds of change that a device hears of. Each names the action that a role needs to hear of
 * other people's rows. Everyone hears of their own. A read that follows a topic also follows its
 * parts, which are named after a dot.
 */
const ACTION_FOR_TOPIC = {
  orgs: 'viewPlan',
  members: 'viewPlan',
  portfolios: 'viewPlan',
  projects: 'viewPlan',
  logframe: 'viewPlan',
  indicators: 'viewPlan',
  // Every approval moves these, which must not cost each collector a download.
  results: 'viewReports',
  forms: 'viewProject',
  'forms.drafts': 'editForms',
  registers: 'viewProject',
  tasks: 'viewAllTasks',
  submissions: 'viewAllSubmissions',
  rules: 'editRules',
  notifications: null,
};

export const TOPICS = Object.keys(ACTION_FOR_TOPIC);

/** The topic of a change to the user's own access. Every read follows it. */
export const ACCESS = 'access';

/** Whether a role hears of every change to a topic in its projects. */
export const hearsAllOf = (role, topic) => can(role, ACTION_FOR_TOPIC[topic]);
