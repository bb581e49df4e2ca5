/** The web app talks to the server that served it. */
export const defaultServerUrl = window.location.origin;
export const canChooseServer = false;
