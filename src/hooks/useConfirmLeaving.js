import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { confirm } from '../components/confirm';
import { onWindowClose } from '../device/desk';
import { t } from '../i18n';

/** While a page has edits that are not saved, asks before leaving it or closing the window. */
const useConfirmLeaving = (hasUnsavedEdits) => {
  const navigation = useNavigation();
  useEffect(() => onWindowClose(() => hasUnsavedEdits), [hasUnsavedEdits]);
  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const agreed = await confirm({
      title: t('common.discardChanges'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
    });
    if (agreed) navigation.dispatch(data.action);
  });
};

export default useConfirmLeaving;
