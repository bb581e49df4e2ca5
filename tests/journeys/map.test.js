import { journey } from '#journey';
import { installGoogleMapsStandIn } from '../support/browser/googleMaps.js';
import { publishForm, seedTeam, submit } from '../support/serverSeed.js';

const env = { GOOGLE_MAPS_API_KEY: 'a-test-key' };

const A_POINT = /^Test \w+ · .* · Submitted$/;

const openMap = async (app, server) => {
  if (app.page) await app.page.addInitScript(installGoogleMapsStandIn);
  else Object.assign(app.phone.config, env);
  const team = await seedTeam(server, { sites: [{ name: 'Field office', lat: 0.5, lng: 35 }] });
  const form = await publishForm(team);
  const at = (village, lat, lng) =>
    submit(team.field, form, { village, place: { lat, lng, accuracyM: 5 } });
  await at('Dunga', 0, 34);
  await at('Dunga', 0.02, 34.02);
  await at('Eldoret', 1, 35.5);
  const rejected = await at('Nowhere', 0.01, 34.01);
  await team.officer.post(`/submissions/${rejected.id}/review`, {
    decision: 'reject',
    reason: 'No',
  });
  await app.signIn(team.officer, `projects/${team.project.id}/map`);
};

journey(
  'near points cluster without the rejected one, and a tap leads to the submission',
  async ({ app, server }) => {
    await openMap(app, server);
    await app.see('Field office');
    await app.press('2 points');
    if (app.page) {
      await app.notSee(A_POINT);
      await app.press('2 points');
    }
    await app.notSee('2 points');
    await app.press(A_POINT, { nth: 0 });
    await app.see('Dunga');
  },
  { env },
);
