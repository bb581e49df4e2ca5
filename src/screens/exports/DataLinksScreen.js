import { useState } from 'react';
import { formSubmitters } from '../../api/data';
import { dataLinks, revokeDataLink } from '../../api/exports';
import { projectForms } from '../../api/publishedForms';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { confirm } from '../../components/confirm';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import Text from '../../components/Text';
import { toast, toastError } from '../../components/toast';
import useFormVersion from '../../hooks/useFormVersion';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import { formatAge, formatDay, formatFacts } from '../../i18n/format';
import useRead from '../../redux/useRead';
import useSession from '../../redux/useSession';
import useWrite from '../../redux/useWrite';
import { describeFilters } from '../data/describeFilters';
import useDataFilters from '../data/useDataFilters';
import LinkAddresses from './LinkAddresses';
import NewLinkSheet from './NewLinkSheet';

const word = (key, params) => t(`tables.links.${key}`, params);

const LinkCard = ({ link, filterText, onGone }) => {
  const { project, allows } = useProject();
  const { user } = useSession();
  const revokeLink = useWrite(revokeDataLink);
  const name = link.name ?? word('unnamed');
  const revoke = async () => {
    const question = { title: word('revokeTitle', { name }), message: word('revokeMessage') };
    if (!(await confirm({ ...question, action: word('revoke') }))) return;
    await revokeLink(link).catch((error) => {
      // Somebody else has revoked it meanwhile.
      if (error.status !== 404) throw error;
    });
    toast(word('revoked'));
    onGone();
  };
  const made = {
    name: link.createdByName ?? user.name,
    date: formatDay(link.createdAt, project.timeZone),
  };
  return (
    <Card outlined>
      <Text variant='heading'>{name}</Text>
      <Text>{formatFacts(word('columns', { count: link.keys.length }), filterText)}</Text>
      <Text variant='small' color='muted'>
        {formatFacts(
          word('made', made),
          link.usedAt ? word('used', { age: formatAge(link.usedAt) }) : word('unused'),
        )}
      </Text>
      {link.tables && <LinkAddresses link={link} />}
      {(link.createdBy === user.id || allows('editProject')) && (
        <Button
          kind='outlined'
          compact
          icon='link-off'
          title={word('revoke')}
          label={word('revokeNamed', { name })}
          onPress={() => revoke().catch(toastError)}
        />
      )}
    </Card>
  );
};

/** A form's data links, the newest first. A new one takes the filters in this screen's address. */
const DataLinksScreen = () => {
  const { filters, params } = useDataFilters();
  const { projectId, formId } = filters;
  const listed = useRead(projectForms, { projectId }).data?.find(({ id }) => id === formId);
  const version = listed?.publishedVersion;
  const { data: form } = useFormVersion(version && formId, version);
  const people = useRead(formSubmitters, { projectId, formId }).data?.items;
  const links = useRead(dataLinks, { projectId, formId });
  const [isAdding, setAdding] = useState(false);
  // Only the reply that made a link has its addresses, so it shows even if the list cannot be read.
  const [made, setMade] = useState([]);
  const shown = [
    ...made,
    ...(links.data ?? []).filter((link) => !made.some(({ id }) => id === link.id)).reverse(),
  ];

  const inWords = (chosen) =>
    form &&
    (formatFacts(...describeFilters({ form, filters: chosen, people }).map(({ text }) => text)) ||
      word('everything'));
  const change = (next) => {
    setMade(next);
    links.refetch();
  };
  return (
    <Page
      title={word('title')}
      subtitle={listed?.name}
      add={form && { title: word('add'), onPress: () => setAdding(true) }}
    >
      <Text color='muted'>{word('about')}</Text>
      <ReadState read={links}>
        {() => shown.length === 0 && <EmptyState icon='link' text={word('empty')} />}
      </ReadState>
      {shown.map((link) => (
        <LinkCard
          key={link.id}
          link={link}
          filterText={inWords(link.filters)}
          onGone={() => change(made.filter(({ id }) => id !== link.id))}
        />
      ))}
      {isAdding && (
        <NewLinkSheet
          {...{ form, filters }}
          language={params.language}
          filterText={inWords(filters)}
          onMade={(link) => change([link, ...made])}
          onClose={() => setAdding(false)}
        />
      )}
    </Page>
  );
};

export default DataLinksScreen;
