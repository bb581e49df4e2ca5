import { useMemo, useState } from 'react';
import Choice from '../../components/Choice';
import FormSheet from '../../components/FormSheet';
import ReadState from '../../components/ReadState';
import SearchBox from '../../components/SearchBox';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useAttempt from '../../hooks/useAttempt';
import useSearch from '../../hooks/useSearch';
import { t } from '../../i18n';
import { searchTextOf } from './searchTextOf';

/** Picks, from the read of `everybody` in the organisation, people to join a project's `members`. */
const AddMembersSheet = ({ everybody, members, onAdd, onClose }) => {
  const [chosen, setChosen] = useState({});
  // As it was on opening, so that the list does not empty while it is being saved.
  const [inside] = useState(() => new Set(members.map(({ id }) => id)));
  const others = useMemo(
    () =>
      (everybody.data ?? [])
        .filter(({ status, userId }) => status === 'active' && !inside.has(userId))
        .map(({ userId, name, email, role, isCollector }) => ({
          id: userId,
          name,
          email,
          role,
          isCollector,
        })),
    [everybody.data, inside],
  );
  const { query, setQuery, found } = useSearch(others, searchTextOf);

  const attempt = useAttempt(async () => {
    const people = others.filter(({ id }) => chosen[id]);
    if (people.length === 0) throw new Error(t('team.chooseSomebody'));
    await onAdd(people);
    onClose();
  });

  return (
    <FormSheet title={t('team.addMembers')} action={t('common.add')} {...{ attempt, onClose }}>
      <ReadState read={everybody}>
        {() =>
          others.length === 0 ? (
            <Text color='muted'>{t('team.allAdded')}</Text>
          ) : (
            <Stack gap='sm'>
              <SearchBox label={t('team.search')} value={query} onChangeText={setQuery} />
              {found.map(({ id, name, email, role }) => (
                <Choice
                  key={id}
                  label={name}
                  hint={
                    email ? `${t(`common.roles.${role}`)} · ${email}` : t('collectors.collector')
                  }
                  checked={chosen[id]}
                  onChange={(checked) => setChosen({ ...chosen, [id]: checked })}
                />
              ))}
            </Stack>
          )
        }
      </ReadState>
    </FormSheet>
  );
};

export default AddMembersSheet;
