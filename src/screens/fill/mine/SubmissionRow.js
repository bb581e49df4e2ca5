import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { tellingName } from '../../../../domain/answers/overview';
import Notice from '../../../components/Notice';
import Row from '../../../components/Row';
import SubmissionBadge from '../../../components/SubmissionBadge';
import useFormVersion from '../../../hooks/useFormVersion';
import { t } from '../../../i18n';
import { formatDateTime, formatFacts, formatTime } from '../../../i18n/format';
import { space } from '../../../themes';
import CorrectButton from '../CorrectButton';
import RefusalNotice from './RefusalNotice';

/** One of the user's own submissions. A rejected one shows why, and the way to correct it. */
const SubmissionRow = ({ submission }) => {
  const navigation = useNavigation();
  const { id, formId, formName, answers, status, capturedAt, rejectReason } = submission;
  const { data: form } = useFormVersion(formId, submission.formVersion);
  const name = form && tellingName(form, answers, submission);
  const isRejected = status === 'rejected';
  const time = (isRejected ? formatDateTime : formatTime)(capturedAt);

  return (
    <View>
      <Row
        title={name || formName}
        subtitle={formatFacts(name && formName, time)}
        onPress={() => navigation.navigate('Submission', { submissionId: id })}
      >
        <SubmissionBadge status={status} />
      </Row>
      {status === 'queued' && <RefusalNotice submissionId={id} style={styles.reason} />}
      {isRejected && (
        <Notice
          tone='warning'
          text={t('fill.rejectedBecause', { reason: rejectReason })}
          style={styles.reason}
        >
          <CorrectButton submission={submission} kind='outlined' compact />
        </Notice>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  reason: { marginHorizontal: space.lg, marginVertical: space.md },
});

export default SubmissionRow;
