import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { sortedByName } from '../../../domain/typed/compareNames';
import { renewCodes, signOutCollector, teamStatus } from '../../api/collectors';
import { changeProject } from '../../api/projects';
import useProject from '../../hooks/useProject';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';

const POLL_MS = 10_000;

/** Sign-ins and syncs are not in the log of changes, so they are asked for while they are in view. */
const useTeamStatus = (projectId) => {
  const status = useRead(teamStatus, { projectId });
  const { refetch } = status;
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused) return undefined;
    const timer = setInterval(() => AppState.currentState === 'active' && refetch(), POLL_MS);
    return () => clearInterval(timer);
  }, [focused, refetch]);
  return status;
};

/** The project's `members`, each with the state of their sign-in, and the writes that change them. */
const useTeam = () => {
  const { project, projectId } = useProject();
  const { data: statuses, refetch } = useTeamStatus(projectId);
  const save = useWrite(changeProject);
  const renew = useWrite(renewCodes);
  const signOut = useWrite(signOutCollector);

  const members = useMemo(() => {
    const byId = new Map(statuses?.map((status) => [status.userId, status]));
    return sortedByName(project.members.map((member) => ({ ...byId.get(member.id), ...member })));
  }, [project.members, statuses]);

  const saveTeam = (change, after) =>
    save({ id: projectId, name: project.name, change, derived: { members: after } });

  return {
    members,
    add: (people) =>
      saveTeam({ addMemberIds: people.map(({ id }) => id) }, [
        ...project.members,
        ...people.map((person) => ({ ...person, unsent: true })),
      ]),
    remove: ({ id }) =>
      saveTeam(
        { removeMemberIds: [id] },
        project.members.filter((other) => other.id !== id),
      ),
    /** Resolves to these collectors' new cards. */
    renew: async (people) => {
      const { data } = await renew({ projectId, userIds: people.map(({ id }) => id) }).finally(
        refetch,
      );
      return data.items;
    },
    signOut: ({ id }) => signOut({ projectId, userId: id }).finally(refetch),
  };
};

export default useTeam;
