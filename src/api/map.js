/** A project's points as GeoJSON, by `bbox` and the list's filters, with a `legend` for `colorBy`. */
export const mapPoints = {
  name: 'map.points',
  follows: ['submissions', 'projects'],
  // Every move of a crowded map would leave another copy.
  cache: false,
  request: ({ projectId, ...params }) => ({ url: `/projects/${projectId}/map`, params }),
};

export const serverConfig = { name: 'config', follows: [], request: () => ({ url: '/config' }) };
