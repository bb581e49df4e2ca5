import { t } from '../i18n';
import Button from './Button';
import ListDivider from './ListDivider';
import RowList from './RowList';

/** A RowList of a read that comes in `pages`, with a divider wherever `dayOf` a row changes. */
const DayList = ({ pages, dayOf, renderRow, ...list }) => {
  const dayAt = (index) => pages.data[index] && dayOf(pages.data[index]);
  return (
    <RowList
      read={pages}
      items={pages.data}
      onEndReached={pages.loadMore}
      renderRow={(item, index) => (
        <>
          {dayAt(index) !== dayAt(index - 1) && <ListDivider title={dayAt(index)} />}
          {renderRow(item)}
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

export default DayList;
