import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { space } from '../themes';
import Button from './Button';
import ErrorNotice from './ErrorNotice';
import ListDivider from './ListDivider';
import RowList from './RowList';
import Stack from './Stack';

/** A RowList of a read that comes in `pages`, with a divider wherever `dayOf` a row changes. */
const DayList = ({ pages, dayOf, renderRow, ...list }) => {
  const dayAt = (index) => pages.data[index] && dayOf(pages.data[index]);
  return (
    <RowList
      read={pages}
      items={pages.data}
      onEndReached={pages.moreError ? undefined : pages.loadMore}
      renderRow={(item, index) => (
        <>
          {dayAt(index) !== dayAt(index - 1) && <ListDivider title={dayAt(index)} />}
          {renderRow(item)}
        </>
      )}
      footer={
        pages.hasMore && (
          <Stack gap='sm' style={styles.more}>
            <ErrorNotice error={!pages.isLoadingMore && pages.moreError} />
            <Button
              kind='plain'
              title={t('common.loadMore')}
              busy={pages.isLoadingMore}
              onPress={pages.loadMore}
            />
          </Stack>
        )
      }
      {...list}
    />
  );
};

const styles = StyleSheet.create({ more: { padding: space.lg } });

export default DayList;
