/** An installed app has its own files, so a phone needs no service worker to store them. */
export const appFiles = { subscribe: () => () => {}, state: () => 'stored' };
