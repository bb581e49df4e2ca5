import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { formerOrgs } from '../../api/account';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import useSession from '../../redux/useSession';

/** Tells a removed member what happened, and sends a newcomer on to create an organisation. */
const NoOrganisation = ({ navigation, isCertain }) => {
  const isCollector = useSession().user?.isCollector;
  const former = useRead(formerOrgs);
  const focused = useIsFocused();
  const names = former.data?.map(({ name }) => name).join(', ') || undefined;
  const isNewcomer = isCertain && !isCollector && !names && !former.isLoading && !former.isFetching;

  useEffect(() => {
    if (isNewcomer && focused) navigation.replace('CreateOrganisation');
  }, [isNewcomer, focused, navigation]);

  const linkTo = (screen, textKey) => (
    <Button kind='outlined' title={t(textKey)} onPress={() => navigation.navigate(screen)} />
  );
  return (
    <Page title={t(names ? 'portfolios.accessEnded' : 'portfolios.organisations')} width='narrow'>
      <ReadState read={former} />
      {names && <EmptyState icon='lock' text={t('portfolios.removedFrom', { names })} />}
      {names && !isCollector && (
        <>
          {linkTo('Join', 'portfolios.haveCode')}
          {linkTo('CreateOrganisation', 'portfolios.newOrganisation')}
        </>
      )}
    </Page>
  );
};

export default NoOrganisation;
