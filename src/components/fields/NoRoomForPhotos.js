import { parsePath } from '../../../domain/answers/paths';
import { MAX_PHOTOS } from '../../../domain/limits';
import { t } from '../../i18n';
import { formatFacts } from '../../i18n/format';
import Button from '../Button';
import Notice from '../Notice';
import Text from '../Text';

/** Says that the submission is full. If a photo `isNeeded` here, it leads to those that could go. */
const NoRoomForPhotos = ({ heldBy, isNeeded, onGo }) => {
  const text = t('fill.photo.full', { max: MAX_PHOTOS });
  if (!isNeeded) {
    return (
      <Text variant='small' color='muted'>
        {text}
      </Text>
    );
  }
  return (
    <Notice tone='warning' text={`${text} ${t('fill.photo.makeRoom')}`}>
      {heldBy.map(({ place, rows, label, count }) => (
        <Button
          key={place}
          kind='tinted'
          compact
          title={formatFacts(rows, label, t('fill.photo.count', { count }))}
          onPress={() => onGo(parsePath(place))}
        />
      ))}
    </Notice>
  );
};

export default NoRoomForPhotos;
