import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { metresBetween, nearestFirst, pointOf } from '../../../../domain/registers/places';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Row from '../../../components/Row';
import RowList from '../../../components/RowList';
import Stack from '../../../components/Stack';
import useLastingActions from '../../../hooks/useLastingActions';
import { formatFacts } from '../../../i18n/format';
import { space } from '../../../themes';
import useDueForms from '../useDueForms';
import { distanceText, entryFacts, entryName, words } from '../wording';
import Locator from './Locator';

// Each key of a search then rewords the rows on screen, which is quicker than replacing them.
const positionOf = (_, index) => String(index);

const EntryRow = memo(({ register, entry, here, isVisited, onOpen }) => {
  const distance = here && pointOf(entry) && distanceText(metresBetween(here, pointOf(entry)));
  return (
    <Row
      title={entryName(entry)}
      subtitle={formatFacts(distance, entryFacts(register, entry))}
      trailing={isVisited && <Badge tone='good' text={words('visited')} />}
      onPress={() => onOpen(entry.id)}
    >
      {entry.flags.length > 0 && <Badge tone='warning' text={words('flagged')} />}
    </Row>
  );
});

/** Entries by name or, once the device knows where it is, from the nearest. */
const EntryList = ({ register, entries, empty, onOpen }) => {
  const [isByDistance, setByDistance] = useState(false);
  const [place, setPlace] = useState();
  const dueForms = useDueForms(register);
  const actions = useLastingActions({ onOpen });
  const here = isByDistance ? place : undefined;
  const items = useMemo(() => (here ? nearestFirst(entries, here) : entries), [entries, here]);
  const isVisited = (entry) =>
    entry.state === 'active' && dueForms.length > 0 && !dueForms.some(({ isDue }) => isDue(entry));

  const sorter = (isByDistance || entries.some(pointOf)) && (
    <Stack gap='xs' style={styles.sorter}>
      <Button
        kind='plain'
        compact
        icon={isByDistance ? 'sort-by-alpha' : 'near-me'}
        title={words(isByDistance ? 'byName' : 'byDistance')}
        onPress={() => {
          setByDistance(!isByDistance);
          setPlace();
        }}
      />
      {isByDistance && !place && <Locator onFound={setPlace} />}
    </Stack>
  );
  return (
    <RowList
      {...{ items, empty }}
      header={sorter}
      keyOf={positionOf}
      initialNumToRender={10}
      windowSize={3}
      renderRow={(entry) => (
        <EntryRow {...{ register, entry, here, ...actions }} isVisited={isVisited(entry)} />
      )}
    />
  );
};

const styles = StyleSheet.create({ sorter: { paddingHorizontal: space.sm } });

export default EntryList;
