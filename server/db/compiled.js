import { hash } from 'node:crypto';
import { CompiledQuery } from 'kysely';
import { LruMap } from 'toad-cache';
import { isPostgres } from './dialect.js';

const KEPT_SHAPES = 100;
const KEPT_NAMES = 1000;

const names = new LruMap(KEPT_NAMES);

/** A name for the SQL of a query that was compiled once, and undefined for any other. */
export const nameOfCompiled = (sql) => names.get(sql);

/** Stands in a query for the value that each run finds at this place in its inputs. */
class Slot {
  constructor(path) {
    this.path = path;
  }

  valueIn(inputs) {
    let value = inputs;
    for (const key of this.path) value = value[key];
    return value;
  }
}

const isSingle = (input) => typeof input !== 'object' || input === null;

const slotsFor = (input, path = []) => {
  if (isSingle(input)) return new Slot(path);
  const inner = (key) => slotsFor(input[key], [...path, key]);
  if (Array.isArray(input)) return input.map((_, index) => inner(index));
  return Object.fromEntries(Object.keys(input).map((key) => [key, inner(key)]));
};

const shapeOf = (input) => {
  if (isSingle(input)) return '';
  return Array.isArray(input) ? `${input.length}[${shapeOf(input[0])}]` : Object.keys(input).join();
};

/**
 * Makes `run(db, ...inputs) → rows` for a query that runs so often that writing its SQL would cost
 * more than running it. An input is a value, a list of values or a list of like rows. `build` runs
 * once for each length of the lists, and gets stand-ins: it can place values, but not look at them.
 */
export const compiledOnce = (build) => {
  const queries = new LruMap(KEPT_SHAPES);
  return async (db, ...inputs) => {
    const shape = `${isPostgres(db)} ${inputs.map(shapeOf).join(' ')}`;
    if (!queries.get(shape)) {
      const { sql, parameters } = build(db, ...slotsFor(inputs)).compile();
      queries.set(shape, { query: CompiledQuery.raw(sql), slots: parameters });
      names.set(sql, hash('sha256', sql, 'base64url'));
    }
    const { query, slots } = queries.get(shape);
    const parameters = slots.map((slot) => (slot instanceof Slot ? slot.valueIn(inputs) : slot));
    return (await db.executeQuery({ ...query, parameters })).rows;
  };
};
