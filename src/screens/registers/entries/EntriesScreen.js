import { lazy, Suspense, useState } from 'react';
import { StyleSheet } from 'react-native';
import { pointOf } from '../../../../domain/registers/places';
import { searchTextOf } from '../../../../domain/registers/register';
import Chips from '../../../components/Chips';
import Inline from '../../../components/Inline';
import Loading from '../../../components/Loading';
import MenuButton from '../../../components/MenuButton';
import Page from '../../../components/Page';
import useIsWide from '../../../hooks/useIsWide';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import { space } from '../../../themes';
import WithRegister from '../WithRegister';
import { counted, words } from '../wording';
import EntryList from './EntryList';
import useShownEntries from './useShownEntries';

// Collectors need none of these.
const DESK_VIEWS = {
  table: lazy(() => import('./EntryTable')),
  map: lazy(() => import('./EntryMap')),
  coverage: lazy(() => import('./Coverage')),
};
const SHEETS = {
  add: lazy(() => import('../entry/EditSheet')),
  import: lazy(() => import('../manage/ImportSheet')),
  export: lazy(() => import('../manage/ExportSheet')),
};

const EntriesPage = ({ register, entries, navigation, params }) => {
  const { projectId, allows } = useProject();
  const [sheet, setSheet] = useState();
  const { filters, filter, shown } = useShownEntries(register, entries, params.show);
  const search = useSearch(shown, searchTextOf, { picker: true });
  const registerId = register.id;
  const isOfficer = allows('viewAllEntries');

  const views = [
    useIsWide() && isOfficer ? 'table' : 'list',
    isOfficer && entries.some(pointOf) && 'map',
    isOfficer && register.forms.some(({ frequency }) => frequency) && 'coverage',
  ].filter(Boolean);
  const view = views.includes(params.view) ? params.view : views[0];
  const [Body, OpenSheet] = [DESK_VIEWS[view] ?? EntryList, SHEETS[sheet]];

  const opening = (name, icon) => ({
    icon,
    label: words(`actions.${name}`),
    onPress: () => setSheet(name),
  });
  const [add, ...otherAdds] = [
    ...register.forms
      .filter(({ adds }) => adds)
      .map(({ formId, name }) => ({
        icon: 'add',
        label: name,
        onPress: () => navigation.navigate('Fill', { projectId, formId }),
      })),
    allows('editEntries') && opening('add', 'edit'),
  ];
  const menu = [
    ...otherAdds,
    allows('editRegisters') && opening('import', 'upload-file'),
    isOfficer && opening('export', 'file-download'),
    allows('editRegisters') && {
      icon: 'settings',
      label: words('settings.title'),
      onPress: () => navigation.navigate('RegisterSettings', { projectId, registerId }),
    },
  ];

  return (
    <Page
      title={register.name}
      subtitle={filters.length === 1 ? counted('entryCount', shown.length) : undefined}
      scroll={false}
      search={view !== 'coverage' && { ...search, label: words('search') }}
      actions={<MenuButton name={register.name} items={menu} />}
      add={add && view === views[0] && { title: t('common.add'), onPress: add.onPress }}
    >
      <Inline wrap style={styles.bar}>
        {views.length > 1 && (
          <Chips
            label={words('view')}
            options={views.map((value) => ({ value, label: words(`views.${value}`) }))}
            value={view}
            onChange={(next) => navigation.setParams({ view: next })}
          />
        )}
        {view !== 'coverage' && filters.length > 1 && (
          <Chips
            label={words('show')}
            options={filters}
            value={filter.value}
            onChange={(show) => navigation.setParams({ show })}
          />
        )}
      </Inline>
      <Suspense fallback={<Loading />}>
        <Body
          register={register}
          entries={view === 'coverage' ? entries : search.found}
          empty={{
            icon: 'contacts',
            text: search.searching ? t('common.noMatches') : filter.emptyText,
          }}
          onOpen={(entryId) => navigation.navigate('Entry', { projectId, registerId, entryId })}
        />
      </Suspense>
      <Suspense>
        {OpenSheet && <OpenSheet {...{ register, entries }} onClose={() => setSheet()} />}
      </Suspense>
    </Page>
  );
};

/** A register: a list to search on a phone, and at a desk a table, a map and its coverage. */
const EntriesScreen = ({ route: { params }, navigation }) => (
  <WithRegister registerId={params.registerId}>
    {(opened) => <EntriesPage {...{ ...opened, navigation, params }} />}
  </WithRegister>
);

const styles = StyleSheet.create({
  bar: { justifyContent: 'space-between', paddingHorizontal: space.lg, paddingVertical: space.sm },
});

export default EntriesScreen;
