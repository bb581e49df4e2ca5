import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { asSeen, reviewSubmissions } from '../../api/review';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Inline from '../../components/Inline';
import { toast } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import useKeys from '../../hooks/useKeys';
import { t } from '../../i18n';
import useWrite from '../../redux/useWrite';
import ReasonSheet from './ReasonSheet';

/** Approve and Reject. After a decision, the other one stays on offer to reverse it. */
const DecisionButtons = ({ record, hasKeys, onDecided }) => {
  const { status } = record;
  const review = useWrite(reviewSubmissions);
  const [rejecting, setRejecting] = useState(false);
  const decide = async (decision, reason) => {
    await review({ seen: [asSeen(record)], decision, reason });
    toast(t(`review.decided.${decision}`));
    onDecided();
  };
  const approval = useAttempt(() => decide('approve'));
  useKeys(
    hasKeys && { A: status === 'approved' ? onDecided : approval.run, R: () => setRejecting(true) },
  );

  return (
    <>
      <ErrorNotice error={approval.error} />
      <Inline>
        {status !== 'rejected' && (
          <Button
            kind='outlined'
            title={t('review.reject')}
            onPress={() => setRejecting(true)}
            style={styles.half}
          />
        )}
        {status !== 'approved' && (
          <Button
            kind={status === 'rejected' ? 'tinted' : 'good'}
            title={t('review.approve')}
            busy={approval.busy}
            onPress={approval.run}
            style={styles.half}
          />
        )}
      </Inline>
      {rejecting && (
        <ReasonSheet
          title={t('review.rejectTitle')}
          action={t('review.reject')}
          hint={t('review.reasonHint')}
          needed={t('review.reasonNeeded')}
          onGiven={(reason) => decide('reject', reason)}
          onClose={() => setRejecting(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({ half: { flex: 1 } });

export default DecisionButtons;
