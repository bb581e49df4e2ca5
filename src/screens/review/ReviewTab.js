import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_PAGE_SIZE } from '../../../domain/limits';
import { asSeen, reviewSubmissions, submissionPages } from '../../api/review';
import Button from '../../components/Button';
import Choice from '../../components/Choice';
import ErrorNotice from '../../components/ErrorNotice';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import { toast, toastError } from '../../components/toast';
import useAttempt from '../../hooks/useAttempt';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatFacts, formatTime } from '../../i18n/format';
import useRead from '../../redux/useRead';
import useWrite from '../../redux/useWrite';
import { space } from '../../themes';
import FilterBar from './FilterBar';
import SubmissionList from './SubmissionList';

/** A tick is for the answers that were there when it was made, so a correction clears it. */
const tickOf = ({ id, revision }) => `${id} ${revision}`;

const ReviewList = ({ navigation, formId }) => {
  const { project, projectId } = useProject();
  const [filters, setFilters] = useState({ status: 'submitted', formId });
  const [ticked, setTicked] = useState({});
  const pages = useRead(submissionPages, { projectId, ...filters });
  const review = useWrite(reviewSubmissions);

  const isNarrowed = filters.status !== 'submitted' || filters.formId || filters.from || filters.to;
  const awaiting = pages.data?.filter(({ status }) => status === 'submitted') ?? [];
  const chosen = awaiting.filter((record) => ticked[tickOf(record)]);
  const tickAll = (on) =>
    setTicked(Object.fromEntries(awaiting.map((record) => [tickOf(record), on])));

  const approval = useAttempt(async () => {
    const outcomes = [];
    for (let start = 0; start < chosen.length; start += MAX_PAGE_SIZE) {
      const records = chosen.slice(start, start + MAX_PAGE_SIZE);
      outcomes.push(await review({ seen: records.map(asSeen), decision: 'approve' }));
    }
    setTicked({});
    if (outcomes.some(({ split }) => split)) toastError({ message: t('review.someChanged') });
    else toast(t('review.approvedCount', { count: chosen.length }));
  });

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
      <FilterBar filters={filters} onChange={setFilters} anyStatus={t('review.anyStatus')} />
      <SubmissionList
        pages={pages}
        subtitleOf={whoAndWhen}
        leadingOf={tickBox}
        onOpen={(submissionId) => navigation.navigate('Submission', { submissionId })}
        empty={{ icon: 'fact-check', text: t(isNarrowed ? 'review.empty' : 'review.noneAwaiting') }}
        header={
          awaiting.length > 1 && (
            <Choice
              label={t('review.selectAll', { count: awaiting.length })}
              checked={chosen.length === awaiting.length}
              onChange={tickAll}
              style={styles.tickAll}
            />
          )
        }
      />
    </Page>
  );
};

/** A notification of new submissions opens this afresh, on their form. */
const ReviewTab = ({ navigation, route: { params } }) => (
  <ReviewList key={params?.formId} navigation={navigation} formId={params?.formId} />
);

const styles = StyleSheet.create({
  tick: { marginHorizontal: space.md },
  tickAll: { paddingHorizontal: space.xl },
});

export default ReviewTab;
