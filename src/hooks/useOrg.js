import { can } from '../../domain/roles';
import { myOrgs } from '../api/orgs';
import usePreferences from '../redux/usePreferences';
import useRead from '../redux/useRead';

/** The organisation with this id or, without one, the user's only one or the one last chosen. */
const useOrg = (id) => {
  const { orgId: chosenId } = usePreferences();
  const orgs = useRead(myOrgs);
  const usualId = orgs.data?.length === 1 ? orgs.data[0].id : chosenId;
  const org = orgs.data?.find((each) => each.id === (id ?? usualId));
  return { orgs, org, allows: (action) => can(org?.role, action) };
};

export default useOrg;
