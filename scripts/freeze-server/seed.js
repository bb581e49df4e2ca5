import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';

/** The test support of the release in the working folder, which speaks that release's API. */
export const fromRelease = (name) => import(pathToFileURL(resolve(`tests/support/${name}.js`)));

const { HOUSEHOLD_FORM } = await fromRelease('householdForm');
const { inboxOf, setRules } = await fromRelease('notifications');
const { fieldframe } = await fromRelease('operator');
const plan = await fromRelease('planSeed');
const seed = await fromRelease('serverSeed');
const { workbookOf } = await fromRelease('workbooks');

const today = new Date().toISOString().slice(0, 10);
const lastYear = today.slice(0, 4) - 1;

const seedForms = async (team) => {
  const { admin, project } = team;
  const fields = HOUSEHOLD_FORM.fields.map((field) =>
    field.key === 'village' ? { ...field, options: field.options.slice(-3) } : field,
  );
  const first = await seed.publishForm(team, { ...HOUSEHOLD_FORM, fields });
  const saveWith = ({ revision }, ...keys) => {
    const added = keys.map((key) => ({
      key,
      label: `2*3*4 ${key}`,
      type: 'text',
      section: 'water',
    }));
    const draft = { ...HOUSEHOLD_FORM, revision, fields: [...fields, ...added] };
    return admin.put(`/forms/${first.id}/draft`, draft);
  };
  await saveWith(first, 'remarks');
  const second = await admin.post(`/forms/${first.id}/publish`);
  await saveWith(second, 'remarks', 'unpublished');
  const retired = await seed.publishForm(team);
  await admin.post(`/forms/${retired.id}/retire`);
  const survey = [
    { type: 'integer', name: 'pupils', label: 'Pupils' },
    { type: 'audio', name: 'song', label: 'School song' },
  ];
  const path = `/forms/import?projectId=${project.id}`;
  const imported = (await admin.sendFile(path, workbookOf({ survey }), 'School.xlsx')).body.form;
  return { first, second, retired, imported };
};

const seedPlan = async (team, form) => {
  const { output, activity } = await plan.seedLogframe(team);
  const indicators = await plan.saveIndicators(
    team,
    plan.indicatorOn(output, plan.reading(form, 'sum', 'members')),
    plan.indicatorOn(output, { ...plan.reading(form, 'average', 'children'), name: 'Children' }),
    plan.indicatorOn(output, { name: 'Wells repaired', unit: 'wells', threshold: 50 }),
  );
  await setRules(
    team,
    { trigger: 'task_due', daysBefore: 2, recipientRoles: ['manager'], template: '' },
    { trigger: 'indicator_below', recipientRoles: ['manager'], template: '' },
  );
  const value = { periodStart: `${lastYear}-02-01`, value: 12.5 };
  await team.officer.post(`/indicators/${indicators[2].id}/values`, value);
  const links = { nodeId: activity.id, formId: form.id };
  const task = await plan.addTask(team, team.field, { dueDate: today, ...links });
  await team.field.patch(`/tasks/${task.id}`, { status: 'in_progress' });
  return { indicators, task };
};

/** One record each that is approved, corrected, rejected, waiting, and made with a wrong clock. */
const seedRecords = async ({ field, officer }, { first, second }, task, photos) => {
  const place = { lat: -1.3133333333333335, lng: 36.788, accuracyM: 4.5 };
  const refusing = { head: '=Amina "A."\nقرية 🚰', consent: false, place };
  const home = { members: 7, children: 2, crops: ['maize', 'rice'], income: -1250.75 };
  const answers = { ...refusing, village: 'São Tomé', consent: true, ...home };
  const inMarch = { capturedAt: `${lastYear}-03-10T09:30:00+03:00` };
  const records = [
    seed.recordFor(first, { ...answers, photos }, { ...inMarch, taskId: task.id }),
    seed.recordFor(first, refusing, inMarch),
    seed.recordFor(second, { ...refusing, place: { ...place, mocked: true } }, inMarch),
    seed.recordFor(second, { ...answers, children: 99, remarks: 'Pump; dry' }, inMarch),
    seed.recordFor(
      second,
      { ...answers, visited: '2000-01-01' },
      { capturedAt: '2001-01-01T00:00:00Z' },
    ),
  ];
  for (const record of records) await field.post('/submissions', record);
  await plan.review(officer, records[0], 'approve');
  for (const record of records.slice(1, 3)) await plan.review(officer, record, 'reject');
  await field.put(`/submissions/${records[1].id}`, { answers });
  return records;
};

