/**
 * Rules report a problem as `{ code, params }`. Each rule's English wording stands beside it in a
 * `messages.js`, in i18n-js's placeholder syntax, so that the server and the app say the same.
 */
export const inEnglish = (messages, { code, params = {} }) =>
  messages[code].replace(/%\{(\w+)\}/g, (_, name) => String(params[name]));
