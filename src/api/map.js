/** A project's points as GeoJSON, by `bbox`, `formId`, `status`, `from` and `to`. */
export const mapPoints = {
  name: 'map.points',
  follows: ['submissions', 'projects'],
  // Without a connection there are no tiles to draw them on.
  cache: false,
  request: ({ projectId, ...params }) => ({ url: `/projects/${projectId}/map`, params }),
};

export const serverConfig = { name: 'config', follows: [], request: () => ({ url: '/config' }) };
