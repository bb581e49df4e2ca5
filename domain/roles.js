/** Each of these may do all that the roles before it may. */
export const STAFF_ROLES = ['field', 'officer', 'manager', 'admin'];

export const ROLES = [...STAFF_ROLES, 'viewer'];

/** Who may do what. The server enforces this table, and the app reads it to hide controls. */
export const LOWEST_ROLE_FOR = {
  // A project's name and dates, its log frame and its indicators.
  viewPlan: 'field',
  // The work inside it: its forms, and one's own tasks and records.
  viewProject: 'field',
  submit: 'field',
  moveOwnTask: 'field',

  viewAllTasks: 'officer',
  viewAllSubmissions: 'officer',
  review: 'officer',
  editSubmissions: 'officer',
  viewAllEntries: 'officer',
  editEntries: 'officer',
  viewReports: 'officer',
  enterIndicatorValue: 'officer',
  viewTeam: 'officer',

  createProject: 'manager',
  editProject: 'manager',
  editProjectTeam: 'manager',
  manageCollectors: 'manager',
  editLogframe: 'manager',
  editIndicators: 'manager',
  editTasks: 'manager',
  editForms: 'manager',
  editRegisters: 'manager',
  editRules: 'manager',
  deleteSubmissions: 'manager',

  viewAllProjects: 'admin',
  managePortfolios: 'admin',
  manageMembers: 'admin',
  eraseSubmissions: 'admin',
  viewActivity: 'admin',
};

/** A viewer is a donor or a partner, outside the staff's ladder, and may do only what is here. */
const VIEWER_ACTIONS = ['viewPlan', 'viewReports'];

/** An unknown role or action is never allowed. */
export const can = (role, action) => {
  if (role === 'viewer') return VIEWER_ACTIONS.includes(action);
  return (
    Object.hasOwn(LOWEST_ROLE_FOR, action) &&
    STAFF_ROLES.indexOf(role) >= STAFF_ROLES.indexOf(LOWEST_ROLE_FOR[action])
  );
};
