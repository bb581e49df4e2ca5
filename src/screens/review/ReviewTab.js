import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { projectForms } from '../../api/publishedForms';
import { submissionPages } from '../../api/review';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Inline from '../../components/Inline';
import Page from '../../components/Page';
import Text from '../../components/Text';
import useAttempt from '../../hooks/useAttempt';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatNumber, formatTime } from '../../i18n/format';
import useRead from '../../redux/useRead';
import { space } from '../../themes';
import { useFormCounts } from '../data/FormCounts';
import useDataFilters from '../data/useDataFilters';
import useSearchFilter from '../data/useSearchFilter';
import ApproveAllButton from './ApproveAllButton';
import FilterBar from './FilterBar';
import SubmissionList from './SubmissionList';
import useApproval from './useApproval';

// With no status in its address, the tab shows what awaits review.
const ANY_STATUS = 'any';

/** A tick is for the answers that were there when it was made, so a correction clears it. */
const tickOf = ({ id, revision }) => `${id} ${revision}`;

/** The way to the data table of each form that has records to review. */
const TableLinks = ({ onOpen }) => {
  const { projectId } = useProject();
  const forms = useRead(projectForms, { projectId }).data ?? [];
  const counts = useFormCounts();
  const links = forms.flatMap(({ id, name }) => {
    const count = counts?.find(({ formId }) => formId === id)?.submitted;
    return count > 0 ? { id, title: `${name} (${formatNumber(count)})` } : [];
  });
  return (
    links.length > 0 && (
      <Inline wrap style={styles.links}>
        <Text variant='small'>{t('data.reviewInTable')}</Text>
        {links.map(({ id, title }) => (
          <Button
            key={id}
            kind='tinted'
            compact
            icon='table-rows'
            title={title}
            onPress={() => onOpen(id)}
          />
        ))}
      </Inline>
    )
  );
};

const ReviewTab = ({ navigation }) => {
  const { project, projectId } = useProject();
  const wide = useIsWide();
  const { filters: given, setFilters } = useDataFilters();
  const wanted = given.status === ANY_STATUS ? undefined : (given.status ?? 'submitted');
  const filters = { ...given, projectId, status: wanted };
  const search = useSearchFilter(filters, setFilters);
  const [ticked, setTicked] = useState({});
  const pages = useRead(submissionPages, filters);
  const { approveTicked } = useApproval();

  const isNarrowed =
    wanted !== 'submitted' || ['formId', 'from', 'to', 'q'].some((name) => filters[name]);
  const awaiting = pages.data?.filter(({ status }) => status === 'submitted') ?? [];
  const chosen = awaiting.filter((record) => ticked[tickOf(record)]);
  const tickAll = (on) =>
    setTicked(Object.fromEntries(awaiting.map((record) => [tickOf(record), on])));

  const approval = useAttempt(() => approveTicked(chosen, () => setTicked({})));

  const whoAndWhen = ({ formName, submittedByName, capturedAt }) =>
    formatFacts(formatTime(capturedAt, project.timeZone), submittedByName, formName);
  const tickBox = (record) =>
    record.status === 'submitted' && (
      <IconButton
        role='checkbox'
        aria-checked={Boolean(ticked[tickOf(record)])}
        icon={ticked[tickOf(record)] ? 'check-box' : 'check-box-outline-blank'}
        label={t('review.select', { name: whoAndWhen(record) })}
        onPress={() => setTicked({ ...ticked, [tickOf(record)]: !ticked[tickOf(record)] })}
        style={styles.tick}
      />
    );

  return (
    <Page
      title={t('common.tabs.Review')}
      actions={
        <IconButton
          icon='upload-file'
          label={t('rescue.title')}
          onPress={() => navigation.navigate('Rescue', { projectId })}
        />
      }
      search={search}
      scroll={false}
      footer={
        (chosen.length > 0 || approval.error) && (
          <>
            <ErrorNotice error={approval.error} />
            <Button
              title={t('review.approveCount', { count: chosen.length })}
              disabled={chosen.length === 0}
              busy={approval.busy}
              onPress={approval.run}
            />
          </>
        )
      }
    >
      <FilterBar
        filters={filters}
        onChange={({ formId, from, to, status = ANY_STATUS }) =>
          setFilters({ formId, from, to, status })
        }
      />
      <SubmissionList
        pages={pages}
        subtitleOf={whoAndWhen}
        leadingOf={tickBox}
        onOpen={(submissionId) => navigation.navigate('Submission', { submissionId })}
        empty={{ icon: 'fact-check', text: t(isNarrowed ? 'review.empty' : 'review.noneAwaiting') }}
        header={
          <>
            {wide && (
              <TableLinks
                onOpen={(formId) => navigation.navigate('Data', { ...filters, formId })}
              />
            )}
            {awaiting.length > 1 && (
              <Inline wrap style={styles.tickAll}>
                <Choice
                  label={t('review.selectAll', { count: awaiting.length })}
                  checked={chosen.length === awaiting.length}
                  onChange={tickAll}
                />
                {pages.hasMore && <ApproveAllButton {...{ filters, pages }} />}
              </Inline>
            )}
          </>
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  tick: { marginHorizontal: space.md },
  tickAll: { paddingHorizontal: space.xl, justifyContent: 'space-between' },
  links: { padding: space.lg },
});

export default ReviewTab;
