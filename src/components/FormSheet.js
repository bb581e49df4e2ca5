import { t } from '../i18n';
import Button from './Button';
import { confirm } from './confirm';
import ErrorNotice from './ErrorNotice';
import Sheet from './Sheet';

/** A sheet of inputs whose button runs an `attempt`. It asks before losing what was `changed`. */
const FormSheet = ({
  action = t('common.save'),
  attempt,
  changed,
  onClose,
  children,
  ...sheet
}) => {
  const close = async () => {
    const question = {
      title: t('common.discardChanges'),
      action: t('common.discard'),
      cancel: t('common.keepEditing'),
    };
    if (!changed || (await confirm(question))) onClose();
  };
  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          <ErrorNotice error={attempt.error} />
          <Button title={action} busy={attempt.busy} onPress={attempt.run} />
        </>
      }
    >
      {children}
    </Sheet>
  );
};

export default FormSheet;
