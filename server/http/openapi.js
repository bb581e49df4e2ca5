import swagger from '@fastify/swagger';
import { PUBLIC } from '../access/permissions.js';
import { description, version } from '../package.js';
import { anyObject, record, text } from './schemas.js';

const refusal = {
  description: 'A refusal or a failure',
  ...record({ error: record({ code: text, message: text, fields: anyObject }) }),
};

const withAccess = ({ schema, url, route }) => {
  const { permission } = route.config;
  return {
    url,
    schema: {
      tags: [url.split(/[/.]/)[1]],
      ...schema,
      response: { ...schema.response, default: refusal },
      security: permission === PUBLIC ? [] : [{ bearer: [] }],
      'x-permission': permission,
    },
  };
};

/** Builds the OpenAPI document from the routes' own schemas and permissions. */
export const describeRoutes = (app) =>
  app.register(swagger, {
    openapi: {
      info: { title: 'Fieldframe', description, version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: withAccess,
  });
