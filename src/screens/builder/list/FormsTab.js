import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { listedForms } from '../../../api/forms';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Page from '../../../components/Page';
import RowList from '../../../components/RowList';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';
import { space } from '../../../themes';
import DraftsToResume from '../../fill/DraftsToResume';
import FormRow, { isFillable } from './FormRow';
import NewFormSheet from './NewFormSheet';

const SEARCH_FROM = 7;

const nameOf = ({ name }) => name;
const openFirstThenByName = (one, other) =>
  one.retired - other.retired || one.name.localeCompare(other.name);

/** A project's forms: everyone fills them from here, and managers build them. */
const FormsTab = () => {
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const builds = allows('editForms');
  const read = useRead(listedForms, { projectId });
  const forms = useMemo(
    () => read.data?.filter((form) => builds || isFillable(form)).sort(openFirstThenByName),
    [read.data, builds],
  );
  const search = useSearch(forms, nameOf);
  const [creating, setCreating] = useState(null);

  const linkTo = (tab, icon) => (
    <Button
      kind='plain'
      compact
      icon={icon}
      title={t(`common.tabs.${tab}`)}
      onPress={() => navigation.navigate(tab)}
    />
  );
  const emptyText = builds ? 'builder.list.emptyForManager' : 'builder.list.empty';

  return (
    <Page
      title={t('common.tabs.Forms')}
      scroll={false}
      search={forms?.length >= SEARCH_FROM && { ...search, label: t('builder.list.search') }}
      add={builds && { title: t('builder.list.new'), onPress: () => setCreating({}) }}
    >
      <RowList
        read={read}
        items={search.found}
        header={
          <>
            <Inline wrap style={styles.links}>
              {linkTo('MySubmissions', 'outbox')}
              {allows('review') && linkTo('Review', 'fact-check')}
            </Inline>
            <DraftsToResume />
          </>
        }
        empty={{ icon: 'assignment', text: t(search.searching ? 'common.noMatches' : emptyText) }}
        renderRow={(form) => (
          <FormRow form={form} onDuplicate={() => setCreating({ original: form })} />
        )}
      />
      {creating && <NewFormSheet {...creating} onClose={() => setCreating(null)} />}
    </Page>
  );
};

const styles = StyleSheet.create({ links: { padding: space.sm } });

export default FormsTab;
