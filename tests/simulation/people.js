import { changeOf } from '../../src/services/queue/items.js';
import { draftOn, renameDraft, submitDraft } from '../support/queue/records.js';

const OUT_OF_RANGE = 150;

/**
 * Two people who share the device, one at a time, and a `diary` of what the app told them was safe.
 * Each action starts the work and returns; `isBusy` says whether the last is still going.
 */
export const createPeople = ({ world, dice, form, users }) => {
  const { device } = world;
  const diary = { records: new Map(), saves: new Map(users.map(({ id }) => [id, []])), turn: 0 };
  const people = { diary, user: users[0], tabs: [], isBusy: false };
  let action;

  const act = (work) => {
    const mine = Symbol('action');
    action = mine;
    people.isBusy = true;
    work(people.user)
      .catch((error) => {
        if (!['storageFull', 'draftGone', 'draftChanged'].includes(error.code))
          people.crash = error;
      })
      .finally(() => {
        if (action === mine) people.isBusy = false;
      });
  };

  const openTab = () => {
    const app = device.launch(people.user);
    app.queue.subscribe(() =>
      app.queue
        .status()
        .entries.filter(
          ({ state, item }) =>
            ['failed', 'refused'].includes(state) && diary.records.has(item.creates),
        )
        .forEach(({ item }) =>
          Object.assign(diary.records.get(item.creates), { mayBePassed: true }),
        ),
    );
    app.queue.load().then(app.queue.wake);
    return app;
  };

  const submit = async (app, draft) => {
    const record = diary.records.get(draft.id);
    diary.turn += 1;
    Object.assign(record, { turn: diary.turn, answers: draft.answers });
    const taps = Array.from({ length: 1 + dice.below(2) }, () =>
      submitDraft(app, form, draft, device.clock.now()),
    );
    await Promise.all(taps);
    record.isSafe = true;
  };

  const launch = (count) => {
    people.tabs = Array.from({ length: count }, openTab);
    people.isBusy = false;
  };

  return Object.assign(people, {
    launch,
    kill: () => {
      people.tabs.forEach((app) => app.kill());
      launch(dice.chance(0.25) ? 2 : 1);
    },
    switchTo: (user) => {
      people.tabs.forEach((app) => app.close());
      people.user = user;
      launch(1);
    },

    fillIn: () =>
      act(async (user) => {
        const app = dice.pick(people.tabs);
        const households = dice.chance(0.1) ? OUT_OF_RANGE : dice.below(100);
        const village = `Village ${diary.records.size}`;
        const draft = draftOn(device, form, { village, households }, dice.pick([0, 0, 0, 1, 2]));
        const photos = (draft.answers.photos ?? []).map((photo) =>
          device.photos.get(photo.slice(6)),
        );
        const record = { author: user.id, answers: draft.answers, photos };
        diary.records.set(draft.id, record);
        await app.drafts.save(draft);
        record.isSafe = true;
        await submit(app, draft);
      }),

    /** Corrects what was refused, and submits what was left as a draft. */
    tidyUp: () =>
      act(async () => {
        const [app] = people.tabs;
        await app.queue.load();
        for (const item of app.queue.items.unsent()) {
          if (item.refusal?.fields?.households) await app.drafts.reopen(item.id);
        }
        for (const { id } of await app.drafts.list()) {
          const draft = await app.drafts.get(id);
          if (draft) {
            const households = draft.answers.households % 100;
            await submit(app, { ...draft, answers: { ...draft.answers, households } });
          }
        }
      }),

    /** Saves a document from a screen that keeps the revision it opened with, however stale. */
    saveDocument: () =>
      act(async ({ id: userId, document }) => {
        const [app] = people.tabs;
        await app.queue.load();
        const last = app.queue.items.all().findLast(({ write }) => write === renameDraft.name);
        app.openedAt ??= last ? changeOf(last).change.revision : document.revision;
        const save = { name: `Save ${diary.saves.get(userId).length}` };
        diary.saves.get(userId).push(save);
        await app.queue.send(renameDraft, {
          id: document.id,
          revision: app.openedAt,
          name: save.name,
        });
        save.isSafe = true;
      }),
  });
};
