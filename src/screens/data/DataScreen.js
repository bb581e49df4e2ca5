import { Suspense, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { languageFor } from '../../../domain/forms/languages';
import { projectForms } from '../../api/publishedForms';
import { formTables } from '../../api/tables';
import { languageTitle } from '../../components/answers/wording';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import Inline from '../../components/Inline';
import Loading from '../../components/Loading';
import MenuButton from '../../components/MenuButton';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useFormVersion from '../../hooks/useFormVersion';
import useIsWide from '../../hooks/useIsWide';
import useProject from '../../hooks/useProject';
import { currentLanguage, t } from '../../i18n';
import useRead from '../../redux/useRead';
import { colors, sizes, space } from '../../themes';
import DataFilterBar from './DataFilterBar';
import DataFilterSheet from './DataFilterSheet';
import useDataFilters from './useDataFilters';
import { ACTIONS, EXTRA_FILTERS, VIEWS } from './views';

const ViewTabs = ({ current, onChoose }) => {
  const wide = useIsWide();
  return (
    <ScrollView horizontal role='tablist' style={styles.rest}>
      {VIEWS.map((view) => (
        <Touchable
          key={view.name}
          role='tab'
          label={t(`data.views.${view.name}`)}
          aria-selected={view === current}
          onPress={() => onChoose(view === VIEWS[0] ? undefined : view.name)}
          style={[styles.tab, wide && styles.wideTab, view === current && styles.currentTab]}
        >
          {wide && <Icon name={view.icon} size={20} />}
          <Text variant={wide ? 'strong' : 'small'} color={view === current ? 'ink' : 'muted'}>
            {t(`data.views.${view.name}`)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
};

const DataViews = ({ form, language }) => {
  const { filters, setFilters, params } = useDataFilters();
  const { projectId, formId } = filters;
  const tables = useRead(formTables, { projectId, formId, language });
  const [filtering, setFiltering] = useState(null);
  const view = VIEWS.find(({ name }) => name === params.view) ?? VIEWS[0];
  const given = { form, tables: tables.data?.items, language, filters, setFilters };
  const forFilters = { ...given, extraFilters: EXTRA_FILTERS };
  const onFilter = (key) => setFiltering({ key });
  if (!tables.data) return <ReadState read={tables} />;

  return (
    <>
      <Inline style={styles.views}>
        <ViewTabs current={view} onChoose={(name) => setFilters({ view: name })} />
        {ACTIONS.map((Action, at) => (
          // eslint-disable-next-line react/no-array-index-key -- the list never changes
          <Action key={at} {...given} />
        ))}
      </Inline>
      <DataFilterBar {...forFilters} figureLabel={params.figureLabel} onOpen={() => onFilter()} />
      <View style={styles.rest}>
        <Suspense fallback={<Loading />}>
          <view.component {...forFilters} onFilter={onFilter} />
        </Suspense>
      </View>
      {filtering && (
        <DataFilterSheet
          {...forFilters}
          questionKey={filtering.key}
          onClose={() => setFiltering(null)}
        />
      )}
    </>
  );
};

/** One form's records, under filters that all its views share. */
const DataScreen = ({ navigation, route: { params } }) => {
  const { project, projectId, allows } = useProject();
  const { formId } = params;
  const forms = useRead(projectForms, { projectId });
  const listed = forms.data?.find(({ id }) => id === formId);
  const version = listed?.publishedVersion;
  const form = useFormVersion(version && formId, version);
  const languages = form.data?.languages ?? [];
  const language = form.data && languageFor(form.data, params.language ?? currentLanguage());

  const languageItems = languages.map((name) => ({
    icon: name === language ? 'radio-button-checked' : 'radio-button-unchecked',
    label: languageTitle(name, languages),
    onPress: () => navigation.setParams({ language: name }),
  }));
  const places = [
    allows('deleteSubmissions') && {
      icon: 'restore-from-trash',
      label: t('data.deleted.title'),
      onPress: () => navigation.navigate('DeletedSubmissions', { projectId, formId }),
    },
    allows('viewActivity') && {
      icon: 'manage-history',
      label: t('data.activity.title'),
      onPress: () => navigation.navigate('Activity', { orgId: project.orgId }),
    },
  ];
  const noForm = () => (
    <EmptyState icon='assignment' text={t(listed ? 'data.unpublished' : 'common.notFound')} />
  );

  return (
    <Page
      title={listed?.name ?? t('data.title')}
      subtitle={project.name}
      scroll={false}
      actions={
        <>
          {languages.length > 1 && (
            <MenuButton
              icon='translate'
              name={t('fill.language')}
              label={t('fill.language')}
              items={languageItems}
            />
          )}
          <MenuButton name={t('data.title')} items={places} />
        </>
      }
    >
      {form.data ? (
        <DataViews key={formId} form={form.data} language={language} />
      ) : (
        <ReadState read={version ? form : forms}>{noForm}</ReadState>
      )}
    </Page>
  );
};

const styles = StyleSheet.create({
  views: { paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.divider },
  tab: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
    borderColor: colors.page,
  },
  wideTab: { paddingHorizontal: space.md },
  currentTab: { borderColor: colors.ink },
  rest: { flex: 1 },
});

export default DataScreen;
