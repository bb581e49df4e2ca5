import { useEffect } from 'react';
import { meetsAccuracy } from '../../../../domain/answers/accuracy';
import Button from '../../../components/Button';
import AccessNotice from '../../../components/fields/AccessNotice';
import useAccess from '../../../components/fields/useAccess';
import useFixSearch from '../../../components/fields/useFixSearch';
import Notice from '../../../components/Notice';
import { locationAccess } from '../../../device/permissions';
import { t } from '../../../i18n';
import { words } from '../wording';

// After this long, a rough position sorts a list well enough.
const PATIENCE_SECONDS = 5;

const Search = ({ onFound, onDenied }) => {
  const { best, isOff, seconds, retry } = useFixSearch({ onDenied });
  const isEnough = Boolean(best) && (meetsAccuracy(best) || seconds >= PATIENCE_SECONDS);
  useEffect(() => {
    if (isEnough) onFound(best);
  }, [isEnough, best, onFound]);
  if (!isOff) return <Notice icon='my-location' text={words('locating')} />;
  return (
    <Notice tone='warning' icon='location-off' text={words('locationOff')}>
      <Button kind='outlined' compact title={t('common.retry')} onPress={retry} />
    </Notice>
  );
};

/** Finds the device's position once, asking for access if it must. */
const Locator = ({ onFound }) => {
  const { access, setAccess } = useAccess(locationAccess, { askAtOnce: true });
  if (!access) return null;
  if (access === 'insecure')
    return <Notice tone='warning' icon='location-off' text={t('fill.gps.insecure')} />;
  if (access !== 'denied') {
    return <Search onFound={onFound} onDenied={() => setAccess('denied')} />;
  }
  return <AccessNotice tone='warning' icon='location-off' text={words('locationDenied')} />;
};

export default Locator;
