import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { t } from '../../i18n';
import { errorText } from '../../i18n/errorText';
import useDraftStore from '../../redux/useDraftStore';
import { space } from '../../themes';
import DraftNotices from './DraftNotices';
import Filler from './form/Filler';
import { keepDraft } from './keepDraft';
import SaveState from './SaveState';

/** Fills one draft, saving every change. */
const DraftFill = ({ form, draft: given, wasInterrupted, onTouched, onStored, onSubmitted }) => {
  const navigation = useNavigation();
  const [draft] = useState(given);
  const store = useDraftStore();
  const [keeper] = useState(() => keepDraft({ store, draft, form, onTouched, onStored }));
  const { save, openCamera, submit, close } = keeper;
  const failure = useSyncExternalStore(keeper.subscribe, keeper.failure);
  const isGone = failure?.code === 'draftGone';

  useEffect(
    () => () => {
      close().catch(() => {});
    },
    [close],
  );

  usePreventRemove(Boolean(failure) && !isGone, async ({ data }) => {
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
      {failure && (
        <Notice
          tone='error'
          text={isGone ? t('fill.draftGone') : `${t('fill.saveFailed')} ${errorText(failure)}`}
          style={styles.failure}
        >
          {!isGone && (
            <Button kind='outlined' compact title={t('fill.tryAgain')} onPress={() => save({})} />
          )}
        </Notice>
      )}
      <Filler start={draft} onChange={save} {...{ form, notices, openCamera, onSubmit }} />
    </Page>
  );
};

const styles = StyleSheet.create({ failure: { margin: space.sm } });

export default DraftFill;
