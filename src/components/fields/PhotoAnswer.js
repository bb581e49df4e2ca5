import { useState } from 'react';
import { describeRange } from '../../../domain/answers/answerTypes';
import { MAX_PHOTOS } from '../../../domain/limits';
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
import ProblemLine from './ProblemLine';
import useAccess from './useAccess';

export const removePhotosQuestion = (photos) => ({
  title: t('fill.photo.remove', { count: photos.length }),
  message: t('fill.photo.removeMessage'),
  action: t('common.remove'),
});

/** `isSubmissionFull` says that all photo questions together have reached the limit. */
const PhotoAnswer = ({ field, value, error, isSubmissionFull, takePhoto, onChange, onLeave }) => {
  const photos = value ?? [];
  const [failure, setFailure] = useState();
  const { access, setAccess } = useAccess(cameraAccess);

  const take = useAttempt(async (index) => {
    const result = await takePhoto(index);
    setAccess(result.failure === 'denied' ? 'denied' : 'granted');
    setFailure(result.failure === 'denied' ? undefined : result.failure);
  });

  const remove = async (index) => {
    if (!(await confirm(removePhotosQuestion([photos[index]])))) return;
    onChange(photos.filter((_, at) => at !== index));
    onLeave();
  };

  const isFieldFull = photos.length >= (field.max ?? Infinity);
  const wanted = field.min > 1 && answerProblemText(describeRange('photos', field));
  const remark = isSubmissionFull ? t('fill.photo.full', { max: MAX_PHOTOS }) : wanted;

  return (
    <Stack gap='sm'>
      {photos.length > 0 && <PhotoStrip photos={photos} onRetake={take.run} onRemove={remove} />}
      {access === 'denied' && <AccessNotice icon='no-photography' text={t('fill.photo.denied')} />}
      {failure && <Notice tone='error' text={t(`fill.photo.${failure}`)} />}
      <ErrorNotice error={take.error} />
      {!isFieldFull && !isSubmissionFull && (
        <Button
          kind='tinted'
          icon='photo-camera'
          title={t(photos.length > 0 ? 'fill.photo.takeAnother' : 'fill.photo.take')}
          busy={take.busy}
          onPress={() => take.run(photos.length)}
        />
      )}
      {remark && !isFieldFull && !error && (
        <Text variant='small' color='muted'>
          {remark}
        </Text>
      )}
      <ProblemLine text={error} />
    </Stack>
  );
};

export default PhotoAnswer;
