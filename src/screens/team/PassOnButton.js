import { useState } from 'react';
import Button from '../../components/Button';
import { toastError } from '../../components/toast';
import { passOn, passOnVerb } from '../../device/passOn';
import { t } from '../../i18n';

/** Copies or shares a link, and then shows a tick. */
const PassOnButton = ({ link, kind = 'outlined' }) => {
  const [isPassed, setPassed] = useState(false);
  return (
    <Button
      kind={kind}
      compact
      icon={isPassed ? 'check' : 'link'}
      title={t(`team.${passOnVerb}Link`)}
      onPress={() => passOn(link).then(() => setPassed(true), toastError)}
    />
  );
};

export default PassOnButton;
