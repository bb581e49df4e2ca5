/**
 * Every table is named here, as logged or not. Triggers copy each change of a logged table into
 * the change log, so a write has nothing to call. See docs/sync.md.
 * @typedef {object} LoggedTable
 * @property {string} topic One of the topics in domain/sync/topics.js.
 * @property {string | object} [projectId] The column with the row's project, or a `through`.
 * @property {string} [orgId] The column with its organisation, for a row outside any project.
 * @property {string} [userId] The column with the person who hears of it whatever their role.
 * @property {string} [recordId] The column with the id by which devices fetch only changed rows.
 *   Deleting a row whose own `id` this is counts as erasing it.
 * @property {boolean} [erases] Whether a new row here means that something was erased.
 * @property {string[]} [columns] Updates that set none of these columns are not logged.
 */

/** Takes the value from the row of `table` whose `key` is in this row's `column`. */
const through = (table, column, key = 'id') => ({ table, column, key });

const inProject = (topic, more) => ({ topic, projectId: 'projectId', ...more });

export const LOGGED = {
  orgs: { topic: 'orgs', orgId: 'id' },
  memberships: { topic: 'members', orgId: 'orgId', userId: 'userId' },
  // Only collectors can be renamed, and each belongs to one organisation.
  users: { topic: 'members', orgId: through('memberships', 'id', 'userId'), columns: ['name'] },
  portfolios: { topic: 'portfolios', orgId: 'orgId' },
  projects: { topic: 'projects', projectId: 'id' },
  projectMembers: inProject('members', { userId: 'userId' }),
  // The builder saves every few seconds, which must not cost each collector a sync.
  forms: inProject('forms', { columns: ['publishedVersion', 'retired'] }),
  formVersions: { topic: 'forms.drafts', projectId: through('forms', 'formId') },
  importReports: { topic: 'forms.drafts', projectId: through('forms', 'formId') },
  submissions: inProject('submissions', { userId: 'submittedBy', recordId: 'id' }),
  deletedSubmissions: inProject('submissions', { recordId: 'id' }),
  dismissedFlags: inProject('submissions', { recordId: 'submissionId' }),
  sampleTargets: inProject('results'),
  documentRevisions: inProject('logframe'),
  logframeNodes: inProject('logframe'),
  indicators: inProject('indicators'),
  indicatorValues: { topic: 'indicators', projectId: through('indicators', 'indicatorId') },
  figureStamps: inProject('results'),
  tasks: inProject('tasks', { userId: 'assigneeId' }),
  registers: inProject('registers'),
  registerForms: { topic: 'registers', projectId: through('registers', 'registerId') },
  ruleLists: inProject('rules'),
  // An item counts up only when a submission arrives, which its readers hear of anyway.
  notifications: { topic: 'notifications', userId: 'userId', columns: ['read'] },
};

/** Tables that no screen shows, or whose rows change only together with a logged row. */
export const UNLOGGED = [
  'accessTokens',
  'activity',
  'changes',
  'closedFigures',
  'closings',
  'dataLinks',
  'deletedIndicators',
  'devices',
  'earlierEntries',
  'erasedSubmissions',
  'entryChanges',
  'entryVisits',
  'failedAttempts',
  'fileContents',
  'formFiles',
  'identities',
  'indicatorComments',
  'indicatorCounts',
  'indicatorHistory',
  'indicatorTallies',
  'lastSyncs',
  'latestEntries',
  'passwordResets',
  'registerEntries',
  'rememberedWrites',
  'sessions',
  'setupCodes',
  'signInCodes',
  'socket_io_attachments',
  'spentOccasions',
  'submissionEvents',
  'submissionPhotos',
  'uploads',
];
