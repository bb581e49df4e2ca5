import { mapAnswers } from '../../domain/answers/paths.js';
import { localPhotoName } from '../../domain/localPhotos.js';
import { editOf } from '../../domain/sync/edits.js';
import { changeTask, projectTasks } from '../../src/api/tasks.js';
import { changeOf } from '../../src/services/queue/items.js';
import { draftOn, photosOn, renameDraft, submitDraft } from '../support/queue/records.js';

const OUT_OF_RANGE = 150;
const SHOWN_TO_THE_USER = [
  'storageFull',
  'storageFailed',
  'draftGone',
  'draftChanged',
  'forbidden',
];

/**
 * What the people who share the phone do, and a `diary` of what the app told them was safe. Each
 * action starts the work and returns; `isBusy` says whether the last is still going.
 */
export const createPeople = ({ world: { device }, dice, office, phone }) => {
  const { form, project, task, users } = office;
  const saves = new Map(users.map(({ id }) => [id, []]));
  const diary = { records: new Map(), saves, taskEdits: new Map(), turn: 0 };
  const people = { diary };
  let busyApp;

  const act = (work) => () => {
    const app = dice.pick(phone.tabs);
    busyApp = app;
    work(app, phone.user)
      .catch((error) => {
        if (!SHOWN_TO_THE_USER.includes(error.code)) people.crash = error;
      })
      .finally(() => {
        if (busyApp === app) busyApp = undefined;
      });
  };

  const submit = async (app, draft) => {
    const record = diary.records.get(draft.id);
    const bytesOf = (urls) => urls.map((url) => device.photos.get(localPhotoName(url)));
    diary.turn += 1;
    record.turn = diary.turn;
    record.answers = mapAnswers(form, draft.answers, 'photo', bytesOf);
    const taps = Array.from({ length: 1 + dice.below(2) }, () =>
      submitDraft(app, form, draft, device.clock.now()),
    );
    await Promise.all(taps);
    Object.assign(record, { isSafe: true, isSubmitted: true });
  };

  const fillIn = async (app, user) => {
    const households = dice.chance(0.15) ? OUT_OF_RANGE : dice.below(100);
    const village = `Village ${diary.records.size}`;
    const wells = [{ depth: 12 }, { depth: 30, pump: dice.chance(0.3) && photosOn(device, 1) }];
    const answers = { village, households, ...(wells[1].pump && { wells }) };
    const draft = draftOn(device, form, answers, dice.pick([0, 0, 0, 1, 2]));
    const record = { author: user.id, answers };
    diary.records.set(draft.id, record);
    await app.drafts.save(draft);
    record.isSafe = true;
    await submit(app, draft);
  };

  const reopenRefused = async (app) => {
    await app.queue.load();
    for (const item of app.queue.items.unsent()) {
      if (item.refusal?.fields?.households) await app.drafts.reopen(item.id);
    }
  };

  const submitDrafts = async (app) => {
    for (const { id } of await app.drafts.list()) {
      const draft = await app.drafts.get(id);
      if (draft) {
        const households = draft.answers.households % 100;
        await submit(app, { ...draft, answers: { ...draft.answers, households } });
      }
    }
  };

  /** Saves a document from a screen that keeps the revision it opened with, however stale. */
  const saveDocument = async (_, { id: userId, document }) => {
    const [app] = phone.tabs;
    await app.queue.load();
    const last = app.queue.items.all().findLast(({ write }) => write === renameDraft.name);
    app.openedAt ??= last ? changeOf(last).change.revision : document.revision;
    const save = { name: `Save ${saves.get(userId).length}` };
    saves.get(userId).push(save);
    await app.queue.send(renameDraft, { id: document.id, revision: app.openedAt, name: save.name });
    save.isSafe = true;
  };

  /** Renames the task as the screen shows it: the stored copy, under the user's own writes. */
  const editTask = async (app) => {
    const arg = { projectId: project.id };
    const copy = await app.reader.stored(projectTasks, arg);
    if (!copy) return;
    const later = app.queue.items.all().filter(({ sent }) => !sent || sent > copy.asOf);
    const [shown] = projectTasks.preview(copy.data, later.map(changeOf), arg);
    const title = `Field ${diary.taskEdits.size}`;
    const edit = { saw: [shown.title] };
    diary.taskEdits.set(title, edit);
    await app.queue.send(changeTask, {
      ...arg,
      id: task.id,
      title,
      edit: editOf(shown, { title }),
    });
    edit.isSafe = true;
  };

  const settleConflicts = async ({ queue }) => {
    for (const { id, arg, refusal } of queue.items.unsent()) {
      if (refusal?.conflicts && queue.items.get(id)) {
        const edit = diary.taskEdits.get(arg.title);
        edit.saw.push(refusal.conflicts[0].theirs);
        edit.wasAsked = true;
        await dice.pick([queue.keepMine, queue.takeTheirs])(id);
      }
    }
  };

  const actions = { fillIn, reopenRefused, submitDrafts, saveDocument, editTask, settleConflicts };
  for (const [name, work] of Object.entries(actions)) people[name] = act(work);
  return Object.assign(people, { isBusy: () => Boolean(busyApp?.isAlive) });
};
