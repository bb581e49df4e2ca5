import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { pushAccess } from '../../device/push';
import { t } from '../../i18n';
import { space } from '../../themes';

/** Offers system notifications, or says that they are off. */
const PushNotice = () => {
  const [access, setAccess] = useState();
  useEffect(() => {
    pushAccess().then(setAccess);
  }, []);

  if (access !== 'undecided' && access !== 'denied') return null;
  return (
    <Notice icon='notifications-off' text={t(`notifications.push.${access}`)} style={styles.notice}>
      {access === 'undecided' && (
        <Button
          kind='outlined'
          compact
          title={t('notifications.push.turnOn')}
          onPress={() => pushAccess({ ask: true }).then(setAccess)}
        />
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({ notice: { margin: space.lg } });

export default PushNotice;
