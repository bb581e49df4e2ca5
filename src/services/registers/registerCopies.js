import { MAX_PAGE_SIZE } from '../../../domain/limits.js';
import { entryOf, oncePerObject } from '../../../domain/memoize.js';
import { tableOfEntries } from '../../../domain/registers/asList.js';
import { can } from '../../../domain/roles.js';
import { isRefusal } from '../../api/ApiError.js';
import { projectRegisters } from '../../api/registers.js';
import { createLocks } from '../mutex.js';
import { createSignal } from '../signal.js';
import { changesSince } from '../sync/changeLog.js';
import { createEntryPages, emptyHead } from './entryPages.js';
import { withOwnWrites } from './ownWrites.js';

const tablesOf = oncePerObject(() => new Map());

const registerIn = (list, key) => list?.data.find((register) => register.key === key);

const isWhole = (head) => head?.asOf !== undefined;

/** Whether most of what is stored are values that later pages have replaced. */
const isBloated = ({ sizes, compactSize = 0 }) =>
  sizes.reduce((sum, size) => sum + size, 0) > 2 * compactSize + MAX_PAGE_SIZE;

/** Keeps the entries of the user's registers on the device. See docs/registers.md. */
export const createRegisterCopies = (parts) => {
  const { client, feed, reader, queue } = parts;
  const pages = createEntryPages(parts);
  const changed = createSignal();
  const inTurn = createLocks();

  /** A restored server numbers its changes anew, and another scope has other entries. */
  const continues = (head, { scope }) => head?.epoch === feed.log().epoch && head?.scope === scope;

  const fetchChanges = async (register) => {
    const { id, scope, revision: startedAt, erasures, entryCount } = register;
    for (let hasMore = true; hasMore;) {
      const was = (await pages.readHeads())[id];
      const start = { epoch: feed.log().epoch, scope, startedAt, erasures, revision: 0 };
      const head = continues(was, register)
        ? was
        : emptyHead({ ...start, compactSize: entryCount ?? 0 });
      const params = { after: head.revision, startedAt: head.startedAt };
      const { data } = await client.request({ url: `/registers/${id}/changes`, params });
      await pages.append(id, { was, head }, data);
      const stored = (await pages.readHeads())[id];
      hasMore = data.items.length === MAX_PAGE_SIZE || !(stored?.revision >= data.revision);
    }
  };

  /** Brings one copy up to a description of its register that is at least as new as `log`. */
  const update = (register, log, onFetch) =>
    inTurn(register.id, async () => {
      const { id, revision, erasures } = register;
      const before = (await pages.readHeads())[id];
      const isBehind = !continues(before, register) || before.revision < revision;
      if (before && before.scope !== register.scope) await pages.forget(id);
      if (isBehind) {
        onFetch?.();
        await fetchChanges(register);
      }
      const head = isBehind ? (await pages.readHeads())[id] : before;
      if (head && (head.erasures < erasures || isBloated(head)))
        await pages.rewrite(id, { erasures });
      if (!(head?.asOf >= log.asOf)) await pages.note(id, { asOf: log.asOf });
      changed.emit();
    });

  const forgetAllBut = async (keptIds) => {
    for (const id of Object.keys(await pages.readHeads())) {
      if (!keptIds.includes(id)) await pages.forget(id);
    }
  };

  /** A copy that broke off is better than none, but only once the rest cannot be had. */
  const entriesOf = async (register) => {
    await feed.load();
    let copy = await pages.read(register.id);
    if (!isWhole(copy?.head)) {
      const failure = await update(register, { asOf: 0 }).catch((error) => error);
      copy = await pages.read(register.id);
      if (!copy) throw failure;
    }
    await queue.load();
    return withOwnWrites(register, copy, queue.items.all());
  };

  const findRegister = async (projectId, key) => {
    const [stored] = await Promise.all([
      reader.stored(projectRegisters, { projectId }),
      feed.load(),
    ]);
    const log = feed.log();
    const isCurrent = stored && !changesSince(log, stored.mark, stored.interest);
    const hasLeftProject = log.cursor && !log.roles[projectId];
    const known = registerIn(stored, key);
    if (known || isCurrent || hasLeftProject) return known;
    return registerIn(await reader.fetch(projectRegisters, { projectId }), key);
  };

  return {
    /** Calls back when a copy may have changed. */
    subscribe: changed.subscribe,

    /** A register's entries by label, with the user's own unsent work over them. */
    entriesOf,

    /** The same as a list for the engine; undefined if the project has no such register for this user. */
    tableOf: async (projectId, key) => {
      const register = await findRegister(projectId, key);
      if (!register) return undefined;
      const entries = await entriesOf(register);
      return entryOf(tablesOf(entries), register.properties.join(), () =>
        tableOfEntries(register, entries),
      );
    },

    /** `{ register, entries }` from what the device holds now, without asking the server. */
    openStored: async (projectId, key) => {
      const register = registerIn(await reader.stored(projectRegisters, { projectId }), key);
      const copy = register && (await pages.read(register.id));
      return copy && { register, entries: withOwnWrites(register, copy, queue.items.all()) };
    },

    /** Follows the stored lists of registers: those that forms use, and others once they were opened. */
    sync: async (log, onFetch) => {
      const lists = Object.keys(log.roles).map((projectId) =>
        reader.stored(projectRegisters, { projectId }),
      );
      const listed = (await Promise.all(lists)).flatMap((copy) => copy?.data ?? []);
      const heads = await pages.readHeads();
      const wanted = listed
        .filter(({ projectId }) => can(log.roles[projectId], 'viewProject'))
        .filter(({ id, forms }) => forms.length > 0 || heads[id]);
      await forgetAllBut(wanted.map(({ id }) => id));
      for (const register of wanted) {
        await update(register, log, onFetch).catch((error) =>
          isRefusal(error) ? pages.forget(register.id) : Promise.reject(error),
        );
      }
    },

    forgetAll: () => forgetAllBut([]),
  };
};
