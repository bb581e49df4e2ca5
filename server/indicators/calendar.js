import messages from '../../domain/indicators/messages.js';
import { periodOf } from '../../domain/indicators/periods.js';
import { refuseProblems } from '../errors.js';
import { reflagClocks } from '../submissions/clock.js';
import { startRecounts } from './counts.js';
import { findIndicators, stampFigures } from './stored.js';
import { hasEnteredValues } from './values.js';

const CALENDAR = ['startDate', 'endDate', 'timeZone', 'yearStartMonth'];

const refuse = (problems) => refuseProblems('invalid_project', messages, problems);

/** Values and targets that were typed for one year cannot be moved to another. */
const requirePeriodsFree = async (trx, indicators, yearStartMonth) => {
  for (const indicator of indicators) {
    const start = periodOf(indicator, indicator.project.startDate);
    const isMoved = periodOf({ ...indicator, yearStartMonth }, start) !== start;
    if (isMoved && (indicator.targets.length > 0 || (await hasEnteredValues(trx, indicator.id)))) {
      refuse({ yearStartMonth: { code: 'yearHasValues', params: { name: indicator.name } } });
    }
  }
};

/**
 * Follows a stored change to a project. Its time zone, the start of its year, and the clock flags
 * that hang on its start date decide each record's period.
 */
export const followCalendar = async (trx, before, after) => {
  const hasChanged = (property) => after[property] !== before[property];
  if (!CALENDAR.some(hasChanged)) return;
  const moved = ['timeZone', 'yearStartMonth'].find(hasChanged);
  if (moved && before.closedThrough) refuse({ [moved]: { code: 'calendarClosed' } });

  const indicators = await findIndicators(trx, 'projectId', [before.id]);
  const earlier = indicators.map((one) => ({ ...one, yearStartMonth: before.yearStartMonth }));
  await requirePeriodsFree(trx, earlier, after.yearStartMonth);
  const isReflagged =
    ['timeZone', 'startDate'].some(hasChanged) && (await reflagClocks(trx, before, after)) > 0;
  if (moved || isReflagged) await startRecounts(trx, indicators, earlier);
  await stampFigures(trx, before.id);
};
