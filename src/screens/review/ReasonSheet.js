import { useState } from 'react';
import { MAX_TEXT_LENGTH } from '../../../domain/limits';
import FormSheet from '../../components/FormSheet';
import TextField from '../../components/TextField';
import { hasShortcuts } from '../../device/desk';
import useAttempt, { checkInputs } from '../../hooks/useAttempt';
import { t } from '../../i18n';

/** Asks why, below its children, and passes that to `onGiven`. At a desk, Enter sends it. */
const ReasonSheet = ({
  hint,
  needed = t('data.reasonNeeded'),
  autoFocus = true,
  onGiven,
  children,
  ...sheet
}) => {
  const [reason, setReason] = useState('');
  const attempt = useAttempt(() => {
    checkInputs({ reason: !reason.trim() && needed });
    return onGiven(reason.trim());
  });
  return (
    <FormSheet changed={reason !== ''} attempt={attempt} {...sheet}>
      {children}
      <TextField
        label={t('review.reason')}
        value={reason}
        onChangeText={setReason}
        error={attempt.fields.reason}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        {...{ hint, autoFocus }}
        {...(hasShortcuts && { blurOnSubmit: true, onSubmitEditing: () => attempt.run() })}
      />
    </FormSheet>
  );
};

export default ReasonSheet;
