import { useState } from 'react';
import { Keyboard } from 'react-native';
import { locationAccess } from '../../device/permissions';
import { t } from '../../i18n';
import PointSummary from '../answers/PointSummary';
import Button from '../Button';
import Card from '../Card';
import Notice from '../Notice';
import Stack from '../Stack';
import AccessNotice from './AccessNotice';
import GpsSheet from './GpsSheet';
import ProblemLine from './ProblemLine';
import useAccess from './useAccess';

export const clearPointQuestion = () => ({
  title: t('fill.gps.clear'),
  message: t('fill.gps.clearMessage'),
  action: t('common.clear'),
});

/** A stored point changes only when the user accepts another. */
const GpsAnswer = ({ field, value, error, onChange, onLeave }) => {
  const [search, setSearch] = useState('notTried');
  // A refusal blocks a required question, which is best learnt on seeing it.
  const askAtOnce = field.required && !value;
  const { access, setAccess, request } = useAccess(locationAccess, { askAtOnce });
  const explainsAccess = !value || search !== 'notTried';

  const start = async () => {
    Keyboard.dismiss();
    setSearch(['denied', 'insecure'].includes(await request()) ? 'ended' : 'running');
  };

  return (
    <Stack gap='sm'>
      {value && (
        <Card>
          <PointSummary point={value} />
        </Card>
      )}
      {explainsAccess && access === 'denied' && (
        <AccessNotice icon='location-off' text={t('fill.gps.denied')} />
      )}
      {explainsAccess && access === 'insecure' && (
        <Notice tone='error' icon='location-off' text={t('fill.gps.insecure')} />
      )}
      <Button
        kind='tinted'
        icon='my-location'
        title={t(value ? 'fill.gps.again' : 'fill.gps.get')}
        onPress={start}
      />
      <ProblemLine text={error} />
      {search === 'running' && (
        <GpsSheet
          isApproximate={access === 'approximate'}
          onClose={() => setSearch('ended')}
          onDenied={() => {
            setSearch('ended');
            setAccess('denied');
          }}
          onAccept={(point) => {
            setSearch('ended');
            onChange(point);
            onLeave();
          }}
        />
      )}
    </Stack>
  );
};

export default GpsAnswer;
