import { setImmediate as nextTurn } from 'node:timers/promises';
import { LruMap } from 'toad-cache';
import { todayOf } from '../../domain/calendar.js';
import { standingOf } from '../../domain/indicators/actual.js';
import { isOfEvents } from '../../domain/indicators/definition.js';
import { progressOf } from '../../domain/indicators/progress.js';
import { readTotals } from './results.js';
import { findIndicators, readWhereIn } from './stored.js';

const KEPT_PROJECTS = 1000;

// Lists of projects and portfolios need every indicator's actual, but none of its periods. An actual
// holds until the project's figures are stamped again, or the month ends.
const remembered = new LruMap(KEPT_PROJECTS);

/** An indicator's progress today, from its results. */
export const progressToday = (results) => {
  const today = todayOf(results.project);
  return progressOf(results, standingOf(results, today), results.project, today);
};

const readStandings = async (db, indicators) =>
  (await readTotals(db, indicators)).map((results, index) => {
    const { values, tallies, closedSpans, rows, ...judged } = results;
    const { figure, ...standing } = standingOf(results, todayOf(results.project));
    return { stored: indicators[index], judged, standing };
  });

const standingsIn = async (db, project, stamp) => {
  const key = `${stamp} ${todayOf(project).slice(0, 7)}`;
  const known = remembered.get(project.id);
  if (known?.key !== key) {
    // After a restart, a long list of projects lets other requests in between them.
    await nextTurn();
    const standings = await readStandings(db, await findIndicators(db, 'projectId', [project.id]));
    remembered.set(project.id, { key, standings });
    return standings;
  }
  // The zeros of events also go when a record arrives for review, which stamps nothing.
  const events = known.standings.filter(({ judged }) => isOfEvents(judged));
  const fresh = await readStandings(
    db,
    events.map(({ stored }) => stored),
  );
  return known.standings.map((one) => fresh[events.indexOf(one)] ?? one);
};

/** Every indicator of these projects with its `progress`, as lists by project id. */
export const readProgress = async (db, projects) => {
  const query = db.selectFrom('figureStamps').selectAll();
  const rows = await readWhereIn(
    query,
    'projectId',
    projects.map(({ id }) => id),
  );
  const stamps = new Map(rows.map(({ projectId, stamp }) => [projectId, stamp]));
  const lists = new Map();
  for (const project of projects) {
    const today = todayOf(project);
    const withProgress = ({ judged, standing }) => ({
      indicator: judged,
      ...progressOf(judged, standing, project, today),
    });
    lists.set(
      project.id,
      (await standingsIn(db, project, stamps.get(project.id))).map(withProgress),
    );
  }
  return lists;
};
