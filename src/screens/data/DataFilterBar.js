import { StyleSheet } from 'react-native';
import { formSubmitters } from '../../api/data';
import Button from '../../components/Button';
import Icon from '../../components/Icon';
import Inline from '../../components/Inline';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useIsWide from '../../hooks/useIsWide';
import { t } from '../../i18n';
import useRead from '../../redux/useRead';
import { colors, sizes, space } from '../../themes';
import { describeFilters } from './describeFilters';
import useSearchFilter from './useSearchFilter';

/** The search box, the way to the other filters, and a chip for each of them that takes it away. */
const DataFilterBar = ({ form, filters, setFilters, extraFilters, figureLabel, onOpen }) => {
  const { projectId, formId, submittedBy } = filters;
  const wide = useIsWide();
  const search = useSearchFilter(filters, setFilters);
  const people = useRead(formSubmitters, { projectId, formId }, { skip: !submittedBy }).data?.items;
  const chips = describeFilters({
    form,
    filters: { ...filters, q: undefined },
    figureLabel,
    extraFilters,
    people,
  });

  return (
    <Inline wrap style={styles.bar}>
      <Inline style={wide ? styles.controls : styles.wholeLine} dataSet={{ ownKeys: true }}>
        <SearchBox
          label={search.label}
          value={search.query}
          onChangeText={search.setQuery}
          style={styles.search}
        />
        <Button kind='plain' compact icon='tune' title={t('review.filters')} onPress={onOpen} />
      </Inline>
      {chips.map(({ name, text }) => (
        <Touchable
          key={name}
          label={t('data.removeFilter', { text })}
          onPress={() =>
            setFilters({ [name]: undefined, ...(name === 'figure' && { figureLabel: undefined }) })
          }
          style={[styles.chip, wide && styles.low]}
        >
          <Text variant='small' numberOfLines={2} style={styles.words}>
            {text}
          </Text>
          <Icon name='close' size={16} />
        </Touchable>
      ))}
    </Inline>
  );
};

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  controls: { width: 440 },
  wholeLine: { width: '100%' },
  search: { flex: 1, borderColor: colors.muted },
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: sizes.corner,
    backgroundColor: colors.card,
  },
  low: { minHeight: 36 },
  words: { flexShrink: 1 },
});

export default DataFilterBar;
