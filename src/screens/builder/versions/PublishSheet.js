import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { textOfContent } from '../../../../domain/forms/editing/patches';
import { isMissing, textsOf } from '../../../../domain/forms/editing/translations';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { toast } from '../../../components/toast';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import { toTab } from '../../../navigation/places';
import { space } from '../../../themes';
import ProblemList from '../ProblemList';
import { useEditorState } from '../state/editorHooks';
import ChangesSince from './ChangesSince';
import useIndicatorWarnings from './useIndicatorWarnings';
import usePublishing from './usePublishing';
import Acknowledgement from '../xlsform/Acknowledgement';
import useAcknowledgement from '../xlsform/useAcknowledgement';

const translationGaps = (draft) => {
  const [first, ...others] = draft.settings.languages ?? [];
  return others
    .map((language) => ({ language, count: textsOf(draft, language).filter(isMissing).length }))
    .filter(({ count }) => count > 0)
    .map((gap) => t('builder.publish.untranslated', { ...gap, first }));
};

/** Shows what stops publishing or else what it would change, and publishes. */
const PublishSheet = ({ form, autosave, onClose }) => {
  const navigation = useNavigation();
  const { form: content, problems } = useEditorState(({ review }) => review);
  const acknowledgement = useAcknowledgement();
  const published = useEditorState((state) => state.published);
  const publish = usePublishing(form, content, autosave);
  const { warnings, isChecking } = useIndicatorWarnings(form, content, published);
  const draft = useEditorState((state) => state.draft);
  const gaps = useMemo(() => translationGaps(draft), [draft]);
  // As it was on opening, since the form moves on a moment before the sheet closes.
  const [{ id, projectId, publishedVersion, version: newest }] = useState(form);
  const [isUnchanged] = useState(() =>
    [newest === publishedVersion && form, published].some(
      (old) => old && textOfContent(old) === textOfContent(content),
    ),
  );
  const version = (publishedVersion ?? 0) + 1;

  const attempt = useAttempt(async () => {
    await acknowledgement.record();
    const isPublished = await publish();
    onClose();
    if (!isPublished) return;
    toast(t('builder.publish.done', { version }));
    navigation.popTo(...toTab(projectId, 'Forms'));
  });

  if (isUnchanged) {
    return (
      <Sheet
        title={t('builder.version.published', { version: publishedVersion })}
        onClose={onClose}
      >
        <Text>{t('builder.publish.nothingNew')}</Text>
      </Sheet>
    );
  }
  if (problems.length > 0) {
    const text = t('builder.publish.blocked', { count: problems.length });
    return (
      <Sheet title={t('builder.publish.notYet')} scroll={false} onClose={onClose}>
        <ProblemList
          header={<Notice tone='error' text={text} style={styles.notice} />}
          onLeave={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('builder.publish.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={attempt.error} />
          <Button
            title={t('builder.publish.action', { version })}
            busy={attempt.busy || isChecking}
            disabled={isChecking}
            onPress={attempt.run}
          />
        </>
      }
    >
      <Text>{t('builder.publish.explanation', { count: content.fields.length })}</Text>
      <Acknowledgement acknowledgement={acknowledgement} onLeave={onClose} />
      {form.retired && <Notice tone='warning' text={t('builder.publish.retired')} />}
      {[...warnings, ...gaps].map((text) => (
        <Notice key={text} tone='warning' text={text} />
      ))}
      {publishedVersion && <ChangesSince formId={id} version={publishedVersion} form={content} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg } });

export default PublishSheet;
