import { t } from '../../i18n';

/** A row of the outline by level and number, such as "Output 2.1". */
export const nodeTitle = ({ level, number }) => `${t(`logframe.levels.${level}`)} ${number}`.trim();
