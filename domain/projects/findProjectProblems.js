import { isCalendarDate, isTimeZone } from '../calendar.js';

export const PROJECT_STATUSES = ['planned', 'active', 'closed'];

const problem = (code, params) => ({ code, params });

const withoutBlanks = (problems) =>
  Object.fromEntries(Object.entries(problems).filter(([, found]) => found));

const rangeProblem = (value, max) =>
  !(typeof value === 'number' && Math.abs(value) <= max) && problem('coordinateRange', { max });

/** What is wrong with a site, by property. */
export const findSiteProblems = ({ name, lat, lng }) =>
  withoutBlanks({
    name: !name?.trim() && problem('nameNeeded'),
    lat: rangeProblem(lat, 90),
    lng: rangeProblem(lng, 180),
  });

/** What is wrong with a project, by property. */
export const findProjectProblems = ({ name, startDate, endDate, timeZone, sites = [] }) =>
  withoutBlanks({
    name: !name?.trim() && problem('nameNeeded'),
    startDate: !isCalendarDate(startDate) && problem('dateNeeded'),
    endDate: isCalendarDate(endDate)
      ? isCalendarDate(startDate) && endDate < startDate && problem('endsBeforeStart')
      : problem('dateNeeded'),
    timeZone: !isTimeZone(timeZone) && problem('unknownTimeZone'),
    sites: sites.flatMap((site) => Object.values(findSiteProblems(site)))[0],
  });
