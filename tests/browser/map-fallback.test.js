import { journey } from '#journey';
import { installGoogleMapsStandIn } from '../support/browser/googleMaps.js';
import { publishForm, seedProject, submit } from '../support/serverSeed.js';

const A_POINT = /^Test \w+ · .* · Submitted$/;

const openMap = async (app, server, inPage = () => {}) => {
  const team = await seedProject(server);
  const place = { lat: 1.5, lng: 35.25, accuracyM: 5 };
  await submit(team.admin, await publishForm(team), { village: 'Eldoret', place });
  await app.page.addInitScript(installGoogleMapsStandIn);
  await app.page.addInitScript(inPage);
  await app.signIn(team.admin, `projects/${team.project.id}/map`);
};

const seeList = async (app) => {
  await app.see(/^The map could not be loaded/);
  await app.see(/1\.50000, 35\.25000/);
};

const options = { env: { GOOGLE_MAPS_API_KEY: 'a-test-key' } };

journey(
  'a refused maps key gives the list of points',
  async ({ app, server }) => {
    await openMap(app, server);
    await app.see(A_POINT);
    await app.page.evaluate(() => window.gm_authFailure());
    await seeList(app);
  },
  options,
);

journey(
  'a map that never loads gives the list of points',
  async ({ app, server }) => {
    await app.page.clock.install();
    await openMap(app, server, () => {
      window.google.maps.importLibrary = () => new Promise(() => {});
    });
    await app.see('Show as a list');
    await app.page.clock.fastForward(10_000);
    await seeList(app);
  },
  options,
);
