// WebKit can lose its connection to IndexedDB, most often behind the camera, and only a reload gets
// it back. sessionStorage goes on working and outlasts a reload. So writes are held there, the page
// reloads once they pause, and they are made before anything else is read or written.

const LOST = /Connection to Indexed Database server lost|database connection is closing/i;
const RELOAD_AFTER_MS = 3000;

let hasConnected = false;
let reloadTimer;

const reloadSoon = () => {
  clearTimeout(reloadTimer);
  reloadTimer = setTimeout(() => {
    // A hidden page may be waiting for the camera, and one that is not stored cannot load offline.
    const canReload = !document.hidden && (navigator.onLine || navigator.serviceWorker?.controller);
    if (canReload) window.location.reload();
    else reloadSoon();
  }, RELOAD_AFTER_MS);
};

/**
 * Guards the calls to one database. `apply` makes the changes that were held: an object with the
 * text for each key, or null for a key to remove.
 */
export const withRecovery = (name, apply) => {
  const heldKey = `held:${name}`;
  const held = () => JSON.parse(sessionStorage.getItem(heldKey));
  let recovered;

  const recover = async () => {
    if (!held()) return;
    await apply(held());
    sessionStorage.removeItem(heldKey);
  };

  const hold = async (changes) => {
    const latest = await changes();
    sessionStorage.setItem(heldKey, JSON.stringify({ ...held(), ...latest }));
    reloadSoon();
  };

  /** `changes` gives what to hold, if this is a write. */
  return async (call, changes) => {
    try {
      recovered ??= recover();
      await recovered.catch((error) => {
        recovered = undefined;
        throw error;
      });
      // A later write must not be undone by an earlier one that is held.
      const result =
        changes && sessionStorage.getItem(heldKey) ? await hold(changes) : await call();
      hasConnected = true;
      return result;
    } catch (error) {
      // If the page has never connected, another reload would fare no better.
      if (!hasConnected || !LOST.test(error?.message)) throw error;
      reloadSoon();
      if (!changes) throw error;
      return hold(changes);
    }
  };
};
