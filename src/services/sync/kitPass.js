import { can } from '../../../domain/roles.js';
import { isRefusal } from '../../api/ApiError.js';
import { fieldKit, readsIn } from '../../api/fieldKit.js';
import { formVersion } from '../../api/publishedForms.js';
import { batchedGets } from './batchedGets.js';
import { changesSince } from './changeLog.js';
import { listCopies, nameOf, prefixOf, readCopy, readLabels, removeCopies } from './copies.js';
import { finishAll } from './permanentCopies.js';

const KIT_PREFIXES = Object.values(fieldKit).flatMap(readsIn).map(prefixOf);

/** The `[read, arg]` pairs of one stage of the kit, for a user with these roles. */
export const wantedIn = ({ once, perProject }, roles) => [
  ...once.map((read) => [read, {}]),
  ...perProject.flatMap((read) =>
    Object.keys(roles)
      .filter((projectId) => can(roles[projectId], read.permission ?? 'viewProject'))
      .map((projectId) => [read, { projectId }]),
  ),
];

/** One pass over the field kit. `onFetch` is called whenever something has to be downloaded. */
export const startKitPass = ({ client, store, feed, reader }, onFetch) => {
  const log = feed.log();
  const download = { get: batchedGets(client), counter: log.asOf };
  const wantedNames = new Set();

  const isUpToDate = (name, { mark, interest, needs = [], isPartial }) =>
    !isPartial &&
    [name, ...needs].every((one) => download.present.has(one)) &&
    !changesSince(log, mark, interest);

  const storeAll = async (wanted) => {
    const names = wanted.map(([read, arg]) => nameOf(read, arg));
    names.forEach((name) => wantedNames.add(name));
    await reader.afterScreens(names);
    download.present = new Set(await listCopies(store, ['']));
    const labels = await readLabels(store, names);
    const stale = [...wanted.keys()].filter((at) => !isUpToDate(names[at], labels[at]));
    if (stale.length > 0) onFetch();

    const baseAt = (at) => download.present.has(names[at]) && readCopy(store, names[at]);
    const bases = await Promise.all(stale.map(baseAt));
    await finishAll(
      stale.map((at, index) =>
        reader
          .refreshStored(download, ...wanted[at], bases[index] || undefined)
          // Losing access to one project must not stop the download of the others.
          .catch((error) => isRefusal(error) || Promise.reject(error)),
      ),
    );
  };

  return {
    /** Brings the copies of one stage up to the change log. */
    store: (stage) => storeAll(wantedIn(stage, log.roles)),
    /**
     * Deletes the kit's copies that no stage wanted, and the forms that only they needed. Forms
     * stay while `findFormsInUse` names one of them, since unsent work cannot open without it.
     */
    dropTheRest: async (findFormsInUse) => {
      const unwanted = [...download.present].filter(
        (name) => !wantedNames.has(name) && KIT_PREFIXES.some((prefix) => name.startsWith(prefix)),
      );
      if (unwanted.length === 0) return;
      const inUse = new Set((await findFormsInUse()).map((arg) => nameOf(formVersion, arg)));
      const needsOf = async (names) => (await readLabels(store, names)).map((it) => it.needs ?? []);
      const leftOver = await needsOf(unwanted);
      const busy = leftOver.filter((needs) => needs.some((name) => inUse.has(name)));
      const kept = new Set([...busy, ...(await needsOf([...wantedNames]))].flat());
      await removeCopies(store, [...leftOver.flat().filter((it) => !kept.has(it)), ...unwanted]);
    },
  };
};
