import assert from 'node:assert/strict';
import { eventually } from './journey/eventually.js';
import { seedProject } from './serverSeed.js';

export const textField = (label, settings) => ({
  key: label.toLowerCase().replaceAll(' ', '_'),
  label,
  type: 'text',
  ...settings,
});

/** Creates a form, published if asked, signs its manager in and opens it in the builder. */
export const openBuilder = async ({ app, server }, { published, ...details } = {}) => {
  const team = await seedProject(server);
  const { admin, project } = team;
  const content = { projectId: project.id, name: 'Well visit', fields: [], ...details };
  const draft = await admin.post('/forms', content);
  const form = published ? await admin.post(`/forms/${draft.id}/publish`) : draft;
  const formsPath = `projects/${project.id}/forms`;
  await app.signIn(admin, `${formsPath}/${form.id}/edit`);
  await app.see('Saved');

  const stored = () => admin.get(`/forms/${form.id}`);
  return {
    ...team,
    ...{ form, formsPath, stored },
    /** Waits until `pick` of the server's copy equals `expected`. */
    saved: (pick, expected) =>
      eventually(async () => assert.deepEqual(pick(await stored()), expected)),
  };
};

export const isWide = (app) => app.page?.viewportSize().width >= 900;

/** Closes the settings of a question, which only a phone shows over the outline. */
export const closeSettings = async (app) => {
  if (!isWide(app)) await app.press('Done');
};

/** Adds a question after the selected one or, on a phone, at the end, and leaves its settings open. */
export const addQuestion = async (app, label, type) => {
  await app.press('Add question');
  await app.type('Label', label);
  await app.press(type, { within: 'Type' });
};

/** Picks an action from the menu of a question, an option or the form. */
export const act = async (app, name, action) => {
  await app.press(`Actions for ${name}`);
  await app.press(action);
};

/** Leaves the lists or the languages. */
export const backToQuestions = (app) =>
  isWide(app) ? app.press('Questions', { role: 'tab' }) : app.press('Back to the questions');

export const publish = async (app, version) => {
  await app.press('Publish');
  await app.press(`Publish version ${version}`);
  await app.see(`Version ${version} is published`);
};
