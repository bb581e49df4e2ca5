import { memo, useDeferredValue, useMemo, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useLastingActions from '../hooks/useLastingActions';
import useSearch from '../hooks/useSearch';
import { t } from '../i18n';
import { space } from '../themes';
import Button from './Button';
import Choice from './Choice';
import EmptyState from './EmptyState';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const searchTextOf = ({ label, hint }) => (hint ? `${label} ${hint}` : label);
// Each key then rewords the rows on screen, which is far quicker than replacing them.
const positionOf = (_, index) => String(index);
/** More than the sheet has room for. */
const ROWS_IN_VIEW = 13;

const OptionRow = memo(({ option, onChoose, ...choice }) => (
  <Choice label={option.label} hint={option.hint} onChange={() => onChoose(option)} {...choice} />
));

/** A key rewords the rows in view at once, and those below them after it has been shown. */
const useRowsInViewFirst = (found) => {
  const earlier = useDeferredValue(found);
  return useMemo(
    () => found.slice(0, ROWS_IN_VIEW).concat(earlier.slice(ROWS_IN_VIEW, found.length)),
    [found, earlier],
  );
};

/**
 * Picks one of many `{ value, label, hint }` options, found by typing. Enter takes the first match.
 * With `multiple`, `value` is a list, `onChange` gets each option tapped, and the sheet stays open.
 */
const ChoiceSheet = ({ title, options, multiple, value, onChange, onClose }) => {
  const { query, setQuery, found, searching } = useSearch(options, searchTextOf, { picker: true });
  const list = useRef();
  const rows = useRowsInViewFirst(found);
  const { choose } = useLastingActions({
    choose: (option) => {
      if (!multiple) onClose();
      onChange(option.value);
    },
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scroll={false}
      tall
      footer={multiple && <Button title={t('common.done')} onPress={onClose} />}
    >
      <SearchBox
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          list.current.scrollToOffset({ offset: 0, animated: false });
        }}
        onSubmitEditing={() => searching && found.length > 0 && choose(found[0])}
        autoFocus
        style={styles.search}
      />
      <FlatList
        data={rows}
        ref={list}
        keyExtractor={positionOf}
        keyboardShouldPersistTaps='handled'
        initialNumToRender={ROWS_IN_VIEW}
        windowSize={2}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon='search-off' text={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <OptionRow
            role={multiple ? 'checkbox' : 'radio'}
            option={item}
            checked={multiple ? value.includes(item.value) : item.value === value}
            onChoose={choose}
          />
        )}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});

export default ChoiceSheet;
