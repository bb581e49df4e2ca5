import Refusal from '../xlsform/Refusal.js';

const POINTS_OF = {
  Point: (coordinates) => [coordinates],
  LineString: (coordinates) => coordinates,
  Polygon: ([outline]) => outline,
};

/** As ODK writes one: latitude, longitude, altitude and accuracy. It knows no other shapes. */
const geometryTextOf = (geometry) =>
  Object.hasOwn(POINTS_OF, geometry?.type)
    ? POINTS_OF[geometry.type](geometry.coordinates)
        .map(([lng, lat]) => `${lat} ${lng} 0 0`)
        .join('; ')
    : '';

const textOf = (value) =>
  typeof value === 'object' && value !== null ? JSON.stringify(value) : String(value ?? '').trim();

/** A FeatureCollection as a table: each feature's `id`, its properties and its `geometry`. */
export const readGeoJson = (text) => {
  try {
    const records = JSON.parse(text).features.map(({ id, properties, geometry }) => ({
      ...properties,
      ...(id !== undefined && { id }),
      geometry: geometryTextOf(geometry),
    }));
    const columns = [...new Set(records.flatMap(Object.keys))];
    const cellOf = (record, column) =>
      Object.hasOwn(record, column) ? textOf(record[column]) : '';
    return { columns, rows: records.map((record) => columns.map((name) => cellOf(record, name))) };
  } catch {
    throw new Refusal('notGeoJson');
  }
};
