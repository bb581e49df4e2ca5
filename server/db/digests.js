import { setImmediate as nextTurn } from 'node:timers/promises';
import { LruMap } from 'toad-cache';
import { importOrEndThread } from '../threads.js';

// A digest is what a recipe makes of a query's rows, in whichever thread the database puts them.

const KEPT_RECIPES = 8;
const recipes = new LruMap(KEPT_RECIPES);

/**
 * A recipe that calls a module's default export with the rows and `given`. It is text, which goes
 * to a thread with every page far faster than a wide form's columns would as objects.
 */
export const recipeOf = (moduleUrl, given) => JSON.stringify({ moduleUrl, given });

export const follow = async (recipe, rows) => {
  if (!recipes.get(recipe)) recipes.set(recipe, JSON.parse(recipe));
  const { moduleUrl, given } = recipes.get(recipe);
  return (await importOrEndThread(moduleUrl)).default(rows, given);
};

/** What a caller needs of the rows in order to ask for the next ones. */
export const endOf = (rows) => ({ count: rows.length, last: rows.at(-1) });

/** Makes `digest(query, recipe, onEnd)` for a database whose rows arrive in this thread. */
export const digestHere = (db) => async (query, recipe, onEnd) => {
  const { rows } = await db.executeQuery(query.compile());
  onEnd(endOf(rows));
  // Lets the next query leave, and other requests in.
  await nextTurn();
  // The pg driver's array outlives its use, and would carry every row into V8's old generation.
  return follow(recipe, rows.splice(0));
};
