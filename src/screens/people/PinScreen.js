import { useEffect, useState } from 'react';
import Button from '../../components/Button';
import { confirm } from '../../components/confirm';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import Page from '../../components/Page';
import useAttempt from '../../hooks/useAttempt';
import { t } from '../../i18n';
import useOthersUnsent from '../../redux/useOthersUnsent';
import usePeople from '../../redux/usePeople';
import { secondsToWait } from '../../services/pin';
import PinPrompt from './PinPrompt';

/** Counts down on a timer, so that neither a restart nor a changed clock shortens the wait. */
const useSecondsLeft = (wrongPins) => {
  const [waited, setWaited] = useState({});
  const left = secondsToWait(wrongPins) - (waited[wrongPins] ?? 0);
  useEffect(() => {
    if (left <= 0) return undefined;
    const tick = () => setWaited((before) => ({ [wrongPins]: (before[wrongPins] ?? 0) + 1 }));
    const timer = setTimeout(tick, 1000);
    return () => clearTimeout(timer);
  }, [left, wrongPins]);
  return left;
};

const Unlock = ({ person, onSignIn }) => {
  const { owner, user, tokens, wrongPins = 0 } = person;
  const { unlock, remove } = usePeople();
  const unsent = useOthersUnsent()?.[owner];
  const [wrongBefore] = useState(wrongPins);
  const count = useSecondsLeft(wrongPins);
  const attempt = useAttempt((digits) => unlock(person, digits));

  const ask = (what, action) => async () => {
    const [title, message] = [t(`people.${what}`), t(`people.${what}Means`, user)];
    if (await confirm({ title, message, action: t(`people.${what}Action`) })) action();
  };
  const wrong = wrongPins > wrongBefore && t('people.wrongPin', { count: wrongPins });
  return (
    <>
      <PinPrompt
        name={user.name}
        label={t('people.pin')}
        hint={t('people.pinHint')}
        problem={count > 0 ? t('people.wait', { count }) : wrong}
        disabled={count > 0}
        onTyped={attempt.run}
      />
      <ErrorNotice error={attempt.error} />
      <Button kind='plain' title={t('people.forgot')} onPress={ask('forgot', onSignIn)} />
      {!tokens && unsent === 0 && (
        <Button
          kind='plain'
          title={t('people.remove')}
          onPress={ask('remove', () => remove(person))}
        />
      )}
    </>
  );
};

/** Opens one person's work. The PIN is checked against what this device holds, and goes nowhere. */
const PinScreen = ({ route, navigation }) => {
  const person = usePeople().people.find(({ user }) => user.id === route.params.userId);
  const onSignIn = () => navigation.navigate(person?.user.isCollector ? 'CodeSignIn' : 'SignIn');
  return (
    <Page title={t('people.enterPin')} width='narrow'>
      {person?.pin ? (
        <Unlock key={person.owner} person={person} onSignIn={onSignIn} />
      ) : (
        <EmptyState icon='lock' text={t('people.needsSignIn')}>
          <Button title={t('auth.signIn')} onPress={onSignIn} />
        </EmptyState>
      )}
    </Page>
  );
};

export default PinScreen;
