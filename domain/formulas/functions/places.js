import { round } from '../arithmetic.js';
import { define } from './define.js';

// The radius that ODK uses, so that our distances and areas agree with its own.
const EARTH_RADIUS_M = 6_378_100;

/** Points are written "lat lng altitude accuracy", and a line or shape joins them with ";". */
const pointsIn = (texts) =>
  texts
    .flatMap((text) => text.split(';'))
    .filter((text) => text.trim())
    .map((text) => {
      const [lat, lng] = text
        .trim()
        .split(/\s+/)
        .map((degrees) => (degrees * Math.PI) / 180);
      return { lat, lng };
    });

/** Adds up `measure(from, to)` along a line. */
const along = (points, measure) =>
  points.slice(1).reduce((total, to, at) => total + measure(points[at], to), 0);

const around = (points, measure) => along([...points, ...points.slice(0, 1)], measure);

const arc = (from, to) => {
  const across = Math.cos(from.lat) * Math.cos(to.lat) * Math.sin((to.lng - from.lng) / 2) ** 2;
  return 2 * Math.asin(Math.sqrt(Math.sin((to.lat - from.lat) / 2) ** 2 + across));
};

const distance = (...lists) => {
  const points = pointsIn(lists.flat());
  // A point that has not been taken yet is not at a distance of 0.
  return points.length < Math.max(2, lists.length)
    ? NaN
    : round(along(points, arc) * EARTH_RADIUS_M, 2);
};

const area = (texts) => {
  const strip = (from, to) => (to.lng - from.lng) * (2 + Math.sin(from.lat) + Math.sin(to.lat));
  return round(Math.abs((around(pointsIn(texts), strip) * EARTH_RADIUS_M ** 2) / 2), 2);
};

/** A point is inside a shape if a line drawn east from it crosses an odd number of sides. */
const geofence = (text, shape) => {
  const [{ lat, lng } = {}] = pointsIn([text]);
  const crosses = (from, to) =>
    from.lat > lat !== to.lat > lat &&
    lng < from.lng + ((to.lng - from.lng) * (lat - from.lat)) / (to.lat - from.lat);
  return around(pointsIn(shape), crosses) % 2 === 1;
};

export default {
  distance: define('number', 'texts texts*', distance),
  area: define('number', 'texts', area),
  geofence: define('yesno', 'text texts', geofence),
};
