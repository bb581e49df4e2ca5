import { t } from '../../../i18n';

/** A page's section title, if it has one, with its part where the section was split. */
export const pageTitle = ({ title, part, parts }) =>
  title && parts > 1 ? t('fill.partOf', { title, part, parts }) : title;
