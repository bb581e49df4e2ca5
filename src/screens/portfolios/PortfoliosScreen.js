import useOrg from '../../hooks/useOrg';
import OrganisationsScreen from './OrganisationsScreen';
import PortfolioList from './PortfolioList';

/** The chosen organisation's portfolios. Before that, the way to choose one. */
const PortfoliosScreen = (props) => {
  const { org } = useOrg();
  return org ? <PortfolioList org={org} /> : <OrganisationsScreen {...props} />;
};

export default PortfoliosScreen;
