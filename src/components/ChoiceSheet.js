import { FlatList, StyleSheet } from 'react-native';
import useSearch from '../hooks/useSearch';
import { t } from '../i18n';
import { space } from '../themes';
import Choice from './Choice';
import EmptyState from './EmptyState';
import SearchBox from './SearchBox';
import Sheet from './Sheet';

const labelOf = (option) => option.label;

/** Picks one of many `{ value, label, hint }` options, found by typing. Enter takes the first. */
const ChoiceSheet = ({ title, options, value, onChange, onClose }) => {
  const { query, setQuery, found } = useSearch(options, labelOf);
  const choose = (option) => {
    onClose();
    onChange(option.value);
  };
  return (
    <Sheet title={title} onClose={onClose} scroll={false} tall>
      <SearchBox
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => found.length > 0 && choose(found[0])}
        autoFocus
        style={styles.search}
      />
      <FlatList
        data={found}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps='handled'
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState icon='search-off' text={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <Choice
            role='radio'
            label={item.label}
            hint={item.hint}
            checked={item.value === value}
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
