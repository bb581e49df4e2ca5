import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { confirm } from '../../components/confirm';
import { onWindowBack, onWindowClose } from '../../device/desk';
import { t } from '../../i18n';
import useWatched from './form/useWatched';

export const isSavingPhoto = ({ photos }) => photos.saving.value.length > 0;
const isInRow = ({ position }) => position.value.rowPath.length > 0;

const agreesToLeave = () =>
  confirm({
    title: t('fill.leaveUnsaved'),
    message: t('fill.leaveUnsavedMessage'),
    action: t('fill.leave'),
    cancel: t('common.keepEditing'),
  });

const onSystemBack = (take) => {
  if (Platform.OS === 'web') return onWindowBack(take);
  const listener = BackHandler.addEventListener('hardwareBackPress', () => take() ?? true);
  return () => listener.remove();
};

/**
 * What Back does in a form. It waits for a photo that is being saved, and asks first where answers
 * `areUnsaved`. In a row it leads to the list of rows, and the hook returns that for the header.
 */
const useLeavingGuard = (interview, areUnsaved) => {
  const navigation = useNavigation();
  const mustWait = useWatched(isSavingPhoto, interview);
  const goesToList = useWatched(isInRow, interview);

  usePreventRemove(mustWait || areUnsaved, async ({ data }) => {
    if (!(await interview.photos.settled())) return;
    if (!areUnsaved || (await agreesToLeave())) {
      if (navigation.isFocused()) navigation.dispatch(data.action);
    }
  });
  useEffect(() => onWindowClose(() => isSavingPhoto(interview)), [interview]);

  const toList = useCallback(
    () => interview.go(interview.position.value.rowPath.slice(0, -1)),
    [interview],
  );
  useFocusEffect(
    useCallback(() => (goesToList ? onSystemBack(toList) : undefined), [goesToList, toList]),
  );
  return goesToList ? toList : undefined;
};

export default useLeavingGuard;
