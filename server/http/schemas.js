import { MAX_NAME_LENGTH, MAX_PAGE_SIZE } from '../../domain/limits.js';
import { ROLES } from '../../domain/roles.js';

export const text = { type: 'string' };
export const number = { type: 'number' };
export const flag = { type: 'boolean' };
export const count = { type: 'integer', minimum: 0, maximum: 2 ** 31 - 1 };
export const id = { type: 'string', format: 'uuid' };
export const date = { type: 'string', format: 'date' };
export const timestamp = { type: 'string', format: 'date-time' };
export const name = { type: 'string', pattern: '\\S', maxLength: MAX_NAME_LENGTH };
export const emailAddress = { type: 'string', format: 'email-address' };
export const anyObject = { type: 'object' };

export const oneOf = (values) => ({ type: 'string', enum: values });
export const role = oneOf(ROLES);
export const orNull = (schema) => ({ ...schema, nullable: true });
export const listOf = (items, limits) => ({ type: 'array', items, ...limits });

/** An object with required properties and optional ones. Any others are dropped from a request. */
export const object = (required, optional) => ({
  type: 'object',
  required: Object.keys(required),
  properties: { ...required, ...optional },
  additionalProperties: false,
});

/** A record in a reply, which may gain properties. */
export const record = (properties) => ({ type: 'object', properties });

export const byId = object({ id });

/** The query string of a list: its filters, and where the page starts. */
export const listQuery = (filters) =>
  object(
    {},
    { ...filters, cursor: text, limit: { type: 'integer', minimum: 1, maximum: MAX_PAGE_SIZE } },
  );

export const pageOf = (item) => record({ items: listOf(item), next: orNull(text) });

/** The replies of a create that may be sent twice. */
export const createdOrRepeated = (schema) => ({ 201: schema, 200: schema });

/** A reply that is not JSON. */
export const fileOf = (contentType) => ({
  content: { [contentType]: { schema: { type: 'string', format: 'binary' } } },
});
