import DayList from '../../components/DayList';
import useProject from '../../hooks/useProject';
import { formatDay } from '../../i18n/format';
import SubmissionRow from './SubmissionRow';

/** Pages of a project's submissions, by the project's days. */
const SubmissionList = ({ subtitleOf, leadingOf, onOpen, ...list }) => {
  const { timeZone } = useProject().project;
  return (
    <DayList
      dayOf={({ capturedAt }) => formatDay(capturedAt, timeZone)}
      renderRow={(record) => (
        <SubmissionRow
          record={record}
          subtitle={subtitleOf(record)}
          leading={leadingOf?.(record)}
          onPress={() => onOpen(record.id)}
        />
      )}
      {...list}
    />
  );
};

export default SubmissionList;
