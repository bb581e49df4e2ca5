import { needs } from '../access/permissions.js';
import { inProject } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { findMatches, keysOf, needsScan } from '../submissions/matching.js';
import { filters } from '../submissions/schemas.js';
import { COLUMN_NAMED, groupByAnswer } from './legend.js';
import { readBox } from './points.js';

const colorBy = { ...is.text, description: "meta/status, meta/submittedBy, or a choice's key" };

export default async (app) => {
  app.get('/projects/:id/map', {
    config: needs('viewProject', inProject()),
    schema: {
      summary: 'Submission points as GeoJSON, without the rejected unless `status` asks for them',
      params: is.byId,
      querystring: is.object({}, { bbox: is.text, colorBy, ...filters }),
      response: { 200: is.record({ type: is.text, features: is.listOf(is.anyObject) }) },
    },
    handler: async ({ userId, params, query: { bbox, ...query } }) => {
      const box = bbox && readBox(bbox);
      const wanted = { ...query, projectId: params.id, onMap: true };
      const column = COLUMN_NAMED.get(query.colorBy);
      const isByAnswer = query.colorBy && !column;
      const keys =
        isByAnswer || needsScan(query) ? keysOf(await findMatches(app, userId, wanted)) : undefined;
      const grouping = isByAnswer
        ? { groups: await groupByAnswer(app, wanted, keys) }
        : column && { column };
      return app.threads.run('readMap', userId, { ...wanted, box, keys, grouping });
    },
  });
};
