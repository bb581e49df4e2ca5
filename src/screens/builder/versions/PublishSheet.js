import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { publishForm } from '../../../api/forms';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { toast } from '../../../components/toast';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import { toTab } from '../../../navigation/places';
import useWrite from '../../../redux/useWrite';
import { space } from '../../../themes';
import ProblemList from '../ProblemList';
import { useEditorState } from '../state/editorHooks';
import ChangesSince from './ChangesSince';
import IndicatorWarnings from './IndicatorWarnings';
import Acknowledgement from '../xlsform/Acknowledgement';
import useAcknowledgement from '../xlsform/useAcknowledgement';

/** Shows what stops publishing or else what it would change, and publishes. */
const PublishSheet = ({ form, autosave, onClose }) => {
  const navigation = useNavigation();
  const publish = useWrite(publishForm);
  const { form: content, problems } = useEditorState(({ review }) => review);
  const acknowledgement = useAcknowledgement();
  const { id, projectId, publishedVersion } = form;
  const version = (publishedVersion ?? 0) + 1;

  const attempt = useAttempt(async () => {
    await acknowledgement.record();
    // Saving again proves that the server holds exactly this draft, and names its revision.
    const saved = await autosave.saveNow();
    if (saved.conflict) return onClose();
    if (!saved.data) throw new Error(t('builder.publish.notOnServer'));
    await publish({ id, revision: saved.data.revision });
    toast(t('builder.publish.done', { version }));
    onClose();
    return navigation.popTo(...toTab(projectId, 'Forms'));
  });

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
            busy={attempt.busy}
            onPress={attempt.run}
          />
        </>
      }
    >
      <Text>{t('builder.publish.explanation', { count: content.fields.length })}</Text>
      <Acknowledgement acknowledgement={acknowledgement} onLeave={onClose} />
      {form.retired && <Notice tone='warning' text={t('builder.publish.retired')} />}
      <IndicatorWarnings form={form} fields={content.fields} />
      {publishedVersion && <ChangesSince formId={id} version={publishedVersion} form={content} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({ notice: { marginHorizontal: space.lg } });

export default PublishSheet;
