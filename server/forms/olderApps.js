/*
 * An app must never fill or edit a form whose format it does not know. Apps since 0.2.0 check a
 * form's `format` themselves, and name theirs in a header. The 0.1.0 app does neither, so the
 * server keeps newer forms from it. Programs send no header either, and get every form.
 */
import { conflict } from '../errors.js';

export const FIRST_FORMAT = 1;

const AXIOS_ACCEPT = 'application/json, text/plain, */*';
// A browser, React Native on Android, and React Native on iOS. The server allows no other site's
// pages to call it, and axios in Node names itself.
const APP_AGENT = /^Mozilla\/|^okhttp\/| CFNetwork\//;

/** Whether a request comes from the 0.1.0 app, which knows only the first format. */
export const isFromFirstApp = ({ headers }) =>
  headers['fieldframe-form-format'] === undefined &&
  headers.accept === AXIOS_ACCEPT &&
  APP_AGENT.test(headers['user-agent']);

/** Gives the form back, unless the caller is an app that would misread it. */
export const requireKnownFormat = (request, form) => {
  if (form.format <= FIRST_FORMAT || !isFromFirstApp(request)) return form;
  // That app shows this sentence as it is, whichever of its two languages it is in.
  const message = 'Update Fieldframe to open this form. Mettez Fieldframe à jour pour l’ouvrir.';
  throw conflict('app_too_old', message);
};
