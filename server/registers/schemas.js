import { FREQUENCIES } from '../../domain/calendar.js';
import { MAX_TEXT_LENGTH } from '../../domain/limits.js';
import { table } from '../forms/schemas.js';
import * as is from '../http/schemas.js';

const mapOf = (additionalProperties) => ({ type: 'object', additionalProperties });
const value = { ...is.text, maxLength: MAX_TEXT_LENGTH };
const label = { ...value, pattern: '\\S' };

export const frequency = is.oneOf(FREQUENCIES);
export const revision = { type: 'integer', minimum: 0, maximum: Number.MAX_SAFE_INTEGER };

export const sheet = is.object(table, {
  labelColumn: is.orNull(is.text),
  matchColumn: is.orNull(is.text),
});

export const imported = is.record({ added: is.count, updated: is.count, unchanged: is.count });

export const settings = is.object(
  {},
  {
    name: is.name,
    personal: is.listOf(is.text),
    areaProperty: is.orNull(is.text),
    areas: mapOf(is.orNull(is.listOf(value, { maxItems: 1000 }))),
    due: mapOf({ type: 'string', nullable: true, enum: [...FREQUENCIES, null] }),
  },
);

export const register = is.record({
  id: is.id,
  projectId: is.id,
  name: is.text,
  key: is.text,
  properties: is.listOf(is.text),
  personal: is.listOf(is.text),
  entryCount: is.orNull(is.count),
  forms: is.listOf(is.anyObject),
  areaProperty: is.orNull(is.text),
  areas: is.anyObject,
  revision,
});

export const entryParams = is.object({ id: is.id, entryId: is.id });

export const newEntry = is.object({ label }, { id: is.id, properties: mapOf(value) });

export const entryEdit = is.object(
  {},
  { label, properties: mapOf(value), seen: mapOf(is.text), archived: is.flag, keep: is.flag },
);

export const entry = is.record({
  id: is.id,
  label: is.text,
  properties: is.anyObject,
  state: is.text,
  visits: is.anyObject,
  flags: is.listOf(is.anyObject),
});

/** Writes to entries reply with no values, since a stored reply would outlast an erasure. */
export const written = is.record({ id: is.id });
