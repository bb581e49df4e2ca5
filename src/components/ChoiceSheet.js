import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import useSearch from '../hooks/useSearch';
import { t } from '../i18n';
import { space } from '../themes';
import Button from './Button';
import Choice from './Choice';
import EmptyState from './EmptyState';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const labelOf = (option) => option.label;
// Each key then rewords the rows on screen, which is far quicker than replacing them.
const positionOf = (_, index) => String(index);

/**
 * Picks one of many `{ value, label, hint }` options, found by typing. Enter takes the first.
 * With `multiple`, `value` is a list, `onChange` gets each option tapped, and the sheet stays open.
 */
const ChoiceSheet = ({ title, options, multiple, value, onChange, onClose }) => {
  const { query, setQuery, found } = useSearch(options, labelOf, { picker: true });
  const list = useRef();
  const choose = (option) => {
    if (!multiple) onClose();
    onChange(option.value);
  };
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
        onSubmitEditing={() => found.length > 0 && choose(found[0])}
        autoFocus
        style={styles.search}
      />
      <FlatList
        data={found}
        ref={list}
        keyExtractor={positionOf}
        keyboardShouldPersistTaps='handled'
        initialNumToRender={14}
        windowSize={2}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon='search-off' text={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <Choice
            role={multiple ? 'checkbox' : 'radio'}
            label={item.label}
            hint={item.hint}
            checked={multiple ? value.includes(item.value) : item.value === value}
            onChange={() => choose(item)}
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
