import { useEffect } from 'react';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { t } from '../../i18n';
import usePeople from '../../redux/usePeople';
import ChoosePin from './ChoosePin';

/** Leads to the list of people, by way of choosing a PIN if the present user has none yet. */
const SwitchPersonScreen = () => {
  const { current, lock } = usePeople();
  const hasPin = Boolean(current?.pin);
  useEffect(() => {
    if (hasPin) lock();
  }, [hasPin, lock]);

  return hasPin ? null : (
    <Page title={t('people.choosePin')} width='narrow'>
      <ChoosePin />
      <Notice icon='group' text={t('people.sharing')} />
    </Page>
  );
};

export default SwitchPersonScreen;
