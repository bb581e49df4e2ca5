/** Only the web app can be installed from a browser. */
export const installedOn = () => undefined;
