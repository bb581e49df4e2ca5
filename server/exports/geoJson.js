/** The places of the `lng` and `lat` cells of each GPS question, in the table's order. */
const pointCellsOf = (columns) => {
  const placeOf = (wanted, name) =>
    columns.findIndex(({ key, part }) => key === wanted && part === name);
  return columns
    .filter(({ part }) => part === 'lat')
    .map(({ key }) => [placeOf(key, 'lng'), placeOf(key, 'lat')]);
};

/**
 * A feature for each row of cells, at its first point. One with no point has a null geometry, so
 * that counts agree with the table's. Only exported columns are read, so no personal place leaks.
 */
export const geoJsonFeatures = (rows, columns) => {
  const points = pointCellsOf(columns);
  const names = columns.map(({ heading }) => JSON.stringify(heading));
  const featureOf = (cells) => {
    const coordinates = points.find(([lng]) => cells[lng] !== null)?.map((at) => cells[at]);
    const geometry = JSON.stringify(coordinates ? { type: 'Point', coordinates } : null);
    // An object would move headings that are numbers to the front.
    const properties = cells.map((cell, at) => `${names[at]}:${JSON.stringify(cell)}`);
    return `{"type":"Feature","geometry":${geometry},"properties":{${properties}}}`;
  };
  return rows.map(featureOf).join(',\n');
};

/** A whole GeoJSON file, from the `chunks` of its features. */
export async function* featureCollection(chunks) {
  yield '{"type":"FeatureCollection","features":[\n';
  let separator = '';
  for await (const chunk of chunks) {
    if (chunk) {
      yield separator + chunk;
      separator = ',\n';
    }
  }
  yield '\n]}\n';
}
