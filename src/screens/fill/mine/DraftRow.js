import { useNavigation } from '@react-navigation/native';
import Badge from '../../../components/Badge';
import { confirm } from '../../../components/confirm';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SubmissionBadge from '../../../components/SubmissionBadge';
import Text from '../../../components/Text';
import { toastError } from '../../../components/toast';
import { t } from '../../../i18n';
import { formatAge, formatDateTime, formatFacts } from '../../../i18n/format';
import useDraftStore from '../../../redux/useDraftStore';
import { colors } from '../../../themes';

/** A draft, to resume or discard. One that cannot be read says so, and stays until it is discarded. */
const DraftRow = ({ draft }) => {
  const navigation = useNavigation();
  const store = useDraftStore();
  const { id, projectId, formId, formName, name, progress, updatedAt, unreadable } = draft;
  const title = unreadable ? t('fill.mine.unreadable') : name || formName;
  const when = draft.startedAt
    ? t('sync.started', { time: formatDateTime(draft.startedAt) })
    : formatAge(updatedAt);

  const discard = async () => {
    const agreed = await confirm({
      title: t('fill.mine.discardTitle'),
      message: t('fill.mine.discardMessage', { name: title }),
      action: t('common.discard'),
    });
    if (agreed) await store.discard(id).catch(toastError);
  };
  const trailing = (
    <IconButton
      icon='delete-outline'
      color={colors.muted}
      label={t('fill.mine.discard', { name: title })}
      onPress={discard}
    />
  );

  if (unreadable) {
    return <Row icon='warning' subtitle={t('fill.mine.unreadableHint')} {...{ title, trailing }} />;
  }
  return (
    <Row
      {...{ title, trailing }}
      subtitle={formatFacts(name && formName, when, draft.lastAnswer)}
      onPress={() => navigation.navigate('Fill', { projectId, formId, draftId: id })}
    >
      <SubmissionBadge status='draft' />
      {draft.corrects && <Badge tone='warning' icon='undo' text={t('fill.mine.correction')} />}
      {progress && (
        <Text variant='small' color='muted'>
          {t('fill.answeredOf', progress)}
        </Text>
      )}
    </Row>
  );
};

export default DraftRow;
