import { journey } from '#journey';
import {
  addCollectors,
  publishForm,
  seedProject,
  signInWithCode,
  submit,
} from '../support/serverSeed.js';

journey(
  'a new project shows its next step until it has data',
  async ({ app, server }) => {
    const team = await seedProject(server);
    const { admin, project } = team;
    await app.signIn(admin, `projects/${project.id}/forms`);
    await app.see('Start with the log frame');
    await app.screenshot('plan');
    await app.press('Go to Log frame');
    await app.see('No log frame yet');

    const form = await publishForm(team);
    await app.press('Go to Team');
    await app.see('Add the people who will collect');
    await app.screenshot('team');

    const [{ code }] = await addCollectors(team, 'Collector one');
    await app.see('Ready to collect');
    const { id } = await submit(await signInWithCode(server, code), form);
    await app.see('Go to Review');
    await app.see('Approve the first submissions');
    await app.screenshot('report');

    await admin.post('/submissions/review', { ids: [id], decision: 'approve' });
    await app.notSee('Approve the first submissions');
  },
  { width: 'both' },
);

journey('the next step can be hidden for good', async ({ app, server }) => {
  const { admin, project } = await seedProject(server);
  await app.signIn(admin, `projects/${project.id}/forms`);
  await app.press('Hide the first steps');
  await app.notSee('Start with the log frame');
  await app.restart();
  await app.open(`projects/${project.id}/logframe`);
  await app.see('No log frame yet');
  await app.notSee('Start with the log frame');
});
