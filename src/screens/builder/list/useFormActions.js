import { useNavigation } from '@react-navigation/native';
import { discardDraft, setRetired } from '../../../api/forms';
import { confirm } from '../../../components/confirm';
import { toastError } from '../../../components/toast';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import useExport from '../xlsform/useExport';

/** Menu items for a whole form, each false where it does not apply. `onDiscard` runs just before. */
const useFormActions = (form, onDiscard) => {
  const navigation = useNavigation();
  const writeRetired = useWrite(setRetired);
  const writeDiscard = useWrite(discardDraft);
  const exportForm = useExport();
  const { id, projectId, name, version, publishedVersion, retired } = form;
  const isPublished = Boolean(publishedVersion);

  const confirmed = (wording, act) => async () => {
    const words = (part) => t(`builder.${wording}.${part}`, { name, version: publishedVersion });
    const question = { title: words('title'), message: words('message'), action: words('action') };
    if (await confirm(question)) await act().catch(toastError);
  };
  const toggleRetired = () => writeRetired({ id, name, retired: !retired });
  const discardWording = isPublished ? 'discardDraft' : 'deleteForm';

  return {
    history: isPublished && {
      icon: 'history',
      label: t('builder.history.title'),
      onPress: () => navigation.navigate('FormHistory', { projectId, formId: id }),
    },
    export: { icon: 'file-download', label: t('xlsform.export'), onPress: () => exportForm(form) },
    retireOrReopen: isPublished && {
      icon: retired ? 'restore' : 'block',
      label: t(retired ? 'builder.list.reopen' : 'builder.retire.action'),
      onPress: retired
        ? () => toggleRetired().catch(toastError)
        : confirmed('retire', toggleRetired),
    },
    discard: version !== publishedVersion && {
      icon: 'delete',
      danger: true,
      label: t(`builder.${discardWording}.action`),
      onPress: confirmed(discardWording, () => {
        onDiscard?.();
        return writeDiscard({ id, name, publishedVersion });
      }),
    },
  };
};

export default useFormActions;
