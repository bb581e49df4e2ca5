import { useNavigation } from '@react-navigation/native';
import { discardDraft, setRetired } from '../../../api/forms';
import { confirm } from '../../../components/confirm';
import { toastError } from '../../../components/toast';
import { t } from '../../../i18n';
import useAccount from '../../../redux/useAccount';
import useWrite from '../../../redux/useWrite';
import useExport from '../xlsform/useExport';

// A refusal that comes later is told only in the sync sheet, and without what has changed.
const DISCARD_PATIENCE_MS = 15_000;

/** What has happened to a form since it was `seen`, in words. */
const newsOf = async (seen, theirs) => {
  const words = (name, params) => t(`builder.notDiscarded.${name}`, params);
  const opening =
    theirs.publishedVersion === seen.publishedVersion
      ? words('saved')
      : words('published', { version: theirs.publishedVersion });
  // The list of forms has no questions to compare.
  if (!seen.fields) return `${opening} ${words('size', { count: theirs.fields.length })}`;
  const { summarizeChanges } = await import('../versions/changeWording');
  return [opening, ...summarizeChanges(seen, theirs)].join('\n');
};

/**
 * Menu items for a whole form, each false where it does not apply. A builder gives its `session`:
 * `stop()` ends its saving and gives the form as it shows it, and `leave()` follows a discard.
 */
const useFormActions = (form, session) => {
  const { queue } = useAccount();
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
  const discard = async () => {
    const seen = { ...form, ...session?.stop() };
    const { conflict } = await writeDiscard(
      { id, name, publishedVersion, revision: seen.revision },
      { patienceMs: DISCARD_PATIENCE_MS },
    );
    if (!conflict) {
      session?.leave();
      return;
    }
    const refused = queue.items
      .unsent()
      .find(({ write, arg }) => write === discardDraft.name && arg.id === id);
    const opens = await confirm({
      title: t('builder.notDiscarded.title', { name }),
      message: await newsOf(seen, await queue.takeTheirs(refused.id)),
      action: t('builder.notDiscarded.action'),
      cancel: t('common.close'),
    });
    if (opens && !session) navigation.navigate('Builder', { projectId, formId: id });
  };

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
      onPress: confirmed(discardWording, discard),
    },
  };
};

export default useFormActions;
