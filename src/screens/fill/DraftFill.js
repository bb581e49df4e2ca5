import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { confirm } from '../../components/confirm';
import Page from '../../components/Page';
import { t } from '../../i18n';
import useDraftStore from '../../redux/useDraftStore';
import DraftNotices from './DraftNotices';
import Filler from './form/Filler';
import { keepDraft } from './keepDraft';
import SaveFailure, { isOvertaken } from './SaveFailure';
import SaveState from './SaveState';

/** Fills one draft, saving every change. */
const DraftFill = ({ form, draft: given, wasInterrupted, onSubmitted, onReload, ...events }) => {
  const navigation = useNavigation();
  const [draft] = useState(given);
  const store = useDraftStore();
  const [keeper] = useState(() => keepDraft({ store, draft, form, ...events }));
  const { save, openCamera, submit, close } = keeper;
  const failure = useSyncExternalStore(keeper.subscribe, keeper.failure);

  useEffect(
    () => () => {
      close().catch(() => {});
    },
    [close],
  );

  usePreventRemove(Boolean(failure) && !isOvertaken(failure), async ({ data }) => {
    const agreed = await confirm({
      title: t('fill.leaveUnsaved'),
      message: t('fill.leaveUnsavedMessage'),
      action: t('fill.leave'),
      cancel: t('common.keepEditing'),
    });
    if (agreed) navigation.dispatch(data.action);
  });

  const onSubmit = useCallback(
    async (result) => onSubmitted(await submit(result)),
    [onSubmitted, submit],
  );
  const notices = useMemo(
    () => <DraftNotices {...{ draft, wasInterrupted }} />,
    [draft, wasInterrupted],
  );

  return (
    <Page title={draft.formName} subtitle={<SaveState keeper={keeper} />} scroll={false}>
      {failure && <SaveFailure {...{ failure, onReload }} onRetry={() => save({})} />}
      <Filler start={draft} onChange={save} {...{ form, notices, openCamera, onSubmit }} />
    </Page>
  );
};

export default DraftFill;
