import { useIsFocused, useNavigation } from '@react-navigation/native';
import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { compareNames } from '../../../../domain/typed/compareNames';
import { listedForms } from '../../../api/forms';
import { projectRegisters } from '../../../api/registers';
import Button from '../../../components/Button';
import Inline from '../../../components/Inline';
import Page from '../../../components/Page';
import RowList from '../../../components/RowList';
import useIsWide from '../../../hooks/useIsWide';
import useProject from '../../../hooks/useProject';
import useSearch from '../../../hooks/useSearch';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';
import { space } from '../../../themes';
import DraftsToResume from '../../fill/DraftsToResume';
import { loadBuilder } from '../loadBuilder';
import FormRow, { isFillable } from './FormRow';
import NewFormSheet from './NewFormSheet';

const SEARCH_FROM = 7;

const nameOf = ({ name }) => name;
const openFirstThenByName = (one, other) =>
  one.retired - other.retired || compareNames(one.name, other.name);

const FormsPage = ({ read }) => {
  const navigation = useNavigation();
  const { projectId, allows } = useProject();
  const registers = useRead(projectRegisters, { projectId }).data;
  const builds = allows('editForms');
  const forms = useMemo(
    () => read.data?.filter((form) => builds || isFillable(form)).sort(openFirstThenByName),
    [read.data, builds],
  );
  const search = useSearch(forms, nameOf);
  const [creating, setCreating] = useState(null);

  // With their icons, the three links need a second line on a phone.
  const wide = useIsWide();
  const linkLook = (icon) => (wide ? { kind: 'plain', icon } : { kind: 'tinted' });
  const linkTo = (tab, icon) => (
    <Button
      compact
      {...linkLook(icon)}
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
              {(allows('editRegisters') || registers?.length > 0) && (
                <Button
                  compact
                  {...linkLook('contacts')}
                  title={t('registers.title')}
                  onPress={() => navigation.navigate('Registers', { projectId })}
                />
              )}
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

// Each save in the builder changes the list several times, behind the input that is being typed in.
const FormsPageWhileSeen = memo(FormsPage, (_, { isCovered }) => isCovered);

/** A project's forms: everyone fills them from here, and managers build them. */
const FormsTab = () => {
  const { projectId, allows } = useProject();
  const read = useRead(listedForms, { projectId });
  const expectsBuilder = useIsWide() && allows('editForms') && Boolean(read.data);
  useEffect(() => {
    // The builder's own screen reports a failure.
    if (expectsBuilder) loadBuilder().catch(() => {});
  }, [expectsBuilder]);
  return <FormsPageWhileSeen read={read} isCovered={!useIsFocused()} />;
};

const styles = StyleSheet.create({ links: { padding: space.sm } });

export default FormsTab;
