import { hasText, t } from '.';

/** What to tell the user about a failed request: our wording for its cause, else the server's. */
export const errorText = (error) => {
  const key = `errors.${error.reason ?? error.code}`;
  if (hasText(key)) return t(key);
  if (error.status === 403 && !error.reason) return t('errors.forbidden');
  if (error.status >= 500) return t('errors.serverDown');
  return error.message || t('errors.unexpected');
};

/** The same for each input that a refusal names, as `[key, text]`. */
export const fieldTexts = ({ code, fields = {} }) =>
  Object.entries(fields).map(([key, message]) => [
    key,
    hasText(`errors.${code}`) ? t(`errors.${code}`) : message,
  ]);
