import useOrg from '../../hooks/useOrg';
import WorkScreen from '../home/WorkScreen';
import NoOrganisation from './NoOrganisation';
import PortfoliosScreen from './PortfoliosScreen';

const isFieldStaff = ({ role }) => role === 'field';

/** The first screen after signing in. Field staff open on their work, and others on portfolios. */
const HomeScreen = (props) => {
  const { orgs, org } = useOrg();
  if (orgs.data?.length === 0) return <NoOrganisation {...props} isCertain={!orgs.isFetching} />;
  const opensOnWork = org ? isFieldStaff(org) : orgs.data?.every(isFieldStaff);
  return opensOnWork ? <WorkScreen /> : <PortfoliosScreen {...props} />;
};

export default HomeScreen;
