import { t } from '.';

/** Words a rule's problems, keyed by input, with the messages that stand under `scope`. */
export const problemTexts = (scope, problems) =>
  Object.fromEntries(
    Object.entries(problems).map(([key, { code, params }]) => [key, t(`${scope}.${code}`, params)]),
  );
