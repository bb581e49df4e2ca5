import { projectRegisters } from '../../api/registers';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useEntries from '../../redux/useEntries';
import useRead from '../../redux/useRead';
import useOptionLabels from './useOptionLabels';
import { words } from './wording';

/** Draws `children({ register, entries })` once both are at hand, and a waiting page until then. */
const WithRegister = ({ registerId, children }) => {
  const { projectId } = useProject();
  const registers = useRead(projectRegisters, { projectId });
  const register = useOptionLabels(registers.data?.find(({ id }) => id === registerId));
  const entries = useEntries(register);
  if (entries.data) return children({ register, entries: entries.data });
  return (
    <Page title={register?.name ?? words('title')}>
      <ReadState read={register || registers.isFetching ? entries : registers}>
        {() => <EmptyState icon='search-off' text={t('common.notFound')} />}
      </ReadState>
    </Page>
  );
};

export default WithRegister;
