import { can } from '../../domain/roles';
import { myOrgs } from '../api/orgs';
import usePreferences from '../redux/usePreferences';
import useRead from '../redux/useRead';

/** The organisation with this id or, without one, the one that the user last chose. */
const useOrg = (id) => {
  const { orgId } = usePreferences();
  const orgs = useRead(myOrgs);
  const org = orgs.data?.find((each) => each.id === (id ?? orgId));
  return { orgs, org, allows: (action) => can(org?.role, action) };
};

export default useOrg;
