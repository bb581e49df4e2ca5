import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { t } from '../../i18n';
import { errorText } from '../../i18n/errorText';
import { space } from '../../themes';
import DraftNotices from './DraftNotices';
import Filler from './form/Filler';
import useDraftKeeping from './useDraftKeeping';

const STATUS_TEXTS = { saving: 'fill.saving', saved: 'fill.draftSaved', failed: 'fill.notSaved' };

/** Fills one draft, saving every change. A new one calls `onTouched` before its first write, and `onStored` after. */
const DraftFill = ({ form, draft: given, wasInterrupted, onTouched, onStored, onSubmitted }) => {
  const navigation = useNavigation();
  const [draft] = useState(given);
  const { status, save, openCamera, submit } = useDraftKeeping({
    draft,
    form,
    onTouched,
    onStored,
  });
  const hasFailed = status.state === 'failed';
  const isGone = status.error?.code === 'draftGone';

  usePreventRemove(hasFailed && !isGone, async ({ data }) => {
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
    <Page
      title={draft.formName}
      subtitle={status.state && t(STATUS_TEXTS[status.state])}
      scroll={false}
    >
      {hasFailed && (
        <Notice
          tone='error'
          text={isGone ? t('fill.draftGone') : `${t('fill.saveFailed')} ${errorText(status.error)}`}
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