const seedAccounts = async (team, provider) => {
  const { server, admin, officer, field, org } = team;
  const leaver = await seed.addPerson(team, 'field');
  await admin.patch(`/memberships/${leaver.membershipId}`, { status: 'removed' });
  const invites = [{ email: 'invited@example.org', role: 'officer' }];
  const [invitation] = (await admin.post(`/orgs/${org.id}/invites`, { invites })).items;
  const { user } = await admin.post('/auth/sso', { idToken: await provider.sign('staff') });
  await field.put('/devices', { pushToken: 'phone', platform: 'android' });
  const { stdout } = await fieldframe(['reset-password', officer.email], server.env);
  return {
    inviteCode: invitation.code,
    ssoUserId: user.id,
    resetCode: /([\w-]+)\s*$/.exec(stdout)[1],
  };
};

/** Makes a row of every kind. Gives what the users then know: secrets, requests and replies. */
export const seedEverything = async (server, provider) => {
  const sites = [{ name: 'North well', lat: -1.31, lng: 36.79 }];
  const team = await seed.seedTeam(server, { timeZone: 'Africa/Nairobi', sites });
  const { admin, officer, field, org, project } = team;
  const forms = await seedForms(team);
  const { indicators, task } = await seedPlan(team, forms.first);
  const [unclaimedPhoto, ...photos] = await Promise.all(
    [1, 2, 3].map(() => seed.uploadPhoto(field)),
  );
  const records = await seedRecords(team, forms, task, photos);
  await officer.patch(`/notifications/${(await inboxOf(officer))[0].id}`, { read: true });
  const keyedRequest = [
    '/portfolios',
    { orgId: org.id, name: 'Eau 水' },
    { 'idempotency-key': 'once' },
  ];
  const keyedReply = await admin.post(...keyedRequest);
  const secrets = await seedAccounts(team, provider);

  const paths = {
    admin: [
      ...['/orgs', `/orgs/${org.id}/members`, '/portfolios', '/projects', '/forms', '/submissions'],
      ...['logframe', 'indicators', 'tasks', 'map'].map(
        (part) => `/projects/${project.id}/${part}`,
      ),
      ...[1, 2].map((version) => `/forms/${forms.first.id}/versions/${version}`),
      ...[`/forms/${forms.imported.id}/import-report`, `/rules?projectId=${project.id}`],
      ...indicators.map(({ id }) => `/indicators/${id}/values`),
      ...records.map(({ id }) => `/submissions/${id}`),
    ],
    officer: ['/notifications'],
    field: ['/notifications', '/forms', '/submissions'],
  };
  const people = {};
  for (const [role, ownPaths] of Object.entries(paths)) {
    const { email, password, token, refreshToken, get } = team[role];
    const replies = {};
    for (const path of ownPaths) replies[path] = await get(path);
    people[role] = { email, password, token, refreshToken, replies };
  }
  const csv = await officer.get(`/submissions.csv?formId=${forms.first.id}`);
  const ids = { sumId: indicators[0].id, photos, unclaimedPhoto };
  return {
    frozenAt: Date.now(),
    people,
    records,
    csv,
    keyedRequest,
    keyedReply,
    ...ids,
    ...secrets,
  };
};
