/** Loads the builder's code, which is too large to come with every first visit. */
export const loadBuilder = () => import('./BuilderSessions');
