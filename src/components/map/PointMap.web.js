import { APIProvider, Map as GoogleMap, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useMemo, useState } from 'react';
import { t } from '../../i18n';
import { colors } from '../../themes';
import { bboxOf, boundsAround } from './bounds';
import { arcsOf, clusterIndexOf, RING_SIZE, shortCount } from './clusters';

const ZOOM_STEP = 2;
const CIRCLE = 'M -1 0 a 1 1 0 1 0 2 0 a 1 1 0 1 0 -2 0';

const dot = (fillColor, scale) => ({
  path: CIRCLE,
  scale,
  fillColor,
  fillOpacity: 1,
  strokeColor: colors.page,
  strokeWeight: 2,
});

const CLUSTERING = { radius: 80, maxZoom: 19 };

const ring = ({ colorCounts, count }) => {
  const circleOf = ({ cx, cy, r, stroke, strokeWidth, strokeDasharray, strokeDashoffset }, at) =>
    `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${at ? 'none' : colors.page}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}" stroke-dashoffset="${strokeDashoffset}"/>`;
  const circles = arcsOf(colorCounts, count).map(circleOf).join('');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${RING_SIZE}" height="${RING_SIZE}">${circles}</svg>`;
  return {
    url: `data:image/svg+xml,${encodeURIComponent(svg)}`,
    anchor: new window.google.maps.Point(RING_SIZE / 2, RING_SIZE / 2),
  };
};

const Clusters = ({ points, view, nameOf, onOpen }) => {
  const map = useMap();
  const index = useMemo(() => clusterIndexOf(points, CLUSTERING), [points]);
  return index.getClusters(bboxOf(view.bounds), view.zoom).map(({ geometry, properties }) => {
    const { point, count } = properties;
    const [lng, lat] = geometry.coordinates;
    const center = { lat, lng };
    return point?.id ? (
      <Marker
        key={point.id}
        position={center}
        title={nameOf(point)}
        icon={dot(point.color, 9)}
        onClick={() => onOpen?.(point.id)}
      />
    ) : (
      <Marker
        key={`${lat} ${lng}`}
        position={center}
        title={t('map.pointCount', { count })}
        icon={ring(properties)}
        label={{ text: shortCount(count), color: colors.ink, fontSize: '12px' }}
        onClick={() => map.moveCamera({ center, zoom: view.zoom + ZOOM_STEP })}
      />
    );
  });
};

/**
 * A Google map of `sites`, as pins, and of clustered `points`: `MapPoint`s with a `color` or `colorCounts`.
 */
const PointMap = ({ apiKey, points, sites, nameOf, onOpen, onMove, onLoaded, onFailed }) => {
  const [view, setView] = useState(null);

  // Google reports a refused key only by calling this global.
  useEffect(() => {
    window.gm_authFailure = onFailed;
  }, [onFailed]);

  const settle = ({ map }) => {
    const bounds = map.getBounds().toJSON();
    setView({ bounds, zoom: Math.round(map.getZoom()) });
    onMove?.(bounds);
  };

  return (
    <APIProvider apiKey={apiKey} onError={onFailed} disableUsageAttribution>
      <GoogleMap
        defaultBounds={boundsAround([...points, ...sites])}
        streetViewControl={false}
        clickableIcons={false}
        onTilesLoaded={onLoaded}
        onIdle={settle}
        style={{ flex: 1 }}
      >
        {view && <Clusters {...{ points, view, nameOf, onOpen }} />}
        {sites.map(({ name, lat, lng }) => (
          <Marker key={`${name} ${lat} ${lng}`} position={{ lat, lng }} title={name} />
        ))}
      </GoogleMap>
    </APIProvider>
  );
};

export default PointMap;
