import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { changedAnswers } from '../../../domain/answers/changedAnswers';
import { undoingEdits } from '../../../domain/records/edits';
import { undoEdit } from '../../api/data';
import AnswerChanges from '../../components/answers/AnswerChanges';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { toast } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import useWrite from '../../redux/useWrite';
import { colors, space } from '../../themes';

const Changes = ({ form, record, language, event, after }) => {
  const { allows } = useProject();
  const before = event.answersBefore;
  const changes = useMemo(() => changedAnswers(form, before, after), [form, before, after]);
  const undo = useWrite(undoEdit);
  const undoing = useAttempt(async () => {
    await undo({ id: record.id, revision: record.revision, eventId: event.id });
    toast(t('data.history.undone'));
  });
  const canUndo =
    event.action === 'edited' &&
    !event.undoes &&
    allows('editSubmissions') &&
    undoingEdits(form, { before, after }, record.answers);
  return (
    <>
      <AnswerChanges {...{ form, record, language, before, after, changes }} />
      <ErrorNotice error={undoing.error} />
      {canUndo && (
        <Button
          kind='tinted'
          compact
          icon='undo'
          title={t('data.history.undo')}
          busy={undoing.busy}
          onPress={undoing.run}
        />
      )}
    </>
  );
};

/** All that has happened to a record, the latest first: who, when, why, and what changed. */
const RecordHistory = ({ form, record, language }) => {
  const { timeZone } = useProject().project;
  const { events = [], answers } = record;

  const answersAfter = (at) =>
    events.slice(at + 1).find((later) => later.answersBefore)?.answersBefore ?? answers;
  const steps = events.map((event, at) => (
    <Stack key={event.id} gap='xs' style={styles.step}>
      <Text variant='strong'>
        {t(`data.history.${event.undoes ? 'undid' : event.action}`, { name: event.userName })}
      </Text>
      <Text variant='small' color='muted'>
        {formatDateTime(event.createdAt, timeZone)}
      </Text>
      {event.reason ? (
        <Text variant='small'>{t('data.history.reason', { reason: event.reason })}</Text>
      ) : null}
      {event.answersBefore && (
        <Changes {...{ form, record, language, event }} after={answersAfter(at)} />
      )}
    </Stack>
  ));
  return steps.reverse();
};

const styles = StyleSheet.create({
  step: { paddingStart: space.md, borderStartWidth: 3, borderStartColor: colors.band },
});

export default RecordHistory;
