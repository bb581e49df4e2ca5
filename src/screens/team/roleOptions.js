import { ROLES } from '../../../domain/roles';
import { t } from '../../i18n';

export const roleOptions = () =>
  ROLES.map((value) => ({ value, label: t(`common.roles.${value}`) }));
