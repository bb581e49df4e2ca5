/** Each role may do all that the roles before it may. */
export const ROLES = ['field', 'officer', 'manager', 'admin'];

/** Who may do what. The server enforces this table, and the app reads it to hide controls. */
export const LOWEST_ROLE_FOR = {
  viewProject: 'field',
  submit: 'field',
  moveOwnTask: 'field',

  viewAllTasks: 'officer',
  viewAllSubmissions: 'officer',
  review: 'officer',
  viewReports: 'officer',
  enterIndicatorValue: 'officer',
  viewTeam: 'officer',

  createProject: 'manager',
  editProject: 'manager',
  editProjectTeam: 'manager',
  editLogframe: 'manager',
  editIndicators: 'manager',
  editTasks: 'manager',
  editForms: 'manager',
  editRules: 'manager',

  viewAllProjects: 'admin',
  managePortfolios: 'admin',
  manageMembers: 'admin',
};

/** An unknown role or action is never allowed. */
export const can = (role, action) =>
  Object.hasOwn(LOWEST_ROLE_FOR, action) &&
  ROLES.indexOf(role) >= ROLES.indexOf(LOWEST_ROLE_FOR[action]);
