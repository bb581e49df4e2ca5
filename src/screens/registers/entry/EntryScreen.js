import { lazy, Suspense, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isActive } from '../../../../domain/registers/register';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import Chips from '../../../components/Chips';
import EmptyState from '../../../components/EmptyState';
import Inline from '../../../components/Inline';
import Loading from '../../../components/Loading';
import Page from '../../../components/Page';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import useProject from '../../../hooks/useProject';
import WithRegister from '../WithRegister';
import { entryName, propertyText, propertyTitle, words } from '../wording';
import EntryForms from './EntryForms';

const EntryActions = lazy(() => import('./EntryActions'));
const Flags = lazy(() => import('./Flags'));
const Timeline = lazy(() => import('./Timeline'));

const Properties = ({ register, entry }) => (
  <Inline wrap gap='lg' style={styles.properties}>
    {register.properties.map((name) => (
      <Stack key={name} gap='xs' style={styles.property}>
        <Text variant='small' color='muted'>
          {propertyTitle(name)}
        </Text>
        <Text variant='strong' selectable>
          {propertyText(register, entry, name) || '–'}
        </Text>
      </Stack>
    ))}
  </Inline>
);

const EntryPage = ({ register, entries, entryId }) => {
  const isOfficer = useProject().allows('editEntries');
  const [part, setPart] = useState('details');
  const withId = (wanted) => entries.find(({ id }) => id === wanted);
  const entry = withId(withId(entryId)?.mergedInto ?? entryId);
  if (!entry) {
    return (
      <Page title={register.name}>
        <EmptyState icon='search-off' text={words('entryGone')} />
      </Page>
    );
  }
  const opened = { register, entries, entry };
  return (
    <Page
      title={register.name}
      actions={
        isOfficer && (
          <Suspense>
            <EntryActions {...opened} />
          </Suspense>
        )
      }
    >
      <Inline gap='md'>
        <Avatar name={entry.label} />
        <Text variant='title' role='heading' aria-level={2} style={styles.name}>
          {entryName(entry)}
        </Text>
        {!isActive(entry) && <Badge tone='quiet' icon='archive' text={words('archived')} />}
      </Inline>
      <Suspense>{isOfficer && entry.flags.length > 0 && <Flags {...opened} />}</Suspense>
      {isActive(entry) && <EntryForms {...opened} />}
      {isOfficer && (
        <Chips
          label={words('show')}
          options={['details', 'timeline'].map((value) => ({
            value,
            label: words(`parts.${value}`),
          }))}
          value={part}
          onChange={setPart}
        />
      )}
      <Suspense fallback={<Loading />}>
        {part === 'details' ? <Properties {...opened} /> : <Timeline {...opened} />}
      </Suspense>
    </Page>
  );
};

/** One entry: what is known of it, when it was last visited, and the forms to fill for it. */
const EntryScreen = ({ route: { params } }) => (
  <WithRegister registerId={params.registerId}>
    {(opened) => <EntryPage {...opened} entryId={params.entryId} />}
  </WithRegister>
);

const styles = StyleSheet.create({
  name: { flex: 1 },
  properties: { alignItems: 'flex-start' },
  property: { width: '46%', minWidth: 140 },
});

export default EntryScreen;
