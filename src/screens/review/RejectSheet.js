import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';

const RejectSheet = ({ onReject, onClose }) => {
  const [reason, setReason] = useState('');
  const attempt = useAttempt(() => {
    checkInputs({ reason: !reason.trim() && t('review.reasonNeeded') });
    return onReject(reason.trim());
  });
  return (
    <FormSheet
      title={t('review.rejectTitle')}
      action={t('review.reject')}
      changed={reason !== ''}
      {...{ attempt, onClose }}
    >
      <TextField
        label={t('review.reason')}
        hint={t('review.reasonHint')}
        value={reason}
        onChangeText={setReason}
        error={attempt.fields.reason}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
    </FormSheet>
  );
};

export default RejectSheet;
