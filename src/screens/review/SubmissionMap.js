import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import LazyPointMap from '../../components/map/LazyPointMap';
import useMapState from '../../components/map/useMapState';
import { formatPoint } from '../../i18n/format';
import { colors, sizes } from '../../themes';

const NO_SITES = [];

/** Where a submission was made. Without a map, its answers still give the coordinates. */
const SubmissionMap = ({ record: { id, lat, lng } }) => {
  const { isAvailable, mapProps } = useMapState(true);
  const points = useMemo(() => [{ id, lat, lng, color: colors.action }], [id, lat, lng]);
  return isAvailable ? (
    <View style={styles.frame}>
      <LazyPointMap points={points} sites={NO_SITES} nameOf={formatPoint} {...mapProps} />
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  frame: { height: 260, borderRadius: sizes.corner, overflow: 'hidden' },
});

export default SubmissionMap;
