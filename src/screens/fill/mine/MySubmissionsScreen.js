import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { deviceDate } from '../../../../domain/answers/deviceTime';
import { mySubmissions } from '../../../api/submissions';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import ListDivider from '../../../components/ListDivider';
import Page from '../../../components/Page';
import ReadState from '../../../components/ReadState';
import RowList from '../../../components/RowList';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/format';
import useDrafts from '../../../redux/useDrafts';
import useRead from '../../../redux/useRead';
import DraftRow from './DraftRow';
import SubmissionRow from './SubmissionRow';

const textOf = ({ draft, submission }) => {
  const { formName, name, answers = {} } = draft ?? submission;
  const texts = Object.values(answers).filter((answer) => typeof answer === 'string');
  return [formName, name, ...texts].join(' ');
};

/** What needs the user comes first: rejections, then drafts, then the rest by day. */
const entriesOf = (drafts, submissions) => {
  const entry = (submission, group) => ({ id: submission.id, group, submission });
  const rejected = submissions.filter(({ status }) => status === 'rejected');
  const others = submissions
    .filter(({ status }) => status !== 'rejected')
    .sort((one, other) => Date.parse(other.capturedAt) - Date.parse(one.capturedAt));
  return [
    ...rejected.map((one) => entry(one, 'toCorrect')),
    ...drafts.map((draft) => ({ id: `draft ${draft.id}`, group: 'drafts', draft })),
    ...others.map((one) => entry(one, deviceDate(new Date(one.capturedAt)))),
  ];
};

const groupTitle = (group) =>
  ['toCorrect', 'drafts'].includes(group) ? t(`fill.mine.${group}`) : formatDate(group);

const MySubmissionsScreen = () => {
  const navigation = useNavigation();
  const { projectId } = useProject();
  const { drafts, error, isLoading } = useDrafts(projectId, { paused: !useIsFocused() });
  const read = useRead(mySubmissions, { projectId });
  const entries = useMemo(() => entriesOf(drafts, read.data ?? []), [drafts, read.data]);
  const { found, searching, ...search } = useSearch(entries, textOf);

  const renderRow = ({ group, draft, submission }, index) => (
    <>
      {found[index - 1]?.group !== group && <ListDivider title={groupTitle(group)} />}
      {draft ? <DraftRow draft={draft} /> : <SubmissionRow submission={submission} />}
    </>
  );
  const toForms = (
    <Button title={t('fill.mine.toForms')} onPress={() => navigation.navigate('Forms')} />
  );
  const empty = searching
    ? { icon: 'search-off', text: t('common.noMatches') }
    : { icon: 'outbox', text: t('fill.mine.empty'), children: toForms };

  // Drafts are on the device, so they show even when the server's list cannot be had.
  return (
    <Page title={t('common.tabs.MySubmissions')} search={search} scroll={false}>
      <RowList
        items={found}
        renderRow={renderRow}
        header={<ErrorNotice error={error} />}
        footer={<ReadState read={read} />}
        empty={read.data && !isLoading && empty}
      />
    </Page>
  );
};

export default MySubmissionsScreen;
