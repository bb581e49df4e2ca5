/** The arguments that take `navigate` or `popTo` to a tab of a project. */
export const toTab = (projectId, screen, params) => ['Project', { projectId, screen, params }];
