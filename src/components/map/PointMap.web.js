import { APIProvider, Map as GoogleMap, Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useMemo, useState } from 'react';
import Supercluster from 'supercluster';
import { t } from '../../i18n';
import { colors } from '../../themes';
import { bboxOf, boundsAround } from './bounds';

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

const indexOf = (points) =>
  new Supercluster({
    radius: 80,
    maxZoom: 19,
    map: ({ count }) => ({ count }),
    reduce: (sum, { count }) => Object.assign(sum, { count: sum.count + count }),
  }).load(
    points.map(({ id, count = 1, lat, lng }) => ({
      type: 'Feature',
      properties: { id, count },
      geometry: { type: 'Point', coordinates: [lng, lat] },
    })),
  );

const Clusters = ({ points, view, onOpen }) => {
  const map = useMap();
  const index = useMemo(() => indexOf(points), [points]);
  return index.getClusters(bboxOf(view.bounds), view.zoom).map(({ geometry, properties }) => {
    const { id, count } = properties;
    const [lng, lat] = geometry.coordinates;
    const center = { lat, lng };
    return id ? (
      <Marker key={id} position={center} title={t('map.point')} onClick={() => onOpen?.(id)} />
    ) : (
      <Marker
        key={`${lat} ${lng}`}
        position={center}
        title={t('map.pointCount', { count })}
        icon={dot(colors.ink, 22)}
        label={{ text: String(count), color: colors.page }}
        onClick={() => map.moveCamera({ center, zoom: view.zoom + ZOOM_STEP })}
      />
    );
  });
};

/**
 * A Google map of `sites` and of clustered `points`, each `{ lat, lng }` with a submission's `id`,
 * or the `count` of those that it stands for.
 */
const PointMap = ({ apiKey, points, sites, onOpen, onMove, onLoaded, onFailed }) => {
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
        {view && <Clusters points={points} view={view} onOpen={onOpen} />}
        {sites.map(({ name, lat, lng }) => (
          <Marker
            key={`${name} ${lat} ${lng}`}
            position={{ lat, lng }}
            title={name}
            icon={dot(colors.good, 10)}
          />
        ))}
      </GoogleMap>
    </APIProvider>
  );
};

export default PointMap;
