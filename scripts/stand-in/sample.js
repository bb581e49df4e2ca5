import { randomUUID } from 'node:crypto';
import { addDays, addPeriods, periodStartOf, todayOf } from '../../domain/calendar.js';
import { SITES, VISIT_FORM } from './sampleForm.js';
import { seedPlan } from './samplePlan.js';
import { seedVisits } from './sampleVisits.js';
import { FIXED_EMAIL } from './signIn.js';

const TIME_ZONE = 'Africa/Nairobi';
const MONTHS_PAST = 8;
const MONTHS_AHEAD = 16;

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

/** Makes up a project that is a third of the way through, whatever today's date. */
export const seedSample = async (app) => {
  const { org, people } = await seedTeam(app);
  const { call } = people.admin;
  const today = todayOf({ timeZone: TIME_ZONE });
  const month = (offset) => addPeriods(periodStartOf(today, 'monthly'), 'monthly', offset);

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
  const draft = await call('POST', '/forms', { projectId: project.id, ...VISIT_FORM });
  const form = await call('POST', `/forms/${draft.id}/publish`);

  const scene = { people, project, form, today, month };
  await seedVisits(scene);
  await seedPlan(scene);
  return { projectId: project.id, emails: Object.values(people).map(({ email }) => email) };
};
