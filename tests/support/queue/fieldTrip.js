import { after, before } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { rescueFiles } from '../../../src/services/rescueFile.js';
import { startServer } from '../server.js';
import { addPerson, publishForm, seedProject } from '../serverSeed.js';
import { createDevice, photoFilesOn } from './device.js';
import { draftOn, submitDraft } from './records.js';

/**
 * Starts a server for a test file. The function that it returns sets up one test: a project, a
 * published form, and a person with the app open on a device of their own.
 */
export const fieldTrips = () => {
  let server;
  before(async () => {
    server = await startServer();
  });
  after(() => server.stop());

  return async (role = 'field') => {
    const team = await seedProject(server);
    const [person, form] = await Promise.all([addPerson(team, role), publishForm(team)]);
    const device = createDevice(server);
    const trip = { ...team, person, form, device, app: device.launch(person) };
    await trip.app.queue.load();

    return Object.assign(trip, {
      /** Resolves once the queue has done all that it can for now. */
      rest: async () => {
        await trip.app.queue.wake();
        await settle();
      },
      /** Lets time pass until the next timer, and gives how long that was. */
      wait: async () => {
        const passed = device.clock.skip();
        await trip.app.queue.wake();
        return passed;
      },
      /** Lets this much time pass, and all that the app does in it by itself. */
      pass: async (ms) => {
        let isOver = false;
        device.clock.after(ms, () => {
          isOver = true;
        });
        while (!isOver) {
          await device.idle();
          device.clock.skip();
        }
        await device.idle();
      },
      restart: async (as = person) => {
        trip.app.kill();
        trip.app = device.launch(as);
        await trip.app.queue.load();
      },
      submit: async (village, { photos, ...answers } = {}) => {
        const draft = draftOn(device, form, { village, ...answers }, photos);
        await submitDraft(trip.app, form, draft, device.clock.now());
        return draft;
      },
      /** Submits with no network, which is then back without the app being told. */
      submitOffline: async (...records) => {
        device.isOffline = true;
        const drafts = [];
        for (const record of records) drafts.push(await trip.submit(...[record].flat()));
        await trip.rest();
        Object.assign(device, { isOffline: false, requests: [] });
        return drafts;
      },
      /** Gives each request to `choose`, which may return one of the `faults` for it. */
      onRequest: (choose) => {
        device.intercept = (call) => {
          const fault = call.name === 'request' && choose(call.args[0]);
          return fault ? fault(call) : call.run();
        };
      },
      /** The text of the file of unsent work. */
      rescueText: async () => {
        const photoFiles = photoFilesOn(device.photos);
        const [{ parts }] = await rescueFiles({
          account: trip.app,
          user: person.user,
          photoFiles,
          now: 0,
        });
        return (await Promise.all(parts.map((part) => part.call?.() ?? part))).join('');
      },
      requestsTo: (url) => device.requests.filter((request) => request.url === url),
      states: () => trip.app.queue.status().entries.map(({ state }) => state),
      rows: async () => (await team.admin.get(`/submissions?formId=${form.id}&limit=1000`)).items,
      villages: async () => (await trip.rows()).map(({ answers }) => answers.village).sort(),
    });
  };
};
