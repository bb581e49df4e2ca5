import assert from 'node:assert/strict';
import { formVersion, projectForms } from '../../src/api/publishedForms.js';
import { createRecordStore } from '../../src/services/recordStore.js';
import { nameOf, readCopy } from '../../src/services/sync/copies.js';
import { storageOn } from '../support/queue/device.js';

/** A user's records as they are on the disk, read past the app and its faults. */
export const diskOf = ({ world, phone }, user) =>
  createRecordStore(storageOn(world.device.disk), phone.ownerNameOf(user));

/** Checks what must hold at every step: that the tick is true, and that no edit is lost unasked. */
export const createWatch = (parts) => {
  const { world, office, phone, people } = parts;
  const { records, taskEdits } = people.diary;
  /** The form version that the server last named to each tab. */
  const named = new Map();
  const wrongs = [];

  const checkTaskEdit = async () => {
    const before = office.task;
    office.task = await office.readTask();
    const { title, dueDate } = office.task;
    const isKnowing = title === before.title || taskEdits.get(title)?.saw.includes(before.title);
    if (taskEdits.has(title)) taskEdits.get(title).wasApplied = true;
    if (!isKnowing) wrongs.push(`${before.title} was overwritten unasked, by ${title}`);
    if (dueDate !== before.dueDate) wrongs.push('The due date was overwritten unasked');
  };

  world.onAnswer = async ({ app, request, reply: { status, data }, isHeard }) => {
    const { url } = request;
    if (url.startsWith('/tasks/')) await checkTaskEdit();
    if (url === '/changes' && status === 200 && isHeard && !office.removed.has(phone.user.id)) {
      named.set(app, office.latest.version);
    }
    const { document } = office.users.find((user) => url.includes(user.document.id)) ?? {};
    if (document && status === 200) document.revision = Math.max(document.revision, data.revision);
  };

  const checkForms = async (app) => {
    const disk = diskOf(parts, phone.user);
    const { id: formId, projectId } = office.form;
    const list = await readCopy(disk, nameOf(projectForms, { projectId }));
    const version = list?.data.find(({ id }) => id === formId).publishedVersion;
    const isStored = version && (await readCopy(disk, nameOf(formVersion, { formId, version })));
    assert.ok(isStored && version >= named.get(app), 'The tick was shown without the newest form');
  };

  const checkTick = async (app) => {
    const calls = world.callsOf(app);
    // A tab cannot know what another has done before its message arrives.
    if (calls.includes('hear') || phone.stateIn(app) !== 'synced') return;
    world.count('tickChecked');
    for (const [id, { isSubmitted, answers }] of records) {
      const isLeft = isSubmitted && !world.arrivals.includes(id);
      assert.ok(!isLeft, `The tick was shown while ${answers.village} was unsent`);
    }
    if (named.has(app) && calls.length === 0) await checkForms(app);
  };

  /** Later records may pass one that is set aside or out of tries, whoever is holding the phone. */
  const noteSetAside = (app) =>
    [app, ...app.others.all()]
      .flatMap(({ queue }) => queue.status().entries)
      .filter(({ state, item }) => !['waiting', 'sending'].includes(state) && item.creates)
      .forEach(({ item }) => Object.assign(records.get(item.creates), { mayBePassed: true }));

  return {
    /** Whoever loses access is refused the forms that were named to them. */
    forgetNamed: () => named.clear(),
    check: async () => {
      assert.deepEqual(wrongs, []);
      phone.everyTab.forEach(noteSetAside);
      for (const app of phone.tabs) await checkTick(app);
    },
  };
};
