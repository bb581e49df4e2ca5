/** How a page outside the app leads back to it: here, by loading the app again. */
export const returnTo = 'web';

export const openPage = async (url) => window.location.assign(url);
