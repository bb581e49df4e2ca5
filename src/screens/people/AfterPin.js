import { useState } from 'react';
import Notice from '../../components/Notice';
import { t } from '../../i18n';
import usePeople from '../../redux/usePeople';
import ChoosePin from './ChoosePin';

/** Holds back a way for another person to sign in, until the present user's work has a PIN. */
const AfterPin = ({ children }) => {
  const { current } = usePeople();
  // Someone whose sign-in has ended is most likely here to renew it.
  const [isWaiting, setWaiting] = useState(Boolean(current?.tokens && !current.pin));
  if (!isWaiting || !current) return children;
  return (
    <>
      <Notice text={t('people.signedInAlready', current.user)} />
      <ChoosePin onChosen={() => setWaiting(false)} />
    </>
  );
};

export default AfterPin;
