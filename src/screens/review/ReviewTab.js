import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PAGE_SIZE } from '../../../domain/limits';
import { reviewSubmissions, submissionPages } from '../../api/review';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import { toast } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { space } from '../../themes';
import FilterBar from './FilterBar';
import SubmissionList from './SubmissionList';

const ReviewTab = ({ navigation }) => {
  const { project, projectId } = useProject();
  const [filters, setFilters] = useState({ status: 'submitted' });
  const [ticked, setTicked] = useState({});
  const pages = useRead(submissionPages, { projectId, ...filters });
  const review = useWrite(reviewSubmissions);

  const awaiting = pages.data?.filter(({ status }) => status === 'submitted') ?? [];
  const ids = awaiting.filter(({ id }) => ticked[id]).map(({ id }) => id);
  const tickAll = (on) => setTicked(Object.fromEntries(awaiting.map(({ id }) => [id, on])));

  const approval = useAttempt(async () => {
    for (let start = 0; start < ids.length; start += MAX_PAGE_SIZE) {
      await review({
        projectId,
        ids: ids.slice(start, start + MAX_PAGE_SIZE),
        decision: 'approve',
      });
    }
    setTicked({});
    toast(t('review.approvedCount', { count: ids.length }));
  });

  const whoAndWhen = ({ formName, submittedByName, capturedAt }) =>
    `${formName} · ${submittedByName} · ${formatTime(capturedAt, project.timeZone)}`;
  const tickBox = (record) =>
    record.status === 'submitted' && (
      <IconButton
        role='checkbox'
        aria-checked={Boolean(ticked[record.id])}
        icon={ticked[record.id] ? 'check-box' : 'check-box-outline-blank'}
        label={t('review.select', { name: whoAndWhen(record) })}
        onPress={() => setTicked({ ...ticked, [record.id]: !ticked[record.id] })}
        style={styles.tick}
      />
    );

  return (
    <Page
      title={t('common.tabs.Review')}
      scroll={false}
      footer={
        ids.length > 0 && (
          <>
            <ErrorNotice error={approval.error} />
            <Button
              title={t('review.approveCount', { count: ids.length })}
              busy={approval.busy}
              onPress={approval.run}
            />
          </>
        )
      }
    >
      <FilterBar filters={filters} onChange={setFilters} anyStatus={t('review.anyStatus')} />
      <SubmissionList
        pages={pages}
        subtitleOf={whoAndWhen}
        leadingOf={tickBox}
        onOpen={(submissionId) => navigation.navigate('Submission', { submissionId })}
        empty={{ icon: 'fact-check', text: t('review.empty') }}
        header={
          awaiting.length > 1 && (
            <Choice
              label={t('review.selectAll', { count: awaiting.length })}
              checked={ids.length === awaiting.length}
              onChange={tickAll}
              style={styles.tickAll}
            />
          )
        }
      />
    </Page>
  );
};

const styles = StyleSheet.create({
  tick: { marginHorizontal: space.md },
  tickAll: { paddingHorizontal: space.xl },
});

export default ReviewTab;
