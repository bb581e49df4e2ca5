import { installedOn } from '../../device/installed';
import { openAppSettings } from '../../device/permissions';
import { t } from '../../i18n';
import Button from '../Button';
import Notice from '../Notice';
import Text from '../Text';

/** Says that a permission is missing, and leads to where it is given. */
const AccessNotice = ({ text, tone = 'error', icon }) => (
  <Notice {...{ text, tone, icon }}>
    {openAppSettings ? (
      <Button kind='outlined' compact title={t('fill.openSettings')} onPress={openAppSettings} />
    ) : (
      <Text variant='small'>{t(`fill.browserSettings.${installedOn() ?? 'tab'}`)}</Text>
    )}
  </Notice>
);

export default AccessNotice;
