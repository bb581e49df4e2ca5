import { describeRange } from '../../../domain/answers/answerTypes';
import { cameraAccess } from '../../device/permissions';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import { answerProblemText } from '../../i18n/answerProblemText';
import PhotoStrip from '../answers/PhotoStrip';
import Button from '../Button';
import { confirm } from '../confirm';
import ErrorNotice from '../ErrorNotice';
import Notice from '../Notice';
import Stack from '../Stack';
import Text from '../Text';
import AccessNotice from './AccessNotice';
import NoRoomForPhotos from './NoRoomForPhotos';
import ProblemLine from './ProblemLine';
import useAccess from './useAccess';

export const removePhotosQuestion = (photos) => ({
  title: t('fill.photo.remove', { count: photos.length }),
  message: t('fill.photo.removeMessage'),
  action: t('common.remove'),
});

/**
 * `heldBy` is set once all photo questions together have reached the limit. `isSaving` says that a
 * photo has been taken and is being compressed, and `notice` what became of the last try.
 */
const PhotoAnswer = ({ field, value, error, heldBy, isSaving, notice, ...actions }) => {
  const { takePhoto, onChange, onLeave, onGo } = actions;
  const photos = value ?? [];
  const { access, setAccess } = useAccess(cameraAccess);

  const take = useAttempt(async (index) => {
    const { failure } = await takePhoto(index);
    setAccess(failure === 'denied' ? 'denied' : 'granted');
  });

  const remove = async (index) => {
    if (!(await confirm(removePhotosQuestion([photos[index]])))) return;
    onChange(photos.filter((_, at) => at !== index));
    onLeave();
  };

  const isFieldFull = photos.length >= (field.max ?? Infinity);
  const wanted = field.min > 1 && answerProblemText(describeRange('photos', field));
  const title = t(photos.length > 0 ? 'fill.photo.takeAnother' : 'fill.photo.take');

  return (
    <Stack gap='sm'>
      {photos.length > 0 && <PhotoStrip photos={photos} onRetake={take.run} onRemove={remove} />}
      {access === 'denied' && <AccessNotice icon='no-photography' text={t('fill.photo.denied')} />}
      {notice && (
        <Notice
          tone={notice === 'interrupted' ? 'info' : 'error'}
          text={t(`fill.photo.${notice}`)}
        />
      )}
      <ErrorNotice error={take.error} />
      {!isFieldFull && !heldBy && (
        <Button
          kind='tinted'
          icon='photo-camera'
          title={isSaving ? t('fill.photo.saving') : title}
          busy={take.busy || isSaving}
          onPress={() => isSaving || take.run(photos.length)}
        />
      )}
      {heldBy && !isFieldFull && (
        <NoRoomForPhotos {...{ heldBy, onGo }} isNeeded={photos.length < (field.min || 1)} />
      )}
      {wanted && !heldBy && !isFieldFull && !error && (
        <Text variant='small' color='muted'>
          {wanted}
        </Text>
      )}
      <ProblemLine text={error} />
    </Stack>
  );
};

export default PhotoAnswer;
