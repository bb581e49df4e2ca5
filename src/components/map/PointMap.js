import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { t } from '../../i18n';
import { colors, space } from '../../themes';
import Text from '../Text';
import { boundsAround, boundsOfRegion, regionOfBounds } from './bounds';

const ZOOM_STEP = 2;

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const countMarker = ({ key, coordinate, count, ...marker }) => (
  <Marker
    key={key}
    coordinate={coordinate}
    accessibilityLabel={t('map.pointCount', { count })}
    {...marker}
  >
    <View style={styles.bubble}>
      <Text variant='strong' color='page'>
        {count}
      </Text>
    </View>
  </Marker>
);

/**
 * A Google map of `sites` and of clustered `points`, each `{ lat, lng }` with a submission's `id`,
 * or the `count` of those that it stands for. Mounting one without a key crashes the app.
 */
const PointMap = ({ points, sites, onOpen, onMove, onLoaded }) => {
  const [map, setMap] = useState();
  const index = useRef();
  const [initialRegion] = useState(() => regionOfBounds(boundsAround([...points, ...sites])));

  // The library rebuilds its index whenever its children are new.
  const markers = useMemo(() => {
    const zoomInOn = async (center) => {
      const { zoom } = await map.getCamera();
      map.animateCamera({ center, zoom: zoom + ZOOM_STEP });
    };
    const pointMarker = ({ id, count, ...place }) => {
      const coordinate = coordinateOf(place);
      const key = id ?? `${place.lat} ${place.lng} ${count}`;
      return id ? (
        <Marker
          key={key}
          coordinate={coordinate}
          accessibilityLabel={t('map.point')}
          onPress={() => onOpen?.(id)}
        />
      ) : (
        countMarker({ key, coordinate, count, weight: count, onPress: () => zoomInOn(coordinate) })
      );
    };
    const siteMarker = (site) => (
      <Marker
        key={`${site.name} ${site.lat} ${site.lng}`}
        coordinate={coordinateOf(site)}
        title={site.name}
        accessibilityLabel={site.name}
        pinColor={colors.good}
        cluster={false}
      />
    );
    return [...points.map(pointMarker), ...sites.map(siteMarker)];
  }, [map, points, sites, onOpen]);

  // The library counts markers, but one marker may stand for many submissions.
  const drawCluster = ({ id, geometry, onPress }) => {
    const leaves = index.current.getLeaves(id, Infinity);
    const count = leaves.reduce((sum, { properties }) => sum + (properties.weight ?? 1), 0);
    const [lng, lat] = geometry.coordinates;
    return countMarker({
      key: `${id} ${count}`,
      coordinate: coordinateOf({ lat, lng }),
      count,
      onPress,
    });
  };

  return (
    <ClusteredMap
      mapRef={(view) => view && setMap(view)}
      superClusterRef={index}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      initialRegion={initialRegion}
      toolbarEnabled={false}
      // The library's spiral misplaces all but the first cluster, so close up there are no clusters.
      spiralEnabled={false}
      maxZoom={17}
      renderCluster={drawCluster}
      onMapLoaded={onLoaded}
      onRegionChangeComplete={(region) => onMove?.(boundsOfRegion(region))}
    >
      {markers}
    </ClusteredMap>
  );
};

const styles = StyleSheet.create({
  map: { flex: 1 },
  bubble: {
    minWidth: 44,
    height: 44,
    paddingHorizontal: space.sm,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.ink,
  },
});

export default PointMap;
