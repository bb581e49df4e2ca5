import Button from '../../components/Button';
import ListDivider from '../../components/ListDivider';
import RowList from '../../components/RowList';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import SubmissionRow from './SubmissionRow';

/** Pages of a project's submissions, under a divider for each day. */
const SubmissionList = ({ pages, subtitleOf, leadingOf, onOpen, ...list }) => {
  const { timeZone } = useProject().project;
  const dayAt = (index) => pages.data[index] && formatDay(pages.data[index].capturedAt, timeZone);
  return (
    <RowList
      read={pages}
      items={pages.data}
      onEndReached={pages.loadMore}
      renderRow={(record, index) => (
        <>
          {dayAt(index) !== dayAt(index - 1) && <ListDivider title={dayAt(index)} />}
          <SubmissionRow
            record={record}
            subtitle={subtitleOf(record)}
            leading={leadingOf?.(record)}
            onPress={() => onOpen(record.id)}
          />
        </>
      )}
      footer={
        pages.hasMore && (
          <Button
            kind='plain'
            title={t('common.loadMore')}
            busy={pages.isLoadingMore}
            onPress={pages.loadMore}
          />
        )
      }
      {...list}
    />
  );
};

export default SubmissionList;
