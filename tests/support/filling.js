import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { eventually } from './journey/eventually.js';
import { addPerson, makeJpeg, publishForm, seedProject } from './serverSeed.js';

/** Publishes a form with its lists and pictures, given as `{ name: bytes }`. */
export const publishWithFiles = async ({ admin, project }, details, files) => {
  const draft = await admin.post('/forms', { projectId: project.id, ...details });
  const entries = [];
  for (const [name, bytes] of Object.entries(files)) {
    const { body } = await admin.sendFile(`/forms/${draft.id}/files/${name}`, bytes, name);
    assert(body.file, JSON.stringify(body));
    entries.push(body.file);
  }
  await admin.put(`/forms/${draft.id}/draft`, { ...draft, files: entries });
  return admin.post(`/forms/${draft.id}/publish`);
};

/** Publishes a form, signs a field user in and opens it for filling. */
export const openForm = async ({ app, server }, details, files) => {
  const team = await seedProject(server);
  const field = await addPerson(team, 'field');
  const form = await (files ? publishWithFiles : publishForm)(team, details, files);
  const projectPath = `projects/${team.project.id}`;
  const fillPath = `${projectPath}/forms/${form.id}/fill`;
  await app.signIn(field, fillPath);
  await app.see(form.name);

  const stored = async () => (await field.get(`/submissions?formId=${form.id}`)).items;
  return {
    ...team,
    ...{ field, form, fillPath, stored, minePath: `${projectPath}/mine` },
    /** Waits until the server holds so many submissions, and gives the newest. */
    received: (count = 1) =>
      eventually(async () => {
        const items = await stored();
        assert.equal(items.length, count);
        return items[0];
      }),
  };
};

/** From a form's last page, through the summary, to a tap on Submit. */
export const reviewAndSubmit = async (app) => {
  await app.press('Review answers');
  await app.press('Submit');
};

/** Writes a file for the camera to take, which lasts as long as the server's folder. */
export const photoFile = (server, bytes = makeJpeg()) => {
  const file = path.join(server.dataDir, `${randomUUID()}.jpg`);
  writeFileSync(file, bytes);
  return file;
};
