import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { pointOf } from '../../../../domain/registers/places';
import { isActive } from '../../../../domain/registers/register';
import MapView from '../../../components/map/MapView';
import Text from '../../../components/Text';
import { formatNumber } from '../../../i18n/format';
import { space } from '../../../themes';
import useDueForms from '../useDueForms';
import { entryName, words } from '../wording';

/** The entries that have a place. Where a form is expected of them, colour says which are still due. */
const EntryMap = ({ register, entries, onOpen }) => {
  const dueForms = useDueForms(register);
  const points = useMemo(
    () =>
      entries.filter(pointOf).map((entry) => ({
        ...pointOf(entry),
        id: entry.id,
        name: entryName(entry),
        group: dueForms.some(({ isDue }) => isDue(entry)) ? 'toVisit' : 'visited',
      })),
    [entries, dueForms],
  );
  const legend = useMemo(() => {
    const countOf = (value) => points.filter(({ group }) => group === value).length;
    return ['visited', 'toVisit'].map((value) => ({
      value,
      label: words(value),
      count: countOf(value),
    }));
  }, [points]);
  const showsDue = dueForms.length > 0 && entries.every(isActive);
  return (
    <>
      <Text variant='small' color='muted' style={styles.count}>
        {words('onMap', {
          placed: formatNumber(points.length),
          total: formatNumber(entries.length),
        })}
      </Text>
      <MapView {...{ points, onOpen }} legend={showsDue ? legend : undefined} />
    </>
  );
};

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});

export default EntryMap;
