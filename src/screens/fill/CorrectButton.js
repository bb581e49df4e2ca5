import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import { toastError } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useDraftStore from '../../redux/useDraftStore';
import { newId } from '../../services/newId';

/** The draft that corrects a submission. There is only ever one, so no work on it is started twice. */
const correctionOf = async (store, { id, ...submission }) => {
  const begun = (await store.list()).find(({ corrects }) => corrects === id);
  if (begun) return begun;

  const { projectId, formId, formVersion, formName, taskId } = submission;
  const { answers, capturedAt, startedAt, language, rejectReason } = submission;
  const about = { projectId, formId, formVersion, formName, taskId, capturedAt, rejectReason };
  const draft = { ...about, id: newId(), corrects: id, answers, startedAt, language };
  await store.save(draft);
  return draft;
};

/** Reopens the user's own rejected `submission`, to be resent under its id. It takes Button's props. */
const CorrectButton = ({ submission, ...button }) => {
  const navigation = useNavigation();
  const store = useDraftStore();
  const { run, busy } = useAttempt(() =>
    correctionOf(store, submission).then(
      ({ id, projectId, formId }) =>
        navigation.navigate('Fill', { projectId, formId, draftId: id }),
      toastError,
    ),
  );
  return (
    <Button icon='edit' title={t('fill.mine.correct')} busy={busy} onPress={run} {...button} />
  );
};

export default CorrectButton;
