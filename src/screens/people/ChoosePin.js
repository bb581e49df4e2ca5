import { useState } from 'react';
import { t } from '../../i18n';
import usePeople from '../../redux/usePeople';
import PinPrompt from './PinPrompt';

/** Has the present user type a new PIN twice. */
const ChoosePin = ({ onChosen }) => {
  const { current, choosePin } = usePeople();
  const [{ first, differed }, setTyped] = useState({});

  const onTyped = (digits) => {
    if (!first) setTyped({ first: digits });
    else if (digits !== first) setTyped({ differed: true });
    else {
      choosePin(digits);
      onChosen?.();
    }
  };
  return (
    <PinPrompt
      name={current?.user.name}
      label={t(first ? 'people.samePin' : 'people.newPin')}
      hint={t(first ? 'people.repeatHint' : 'people.chooseHint')}
      problem={differed && t('people.pinsDiffer')}
      onTyped={onTyped}
    />
  );
};

export default ChoosePin;
