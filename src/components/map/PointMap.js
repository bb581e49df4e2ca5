import { useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ClusteredMap from 'react-native-map-clustering';
import { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { t } from '../../i18n';
import { boundsAround, boundsOfRegion, regionOfBounds } from './bounds';
import { addColorCounts, colorCountsOf } from './clusters';
import { Dot, Ring } from './Marks';

const ZOOM_STEP = 2;
const MIDDLE = { x: 0.5, y: 0.5 };

const coordinateOf = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const countMarker = ({ key, coordinate, count, ...marker }) => (
  <Marker
    key={key}
    coordinate={coordinate}
    accessibilityLabel={t('map.pointCount', { count })}
    anchor={MIDDLE}
    {...marker}
  >
    <Ring count={count} colorCounts={marker.colorCounts} />
  </Marker>
);

/**
 * A Google map of `sites`, as pins, and of clustered `points`: `MapPoint`s with a `color` or
 * `colorCounts`. Mounting one without a key crashes the app.
 */
const PointMap = ({ points, sites, nameOf, onOpen, onMove, onLoaded }) => {
  const [map, setMap] = useState();
  const index = useRef();
  const [initialRegion] = useState(() => regionOfBounds(boundsAround([...points, ...sites])));

  // The library rebuilds its index whenever its children are new.
  const markers = useMemo(() => {
    const zoomInOn = async (center) => {
      const { zoom } = await map.getCamera();
      map.animateCamera({ center, zoom: zoom + ZOOM_STEP });
    };
    const pointMarker = (point) => {
      const { id, count, color, ...place } = point;
      const colorCounts = colorCountsOf(point);
      const coordinate = coordinateOf(place);
      // Google draws a marker's view once, so one with new colours needs a new key.
      const key = JSON.stringify([id ?? coordinate, colorCounts]);
      return id ? (
        <Marker
          key={key}
          coordinate={coordinate}
          anchor={MIDDLE}
          colorCounts={colorCounts}
          accessibilityLabel={nameOf(point)}
          onPress={() => onOpen?.(id)}
        >
          <Dot color={color} />
        </Marker>
      ) : (
        countMarker({ key, coordinate, count, colorCounts, onPress: () => zoomInOn(coordinate) })
      );
    };
    const siteMarker = (site) => (
      <Marker
        key={`${site.name} ${site.lat} ${site.lng}`}
        coordinate={coordinateOf(site)}
        title={site.name}
        accessibilityLabel={site.name}
        cluster={false}
      />
    );
    return [...points.map(pointMarker), ...sites.map(siteMarker)];
  }, [map, points, sites, nameOf, onOpen]);

  // The library counts markers, but one marker may stand for many submissions.
  const drawCluster = ({ id, geometry, onPress }) => {
    const leaves = index.current.getLeaves(id, Infinity);
    const colorCounts = leaves
      .map(({ properties }) => properties.colorCounts)
      .reduce(addColorCounts);
    const count = Object.values(colorCounts).reduce((sum, one) => sum + one);
    const [lng, lat] = geometry.coordinates;
    return countMarker({
      key: JSON.stringify([id, colorCounts]),
      coordinate: coordinateOf({ lat, lng }),
      count,
      colorCounts,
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
});

export default PointMap;
