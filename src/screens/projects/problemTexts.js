import { t } from '../../i18n';

/** The wording of a project's or a site's problems, by input. */
export const problemTexts = (problems) =>
  Object.fromEntries(
    Object.entries(problems).map(([key, { code, params }]) => [
      key,
      t(`projects.problems.${code}`, params),
    ]),
  );
