import { useState } from 'react';
import { MAX_NAME_LENGTH } from '../../../../domain/limits';
import FormSheet from '../../../components/FormSheet';
import TextField from '../../../components/TextField';
import useAttempt, { checkInputs } from '../../../hooks/useAttempt';
import { t } from '../../../i18n';

/** Asks for a form's name, or another with its own `label`, and closes once `onSubmit(name)` has worked. */
const NameSheet = ({
  label = t('builder.formName'),
  initial = '',
  onSubmit,
  onClose,
  children,
  ...sheet
}) => {
  const [name, setName] = useState(initial);
  const attempt = useAttempt(async () => {
    checkInputs({ name: !name.trim() && t('common.nameNeeded') });
    await onSubmit(name.trim());
    onClose();
  });
  return (
    <FormSheet {...sheet} attempt={attempt} changed={name !== initial} onClose={onClose}>
      <TextField
        label={label}
        value={name}
        error={attempt.fields.name}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        onChangeText={setName}
        onSubmitEditing={attempt.run}
      />
      {children}
    </FormSheet>
  );
};

export default NameSheet;
