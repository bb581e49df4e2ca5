import { useMemo } from 'react';
import { can } from '../../domain/roles';
import { myProjects } from '../api/projects';
import { ProjectContext } from '../hooks/useProject';
import { t } from '../i18n';
import useRead from '../redux/useRead';
import EmptyState from './EmptyState';
import Loading from './Loading';
import Page from './Page';
import ReadState from './ReadState';

/** Gives its children `useProject`, once it is known that the user may do what they `needs`. */
const ProjectScope = ({ projectId, needs = 'viewProject', children }) => {
  const projects = useRead(myProjects);
  const project = projects.data?.find(({ id }) => id === projectId);
  const scope = useMemo(
    () => ({ project, projectId, allows: (action) => can(project?.role, action) }),
    [project, projectId],
  );

  if (scope.allows(needs)) return <ProjectContext value={scope}>{children}</ProjectContext>;
  return (
    <Page title={project?.name ?? t('projects.project')}>
      <ReadState read={projects}>
        {() =>
          projects.isFetching && !project ? (
            <Loading />
          ) : (
            <EmptyState
              icon='lock'
              text={t(project ? 'errors.role_too_low' : 'errors.forbidden')}
            />
          )
        }
      </ReadState>
    </Page>
  );
};

export default ProjectScope;
