import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { labelColumnFor } from '../../../../domain/forms/editing/sharedLists';
import { isMissing, isOutdated, textsOf } from '../../../../domain/forms/editing/translations';
import { tableOf } from '../../../../domain/forms/lists';
import Chips from '../../../components/Chips';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import RowList from '../../../components/RowList';
import SearchBox from '../../../components/SearchBox';
import Stack from '../../../components/Stack';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { formatNumber } from '../../../i18n/format';
import { space } from '../../../themes';
import { useEditorState } from '../state/editorHooks';
import { numberQuestions } from '../wording';
import TranslationRow from './TranslationRow';
import TranslatorButtons from './TranslatorButtons';

const FILTERS = { all: () => true, missing: isMissing, outdated: isOutdated };

const words = (name, params) => t(`builder.languages.${name}`, params);
const keyOf = ({ home, position }) => `${home} ${position}`;
const sourceOf = ({ source }) => source;

const placeOf = ({ home }, numbers) => {
  if (numbers.has(home)) return t('builder.questionNumber', { number: numbers.get(home) });
  if (home.startsWith('list:'))
    return t('builder.source.list', { name: home.slice('list:'.length) });
  return t(home === 'form' ? 'builder.thisForm' : 'builder.section');
};

/** Each text of the form beside its translation. `children` head the list. */
const TranslationList = ({ first, language, children }) => {
  const { draft, form } = useEditorState(({ review }) => review);
  const texts = useMemo(() => textsOf(draft, language), [draft, language]);
  const numbers = useMemo(() => numberQuestions(draft.items), [draft]);
  // The rows are fixed when a filter is chosen, so that one does not vanish as it is translated.
  const [{ filter, keys }, setFilter] = useState({ filter: 'all' });
  const search = useSearch(
    useMemo(() => (keys ? texts.filter((text) => keys.has(keyOf(text))) : texts), [texts, keys]),
    sourceOf,
  );
  const choose = (name) =>
    setFilter({
      filter: name,
      keys: name !== 'all' && new Set(texts.filter(FILTERS[name]).map(keyOf)),
    });

  const filters = Object.entries(FILTERS).map(([value, fits]) => ({
    value,
    label: words(`filters.${value}`, { number: formatNumber(texts.filter(fits).length) }),
  }));
  const untranslatedFiles = (form.lists ?? []).filter(
    ({ name, file }) =>
      file &&
      form.fields.some(({ list }) => list === name) &&
      !tableOf(form, name)?.columns?.includes(labelColumnFor(language)),
  );
  const header = (
    <Stack gap='sm' style={styles.header}>
      {children}
      <TranslatorButtons first={first} language={language} />
      {untranslatedFiles.length > 0 && (
        <Notice
          text={words('inFiles', {
            names: untranslatedFiles.map(({ name }) => name).join(', '),
            language,
          })}
        />
      )}
      <Inline wrap>
        <Chips
          label={words('show')}
          options={filters}
          value={filter}
          onChange={choose}
          style={styles.filters}
        />
        <SearchBox
          label={words('search')}
          dataSet={{ ownKeys: true }}
          value={search.query}
          onChangeText={search.setQuery}
          style={styles.search}
        />
      </Inline>
    </Stack>
  );
  return (
    <View role='region' aria-label={t('builder.views.languages')} style={styles.pane}>
      <RowList
        items={search.found}
        keyOf={keyOf}
        header={header}
        windowSize={5}
        empty={{
          icon: 'done-all',
          text: search.searching ? t('common.noMatches') : words('nothingLeft'),
        }}
        renderRow={(text) => (
          <TranslationRow text={text} place={placeOf(text, numbers)} language={language} />
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  pane: { flex: 1 },
  header: { padding: space.lg },
  filters: { flexShrink: 1 },
  search: { flexGrow: 1, flexBasis: 200 },
});

export default TranslationList;
