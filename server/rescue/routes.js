import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { newSubmission } from '../submissions/schemas.js';
import { deliverCorrection, deliverRecord } from './delivery.js';

// The largest record, and its five photos in base64.
const MAX_BODY_BYTES = 12_000_000;

const photos = {
  type: 'object',
  additionalProperties: is.text,
  description: 'Base64 by file name',
};
const response = { 200: is.record({ id: is.id, repeated: is.flag }) };

export default async (app) => {
  app.post('/submissions/rescue', {
    config: needs('review', inProjectOf('forms', 'body.formId')),
    bodyLimit: MAX_BODY_BYTES,
    schema: {
      summary: "Deliver a record from another person's file of unsent work",
      body: {
        ...newSubmission,
        required: [...newSubmission.required, 'id', 'authorId'],
        properties: { ...newSubmission.properties, authorId: is.id, photos },
      },
      response,
    },
    handler: (request) => deliverRecord(app, request),
  });

  app.post('/submissions/:id/rescue', {
    config: needs('review', inProjectOf('submissions')),
    bodyLimit: MAX_BODY_BYTES,
    schema: {
      summary: "Deliver a correction from another person's file of unsent work",
      params: is.byId,
      body: is.object({ authorId: is.id, answers: is.anyObject }, { photos }),
      response,
    },
    handler: (request) => deliverCorrection(app, request),
  });
};
