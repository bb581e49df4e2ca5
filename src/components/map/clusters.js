import Supercluster from 'supercluster';

/** How many points of each colour a point stands for. */
export const colorCountsOf = ({ color, colorCounts }) => colorCounts ?? { [color]: 1 };

export const addColorCounts = (one, other) => ({
  ...one,
  ...Object.fromEntries(Object.entries(other).map(([color, n]) => [color, n + (one[color] ?? 0)])),
});

/** An index whose features have a `count` and `colorCounts`, and a lone one its `point`. */
export const clusterIndexOf = (points, options) =>
  new Supercluster({
    ...options,
    map: ({ count, colorCounts }) => ({ count, colorCounts }),
    reduce: (sum, { count, colorCounts }) =>
      Object.assign(sum, {
        count: sum.count + count,
        colorCounts: addColorCounts(sum.colorCounts, colorCounts),
      }),
  }).load(
    points.map((point) => ({
      type: 'Feature',
      properties: { point, count: point.count ?? 1, colorCounts: colorCountsOf(point) },
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );

export const RING_SIZE = 48;
const RING = { cx: RING_SIZE / 2, cy: RING_SIZE / 2, r: 20, strokeWidth: 7 };

/** A cluster's ring, as the attributes of an SVG circle for each colour's arc. */
export const arcsOf = (colorCounts, count) => {
  const round = 2 * Math.PI * RING.r;
  let start = 0;
  return Object.entries(colorCounts)
    .sort()
    .map(([stroke, own]) => {
      const length = (round * own) / count;
      start += length;
      return {
        ...RING,
        stroke,
        strokeDasharray: `${length} ${round}`,
        strokeDashoffset: length - start,
      };
    });
};

/** A count that fits in a ring. */
export const shortCount = (count) =>
  count < 10_000 ? String(count) : `${Math.round(count / 1000)}k`;
