import { randomUUID } from 'node:crypto';
import { addDays, addPeriods, periodStartOf, todayOf } from '../../domain/calendar.js';
import { makeInterviews } from './sampleInterviews.js';
import { seedRegister, SITES, VILLAGES } from './samplePlaces.js';
import { seedPlan } from './samplePlan.js';
import { review, send } from './sampleRecords.js';
import { makeVisits } from './sampleVisits.js';
import { FIXED_EMAIL } from './signIn.js';
import { SURVEY_FORM } from './surveyForm.js';
import { VISIT_FORM } from './visitForm.js';

const TIME_ZONE = 'Africa/Nairobi';
const MONTHS_PAST = 8;
const MONTHS_AHEAD = 16;
const UNREVIEWED = { visits: 4, interviews: 12 };
const INTERVIEWS_IN_AN_AREA = 40;
const REJECT_EVERY = 90;

const COLLEAGUES = {
  manager: { name: 'Project manager', role: 'manager' },
  officer: { name: 'M&E officer', role: 'officer' },
  field: { name: 'North monitor', role: 'field' },
  field2: { name: 'South monitor', role: 'field' },
};

/** Calls the server's own routes, so that the sample obeys every rule that real data does. */
const callerOf = (app, token) => async (method, url, body) => {
  const headers = token && { authorization: `Bearer ${token}` };
  const reply = await app.inject({ method, url, body, headers });
  if (reply.statusCode >= 300) throw new Error(`The sample's ${url} was refused: ${reply.body}`);
  return reply.json();
};

const signUp = async (app, details) => {
  const account = { ...details, password: randomUUID() };
  const { token, user } = await callerOf(app)('POST', '/auth/register', account);
  return { ...user, call: callerOf(app, token) };
};

const seedTeam = async (app) => {
  const admin = await signUp(app, { name: 'Sample admin', email: FIXED_EMAIL });
  const org = await admin.call('POST', '/orgs', { name: 'Sample Water Alliance' });
  const people = { admin };
  for (const [key, { name, role }] of Object.entries(COLLEAGUES)) {
    const email = `${key}@example.org`;
    const invites = [{ email, role }];
    const { items } = await admin.call('POST', `/orgs/${org.id}/invites`, { invites });
    people[key] = await signUp(app, { name, email, inviteCode: items[0].code });
  }
  return { org, people };
};

/** A signed-in collector for each surveyed area, and the code of one more, whose card is unused. */
const seedCollectors = async (app, { call }, project) => {
  const areas = Object.keys(VILLAGES);
  const names = [...areas, 'Relief'].map((area) => `${area} collector`);
  const { items } = await call('POST', `/projects/${project.id}/collectors`, { names });
  const codes = names.map((name) => items.find((card) => card.name === name).code);
  const collectors = {};
  for (const [at, area] of areas.entries()) {
    const { token } = await callerOf(app)('POST', '/auth/code', { code: codes[at] });
    collectors[area] = { call: callerOf(app, token) };
  }
  return { collectors, collectorCode: codes.at(-1) };
};

/** Most records are approved, a few are rejected, and the latest await review. */
const seedRecords = async (scene) => {
  const { officer } = scene.people;
  const visits = makeVisits(scene);
  const interviews = makeInterviews(scene);
  const latest = [
    ...visits.splice(-UNREVIEWED.visits),
    ...interviews.splice(-UNREVIEWED.interviews),
  ];
  const older = [...visits, ...interviews];
  const rejected = visits.filter((_, at) => (at + 1) % REJECT_EVERY === 0);

  await send(older);
  await review(
    officer,
    older.filter((record) => !rejected.includes(record)),
  );
  await review(officer, rejected, 'Please check these answers with the caretaker');
  const { newestIds } = await officer.call('GET', '/notifications/unread');
  await officer.call('POST', '/notifications/read', { upTo: newestIds[0] });
  await send(latest);
};

/** Makes up a project that is a third of the way through, whatever today's date. */
export const seedSample = async (app) => {
  const { org, people } = await seedTeam(app);
  const { call } = people.admin;
  const today = todayOf({ timeZone: TIME_ZONE });
  const month = (offset) => addPeriods(periodStartOf(today, 'monthly'), 'monthly', offset);
  const quarter = (offset) => addPeriods(periodStartOf(today, 'quarterly'), 'quarterly', offset);
  const months = Array.from({ length: MONTHS_PAST + 1 }, (_, at) => month(at - MONTHS_PAST));

  const portfolio = await call('POST', '/portfolios', { orgId: org.id, name: 'Rural water' });
  const project = await call('POST', '/projects', {
    portfolioId: portfolio.id,
    name: 'Kitui water points',
    status: 'active',
    startDate: month(-MONTHS_PAST),
    endDate: addDays(month(MONTHS_AHEAD), -1),
    timeZone: TIME_ZONE,
    sites: SITES,
    memberIds: Object.values(people).map(({ id }) => id),
  });
  const { collectors, collectorCode } = await seedCollectors(app, people.manager, project);
  const register = await seedRegister(people.manager, project);
  const publish = async (form) => {
    const { id } = await call('POST', '/forms', { projectId: project.id, ...form });
    return call('POST', `/forms/${id}/publish`);
  };
  const forms = { visit: await publish(VISIT_FORM), survey: await publish(SURVEY_FORM) };
  await call('PATCH', `/registers/${register.id}`, { due: { [forms.visit.id]: 'monthly' } });
  const parts = Object.keys(VILLAGES).map((value) => ({ value, target: INTERVIEWS_IN_AN_AREA }));
  await call('PUT', `/forms/${forms.survey.id}/target`, { key: 'area', parts });

  const scene = { people, collectors, project, register, forms, today, months, quarter };
  await seedPlan(scene);
  await seedRecords(scene);
  const closing = { through: addDays(quarter(0), -1) };
  await people.manager.call('POST', `/projects/${project.id}/closings`, closing);

  const emails = Object.values(people).map(({ email }) => email);
  return { projectId: project.id, emails, collectorCode };
};
