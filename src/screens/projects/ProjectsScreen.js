import { useMemo, useState } from 'react';
import { myPortfolios } from '../../api/portfolios';
import { myProjects } from '../../api/projects';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import RowList from '../../components/RowList';
import useOrg from '../../hooks/useOrg';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import NewProjectSheet from './NewProjectSheet';
import ProjectRow from './ProjectRow';

const nameOf = ({ name }) => name;

const ProjectsScreen = ({ route: { params }, navigation }) => {
  const portfolios = useRead(myPortfolios).data ?? [];
  const portfolio = portfolios.find(({ id }) => id === params.portfolioId);
  const { org, allows } = useOrg(portfolio?.orgId);
  const projects = useRead(myProjects);
  const ours = useMemo(
    () => projects.data?.filter(({ portfolioId }) => portfolioId === params.portfolioId),
    [projects.data, params.portfolioId],
  );
  const search = useSearch(ours, nameOf);
  const [adding, setAdding] = useState(false);
  const creates = Boolean(portfolio) && allows('createProject');
  const emptyText = t(creates ? 'projects.empty' : 'portfolios.noneShared');

  return (
    <Page
      title={t('projects.title')}
      subtitle={portfolio?.name}
      search={{ ...search, label: t('projects.search') }}
      actions={
        allows('viewReports') && (
          <IconButton
            icon='insights'
            label={t('reports.portfolio.open')}
            onPress={() => navigation.navigate('PortfolioResults', params)}
          />
        )
      }
      scroll={false}
      add={creates && { title: t('projects.add'), onPress: () => setAdding(true) }}
    >
      <RowList
        read={projects}
        items={search.found}
        empty={{ icon: 'work-outline', text: search.searching ? t('common.noMatches') : emptyText }}
        renderRow={(project) => (
          <ProjectRow
            project={project}
            onPress={() => navigation.navigate('Project', { projectId: project.id })}
          />
        )}
      />
      {adding && (
        <NewProjectSheet
          org={org}
          portfolioId={portfolio.id}
          portfolios={portfolios.filter(
            (each) => each === portfolio || (each.orgId === org.id && !each.archived),
          )}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
};

export default ProjectsScreen;
