import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { colors, sizes, space } from '../../themes';
import ChoiceSheet from '../ChoiceSheet';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import { bboxOf, boundsAround } from './bounds';
import { boundsOf, cameraOn, centredOn, MAX_ZOOM, pixelOf, TILE, zoomed } from './camera';
import { clusterIndexOf, RING_SIZE } from './clusters';
import { Dot, Ring } from './Marks';
import { Grid, Landmarks } from './PlotGround';
import useGestures from './useGestures';

const CLUSTERING = { radius: RING_SIZE, extent: TILE, maxZoom: MAX_ZOOM };
const ZOOM_STEP = 2;
const SETTLED_MS = 300;

const Plot = ({ size, points, sites, nameOf, onOpen, onMove }) => {
  // Until the user moves it, the view follows the points.
  const [moved, setMoved] = useState();
  const [stacked, setStacked] = useState();
  const whole = useMemo(
    () => cameraOn(boundsAround([...points, ...sites]), size),
    [points, sites, size],
  );
  const index = useMemo(() => clusterIndexOf(points, CLUSTERING), [points]);
  const camera = { ...whole, ...moved, ...size };
  const move = (change) => setMoved((before) => change({ ...whole, ...before, ...size }));
  const { isTap, ...gestures } = useGestures(move);

  const settle = useEffectEvent(() => onMove?.(moved && boundsOf(camera, RING_SIZE)));
  useEffect(() => {
    const timer = setTimeout(() => settle(), moved ? SETTLED_MS : 0);
    return () => clearTimeout(timer);
  }, [moved, size]);

  const enter = (place, clusterId) => {
    const apart = clusterId === undefined ? 0 : index.getClusterExpansionZoom(clusterId);
    if (apart <= MAX_ZOOM)
      move(() => centredOn(camera, place, Math.max(apart, camera.zoom + ZOOM_STEP)));
    else setStacked(index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.point));
  };

  const drawMarker = ({ id: clusterId, geometry, properties: { point, count, colorCounts } }) => {
    const place = { lng: geometry.coordinates[0], lat: geometry.coordinates[1] };
    const style = [styles.marker, pixelOf(camera, place)];
    return point?.id ? (
      <Touchable
        key={point.id}
        label={nameOf(point)}
        style={style}
        onPress={() => isTap() && onOpen?.(point.id)}
      >
        <Dot color={point.color} />
      </Touchable>
    ) : (
      <Touchable
        key={`${place.lat} ${place.lng}`}
        label={t('map.pointCount', { count })}
        style={style}
        onPress={() => isTap() && enter(place, clusterId)}
      >
        <Ring {...{ count, colorCounts }} />
      </Touchable>
    );
  };

  return (
    <>
      <View
        role='group'
        aria-label={t('map.plot')}
        tabIndex={0}
        style={styles.ground}
        {...gestures}
      >
        <Grid camera={camera} />
        <Landmarks {...{ camera, sites }} />
        {index.getClusters(bboxOf(boundsOf(camera, RING_SIZE / 2)), camera.zoom).map(drawMarker)}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon='add'
          label={t('map.zoomIn')}
          onPress={() => move((now) => zoomed(now, 1))}
        />
        <IconButton
          icon='remove'
          label={t('map.zoomOut')}
          onPress={() => move((now) => zoomed(now, -1))}
        />
        <IconButton
          icon='zoom-out-map'
          label={t('map.showAll')}
          onPress={() => setMoved(undefined)}
        />
      </View>
      {stacked && (
        <ChoiceSheet
          title={t('map.atThisSpot')}
          options={stacked
            .filter(({ id }) => id)
            .map((point) => ({ value: point.id, label: nameOf(point) }))}
          onChange={(id) => onOpen?.(id)}
          onClose={() => setStacked(undefined)}
        />
      )}
    </>
  );
};

/** Points and sites drawn to scale, with no tiles and so no request. It takes the props of PointMap. */
const PlotMap = (props) => {
  const [size, setSize] = useState({ width: 360, height: 360 });
  // A page that is covered by another has no size.
  const measure = ({
    nativeEvent: {
      layout: { width, height },
    },
  }) => width * height > 0 && setSize({ width, height });
  return (
    <View style={styles.frame} onLayout={measure}>
      <Plot size={size} {...props} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.quietTint },
  ground: { flex: 1, overflow: 'hidden', touchAction: 'none', userSelect: 'none' },
  marker: {
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    margin: -RING_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  controls: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.grid,
    borderRadius: sizes.corner,
    backgroundColor: colors.page,
  },
});

export default PlotMap;
