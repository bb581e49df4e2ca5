import { oncePerObject } from '../memoize.js';

const EARTH_RADIUS_M = 6_371_000;
const DEGREES = '(-?\\d{1,3}(?:\\.\\d+)?)';
// A GPS answer is saved as "lat lng altitude accuracy". A sheet may have just the first two.
const SAVED_POINT = new RegExp(`^${DEGREES} ${DEGREES} -?[\\d.]+ [\\d.]+$`);
const TYPED_POINT = /^(-?\d{1,2}\.\d{3,})[,;\s]+(-?\d{1,3}\.\d{3,})$/;

const pointAt = (...texts) => {
  const [lat, lng] = texts.map((text) => (text ? Number(text.replace(',', '.')) : NaN));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : undefined;
};

/** The `{ lat, lng }` that a property's value is, if any. Whole numbers alone are a phone number. */
export const pointIn = (text) => {
  const [, lat, lng] =
    (text.includes('.') && SAVED_POINT.exec(text)) || TYPED_POINT.exec(text) || [];
  return pointAt(lat, lng);
};

/** Where an entry is: its first property that is a point, or else its latitude and longitude. */
export const pointOf = oncePerObject(({ properties }) => {
  const named = (pattern) => properties[Object.keys(properties).find((name) => pattern.test(name))];
  return (
    Object.values(properties).map(pointIn).find(Boolean) ??
    pointAt(named(/(^|_)lat(itude)?$/i), named(/(^|_)(lng|lon|long|longitude)$/i))
  );
});

const radians = (degrees) => (degrees * Math.PI) / 180;

export const metresBetween = (from, to) => {
  const half = (name) => Math.sin(radians(to[name] - from[name]) / 2) ** 2;
  const across = Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * half('lng');
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(half('lat') + across));
};

/** Entries from the nearest to a point. Those with no place come last. */
export const nearestFirst = (entries, here) =>
  entries
    .map((entry) => [
      entry,
      pointOf(entry) ? metresBetween(here, pointOf(entry)) : Number.MAX_VALUE,
    ])
    .sort((one, other) => one[1] - other[1])
    .map(([entry]) => entry);
