import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { confirm } from '../../../components/confirm';
import { t } from '../../../i18n';

/** Asks before the builder is left with edits that could not be saved. */
const useLeaveGuard = (autosave) => {
  const navigation = useNavigation();
  const hasFailed = useSyncExternalStore(
    autosave.subscribe,
    () => autosave.getStatus().stage === 'failed',
  );
  usePreventRemove(hasFailed, async ({ data }) => {
    const leaves = await confirm({
      title: t('common.discardChanges'),
      message: t('builder.save.wouldBeLost'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
    });
    if (leaves) navigation.dispatch(data.action);
  });
};

export default useLeaveGuard;
