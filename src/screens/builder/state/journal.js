import {
  applyPatch,
  contentOf,
  fingerprintOf,
  patchBetween,
  textOfContent,
} from '../../../../domain/forms/editing/patches.js';

/*
 * A long form takes too long to save at each keystroke. Between saves, the device keeps only what
 * has changed, with a fingerprint of the form that it changes. While a save is under way it is not
 * known which form a restart would open, so there is a patch for each.
 */

const nameFor = (formId) => `formEdits/${formId}`;

/** A form's entry, `{ patches }`. Whichever journal recovers them takes them out of it. */
export const readJournal = async (store, formId) => ({
  patches: (await store.read(nameFor(formId)))?.patches ?? [],
});

/** The journal of one editing session. Its `form` is the `opened` one with the edits that it lacks. */
export const createJournal = (store, opened, entry) => {
  const name = nameFor(opened.id);
  const openedPrint = entry.patches.length > 0 && fingerprintOf(textOfContent(opened));
  const recovered = entry.patches.find(({ fingerprint }) => fingerprint === openedPrint);
  if (recovered) entry.patches = [];
  let saves = [];
  let formNow;
  let [isWriting, isBehind] = [false, false];

  const write = async () => {
    isBehind = false;
    const patches = formNow
      ? saves.map(({ fingerprint, content }) => ({
          fingerprint,
          patch: patchBetween(content, formNow()),
        }))
      : [];
    const isNeeded = patches.some(({ patch }) => patch.length > 0);
    // The save that follows reports a device that cannot store.
    await store
      .commit(isNeeded ? { put: { [name]: { patches } } } : { remove: [name] })
      .catch(() => {});
    isWriting = isBehind;
    if (isBehind) write();
  };

  const schedule = () => {
    isBehind = true;
    if (!isWriting) setTimeout(write);
    isWriting = true;
  };

  return {
    form: recovered ? applyPatch(opened, recovered.patch) : opened,
    hasRecovered: Boolean(recovered),
    /** `read()` gives the form as it is when the device is ready for it. */
    noteEdit: (read) => {
      formNow = read;
      schedule();
    },
    /** Notes that a form, with this text, is being saved. Call what it returns once that is stored. */
    noteSave: (form, text) => {
      const save = { content: contentOf(form), fingerprint: fingerprintOf(text) };
      saves.push(save);
      return () => {
        saves = saves.slice(Math.max(0, saves.indexOf(save)));
        schedule();
      };
    },
    clear: () => {
      formNow = undefined;
      schedule();
    },
  };
};
