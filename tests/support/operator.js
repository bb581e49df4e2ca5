import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { todayOf } from '../../domain/calendar.js';
import { openStore } from '../../server/db/store.js';
import { packagePath } from '../../server/package.js';
import { readSettings } from '../../server/settings.js';
import { setRules, zoneAtMidday } from './notifications.js';
import { addTask, indicatorOn, reading, review, saveIndicators, seedLogframe } from './planSeed.js';
import { clientFor } from './serverClient.js';
import { publishForm, seedTeam, submit, uploadPhoto } from './serverSeed.js';

export const ON_POSTGRES = { skip: !process.env.DATABASE_URL && 'needs PostgreSQL' };

/** Runs the `fieldframe` command with only these settings: `{ status, stdout, stderr }`. */
export const fieldframe = (words, env) =>
  new Promise((resolve) => {
    const args = [packagePath('server/cli.js'), ...words];
    execFile(process.execPath, args, { env }, (error, stdout, stderr) =>
      resolve({ status: error ? error.code : 0, stdout, stderr }),
    );
  });

/** An empty folder that lasts as long as one test. */
export const folderForTest = async (t) => {
  const folder = await mkdtemp(join(tmpdir(), 'fieldframe-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
};

/** Runs `work(trx)` straight on the database that these settings name. */
export const inDatabase = async (env, work) => {
  const store = await openStore(readSettings(env));
  return store.write(work).finally(store.close);
};

/** Every row of every table, in a form that is the same on both databases. */
export const contentsOf = (env) =>
  inDatabase(env, async (trx) => {
    const tables = {};
    for (const { name } of await trx.introspection.getTables()) {
      const rows = await trx.selectFrom(name).selectAll().execute();
      if (rows.length > 0) tables[name] = rows.map((row) => JSON.stringify(row)).sort();
    }
    return tables;
  });

/** A project with a plan, a rule, a task, and a reviewed and a corrected record with photos. */
export const seedWork = async (server) => {
  const team = await seedTeam(server, { timeZone: zoneAtMidday() });
  const { admin, officer, field, project } = team;
  const form = await publishForm(team);
  const { output } = await seedLogframe(team);
  const households = indicatorOn(output, reading(form, 'sum', 'households'));
  const [indicator] = await saveIndicators(team, households);
  await setRules(team, { trigger: 'task_due', daysBefore: 2, recipientRoles: [], template: '' });
  await addTask(team, field, { dueDate: todayOf(project) });
  await admin.post('/orgs', { name: 'Eau 水' }, { 'idempotency-key': 'once' });
  await field.put('/devices', { pushToken: 'phone', platform: 'android' });
  const photos = [await uploadPhoto(field), await uploadPhoto(field)];
  const place = { lat: -1.3133333333333335, lng: 36.788, accuracyM: 4.5 };
  const answers = { village: 'São "Tomé"\nقرية 🚰', households: 12.5, working: false, place };
  await review(officer, await submit(field, form, { ...answers, photos }), 'approve');
  const rejected = await review(officer, await submit(field, form), 'reject');
  await field.put(`/submissions/${rejected.id}`, { answers });
  return { ...team, form, indicator, photos };
};

/** What an officer of `seedWork` reads from a server, photos included. */
export const seenOn = (server, { officer, project, photos }) => {
  const { get } = clientFor(server, officer.token);
  const ofProject = ['logframe', 'indicators', 'tasks', 'map'].map(
    (part) => `/projects/${project.id}/${part}`,
  );
  const lists = ['/forms', '/submissions', '/submissions.csv'].map(
    (list) => `${list}?projectId=${project.id}`,
  );
  return Promise.all([...ofProject, ...lists, '/notifications', ...photos].map((url) => get(url)));
};
