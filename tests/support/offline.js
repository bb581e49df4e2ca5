import { reviewAndSubmit } from './filling.js';
import { addPerson, publishForm, seedProject } from './serverSeed.js';

const VILLAGE = { key: 'village', label: 'Village', type: 'text', required: true };

/** Signs a field user in, and leaves the network before any form has been opened. */
export const leaveForTheField = async ({ app, server }, fields = []) => {
  const team = await seedProject(server);
  const field = await addPerson(team, 'field');
  const form = await publishForm(team, { fields: [VILLAGE, ...fields] });
  await app.signIn(field);
  await app.see('Sync: Everything is sent');
  await app.goOffline();

  const projectPath = `projects/${team.project.id}`;
  return {
    ...{ ...team, field, form, projectPath, fillPath: `${projectPath}/forms/${form.id}/fill` },
    stored: async () => (await team.admin.get(`/submissions?formId=${form.id}`)).items,
  };
};

/** Submits a record for each village from an open form, and leaves a new one open. */
export const submitVillages = async (app, ...villages) => {
  for (const village of villages) {
    await app.type('Village', village);
    await reviewAndSubmit(app);
    await app.press('Fill another');
  }
};
