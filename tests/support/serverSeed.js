import { Buffer } from 'node:buffer';
import { randomBytes, randomUUID } from 'node:crypto';
import { clientFor } from './serverClient.js';

export const PASSWORD = 'a long walk to the well';

/** A form with one field of each type that takes an answer. */
export const VISIT_FIELDS = [
  { key: 'village', label: 'Village', type: 'text', required: true },
  { key: 'households', label: 'Households', type: 'number', min: 0, max: 100 },
  { key: 'source', label: 'Water source', type: 'select', options: ['well', 'river', 'tap'] },
  { key: 'uses', label: 'Uses', type: 'multiselect', options: ['drinking', 'washing', 'crops'] },
  { key: 'visited', label: 'Date of visit', type: 'date' },
  { key: 'working', label: 'Is it working?', type: 'yesno' },
  { key: 'place', label: 'Location', type: 'gps' },
  { key: 'photos', label: 'Photos', type: 'photo' },
];

/** A new account: a client (`get`, `post`, `send`…) with its `id`, `email`, `password` and tokens. */
export const signUp = async (server, details) => {
  const email = `${randomUUID().slice(0, 8)}@example.org`;
  const account = { name: 'Test user', email, password: PASSWORD, ...details };
  const session = await clientFor(server).post('/auth/register', account);
  const { password } = account;
  return { ...clientFor(server, session.token), ...session, ...session.user, password };
};

/** Invites a new person to the organisation, and puts them on the project if there is one. */
export const addPerson = async ({ server, admin, org, project }, role, name = `Test ${role}`) => {
  const email = `${role}-${randomUUID().slice(0, 8)}@example.org`;
  const { items } = await admin.post(`/orgs/${org.id}/invites`, { invites: [{ email, role }] });
  const person = await signUp(server, { name, email, inviteCode: items[0].code });
  if (project) {
    const { memberIds } = await admin.get(`/projects/${project.id}`);
    await admin.patch(`/projects/${project.id}`, { memberIds: [...memberIds, person.id] });
  }
  return { ...person, membershipId: items[0].id };
};

/** Signs in with a collector's code: a client with the session's tokens and its user's details. */
export const signInWithCode = async (server, code) => {
  const session = await clientFor(server).post('/auth/code', { code });
  return { ...clientFor(server, session.token), ...session, ...session.user };
};

/** Makes collector accounts on the project, and gives their cards: `{ userId, name, code, link }`. */
export const addCollectors = async ({ admin, project }, ...names) =>
  (await admin.post(`/projects/${project.id}/collectors`, { names })).items;

/** An organisation with one project: `{ server, admin, org, portfolio, project }`. */
export const seedProject = async (server, details) => {
  const admin = await signUp(server, { name: 'Test admin' });
  const org = await admin.post('/orgs', { name: 'Test organisation' });
  const portfolio = await admin.post('/portfolios', { orgId: org.id, name: 'Water' });
  const year = new Date().getUTCFullYear();
  const project = await admin.post('/projects', {
    portfolioId: portfolio.id,
    name: 'Village wells',
    startDate: `${year - 1}-01-01`,
    endDate: `${year + 1}-12-31`,
    timeZone: 'UTC',
    ...details,
  });
  return { server, admin, org, portfolio, project };
};

/** `seedProject`, with a `manager`, an `officer` and a `field` user on the project. */
export const seedTeam = async (server, details) => {
  const team = await seedProject(server, details);
  for (const role of ['manager', 'officer', 'field']) team[role] = await addPerson(team, role);
  return { ...team, project: await team.admin.get(`/projects/${team.project.id}`) };
};

/** Creates and publishes a form: `VISIT_FIELDS`, unless `details` has other `fields`. */
export const publishForm = async ({ admin, project }, details) => {
  const draft = { projectId: project.id, name: 'Well visit', fields: VISIT_FIELDS, ...details };
  const { id } = await admin.post('/forms', draft);
  return admin.post(`/forms/${id}/publish`);
};

/** The body of a new submission to this version of a form. */
export const recordFor = (form, answers = { village: 'Kibera' }, details = {}) => ({
  id: randomUUID(),
  formId: form.id,
  formVersion: form.version,
  capturedAt: new Date().toISOString(),
  answers,
  ...details,
});

export const submit = (person, form, answers, details) =>
  person.post('/submissions', recordFor(form, answers, details));

const segment = (marker, content) => {
  const length = content.length + 2;
  const head = [0xff, marker, Math.floor(length / 256), length % 256];
  return Buffer.concat([Buffer.from(head), Buffer.from(content)]);
};

const ONE_CODE = [1, ...Array(15).fill(0), 0];
const twoBytes = (number) => [Math.floor(number / 256), number % 256];

/** Each block of 8 by 8 pixels takes two zero bits, and the last byte is filled up with ones. */
const greyPicture = (width, height) => {
  const bits = 2 * Math.ceil(width / 8) * Math.ceil(height / 8);
  return Buffer.concat([
    segment(0xdb, [0, ...Array(64).fill(1)]),
    segment(0xc0, [8, ...twoBytes(height), ...twoBytes(width), 1, 1, 0x11, 0]),
    segment(0xc4, [0x00, ...ONE_CODE, 0x10, ...ONE_CODE]),
    segment(0xda, [1, 1, 0, 0, 63, 0]),
    Buffer.alloc(Math.floor(bits / 8)),
    Buffer.from([...(bits % 8 ? [2 ** (8 - (bits % 8)) - 1] : []), 0xff, 0xd9]),
  ]);
};

/** A valid JPEG of a grey picture, padded with random comments to exactly `size` bytes. */
export const makeJpeg = (size = 500, { width = 8, height = 8 } = {}) => {
  const picture = greyPicture(width, height);
  const padding = size - picture.length - 2;
  const parts = Math.ceil(padding / 60_000);
  const comments = Array.from({ length: parts }, (_, index) =>
    segment(0xfe, randomBytes(Math.floor((padding + index) / parts) - 4)),
  );
  return Buffer.concat([Buffer.from([0xff, 0xd8]), ...comments, picture]);
};

/** Uploads a photo, and gives its url. */
export const uploadPhoto = async (person, bytes = makeJpeg()) => {
  const { status, body } = await person.sendFile('/uploads', bytes);
  if (status >= 300) throw new Error(`The upload gave ${status}: ${JSON.stringify(body)}`);
  return body.url;
};
