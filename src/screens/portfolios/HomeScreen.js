import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import useOrg from '../../hooks/useOrg';
import OrganisationsScreen from './OrganisationsScreen';
import PortfolioList from './PortfolioList';

/** The chosen organisation's portfolios. Before that, the way to choose or create one. */
const HomeScreen = ({ navigation }) => {
  const { orgs, org } = useOrg();
  const focused = useIsFocused();
  const hasNone = orgs.data?.length === 0 && !orgs.isFetching;

  useEffect(() => {
    if (hasNone && focused) navigation.replace('CreateOrganisation');
  }, [hasNone, focused, navigation]);

  return org ? <PortfolioList org={org} /> : <OrganisationsScreen navigation={navigation} />;
};

export default HomeScreen;
