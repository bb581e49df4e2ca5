/** About 500 m, so that a lone point is shown with its surroundings. */
const LEAST_MARGIN = 0.005;
const WORLD = { west: -180, south: -60, east: 180, north: 75 };

const clamp = (value, limit) => Math.max(-limit, Math.min(limit, value));

const spanOf = (values, limit) => {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max((most - least) / 8, LEAST_MARGIN);
  return [clamp(least - margin, limit), clamp(most + margin, limit)];
};

/** A view that holds all these points. */
export const boundsAround = (points) => {
  if (points.length === 0) return WORLD;
  const [west, east] = spanOf(
    points.map(({ lng }) => lng),
    180,
  );
  const [south, north] = spanOf(
    points.map(({ lat }) => lat),
    85,
  );
  return { west, south, east, north };
};

/** A view as GeoJSON orders it. West lies beyond east when it crosses the 180th meridian. */
export const bboxOf = ({ west, south, east, north }) => [west, south, east, north];

/** The view that react-native-maps describes by its centre and its size. */
export const boundsOfRegion = ({ latitude, longitude, latitudeDelta, longitudeDelta }) => {
  const wrap = (lng) => (Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng);
  const width = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: wrap(longitude - width / 2),
    south: clamp(latitude - latitudeDelta / 2, 90),
    east: wrap(longitude + width / 2),
    north: clamp(latitude + latitudeDelta / 2, 90),
  };
};

export const regionOfBounds = ({ west, south, east, north }) => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});
