import { hash } from 'node:crypto';
import { foldKey, suggestKey } from '../../domain/forms/keys.js';
import messages from '../../domain/registers/messages.js';
import { LABEL } from '../../domain/registers/register.js';
import { can } from '../../domain/roles.js';
import { insertOnce, now } from '../db/rows.js';
import { breaksRule, conflict, refuseProblems } from '../errors.js';
import {
  countEntries,
  findRegister,
  findRegistersOf,
  registerRow,
  selectAmong,
  updateRegister,
} from './stored.js';

export const refuse = (field, code, params) =>
  refuseProblems('invalid_register', messages, { [field]: { code, params } });

export const requireProperties = ({ properties }, names) => {
  const property = names.find((name) => name !== LABEL && !properties.includes(name));
  if (property !== undefined) refuse('properties', 'unknownProperty', { property });
};

/** Makes an empty register, and gives `{ id, created }`. Without a `key`, its name gives one. */
export const createRegister = async (trx, projectId, { id, name, key }) => {
  const taken = new Set((await findRegistersOf(trx, projectId)).map((one) => foldKey(one.key)));
  const register = {
    ...{ id, projectId, name: name.trim(), key: key ?? suggestKey(name, taken, 'register') },
    ...{ properties: [], personal: [], areas: {}, revision: 0, erasures: 0, createdAt: now() },
  };
  return insertOnce(trx, 'registers', registerRow(register), ['projectId']);
};

/** The values of the area property to which a person is limited, or undefined if they see all. */
export const areasOf = ({ areaProperty, areas }, { userId, role }) =>
  areaProperty && !can(role, 'viewAllEntries') ? areas[userId] : undefined;

/** The forms that use these registers and can be filled. */
export const findUses = (db, registerIds) => {
  const query = db
    .selectFrom('registerForms')
    .innerJoin('forms', 'forms.id', 'registerForms.formId')
    .innerJoin('formVersions', 'formVersions.formId', 'forms.id')
    .whereRef('formVersions.version', '=', 'forms.publishedVersion')
    .where('retired', '=', false)
    .selectAll('registerForms')
    .select('formVersions.name')
    .orderBy('forms.createdAt');
  return selectAmong(query, 'registerId', registerIds);
};

/** Registers as `{ userId, role }` may see them. Field staff get only those that forms use. */
export const describeRegisters = async (db, caller, registers) => {
  const seesAll = can(caller.role, 'viewAllEntries');
  const uses = await findUses(
    db,
    registers.map(({ id }) => id),
  );
  const items = [];
  for (const register of registers) {
    const forms = uses.flatMap(({ registerId, ...use }) => (registerId === register.id ? use : []));
    const ownAreas = areasOf(register, caller);
    const scope = JSON.stringify([seesAll, ownAreas && [register.areaProperty, ownAreas]]);
    items.push({
      ...register,
      forms,
      areas: seesAll ? register.areas : { [caller.userId]: ownAreas },
      // A device that holds entries from another scope must start again.
      scope: hash('sha256', scope).slice(0, 12),
      entryCount: ownAreas ? null : await countEntries(db, register.id, ['active']),
    });
  }
  return items.filter(({ forms }) => seesAll || forms.length > 0);
};

const setFrequency = async (trx, registerId, formId, frequency) => {
  const { numUpdatedRows } = await trx
    .updateTable('registerForms')
    .set({ frequency })
    .where((eb) => eb.and({ registerId, formId }))
    .where('pickKey', 'is not', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) return;
  throw breaksRule('invalid_register', 'No such published form chooses from this register', 'due');
};

/** Changes settings. `areas` and `due` alter only the people and forms that they name. */
export const changeRegister = async (trx, id, { name, personal, areaProperty, areas, due }) => {
  const stored = await findRegister(trx, id);
  requireProperties(stored, [...(personal ?? []), ...(areaProperty ? [areaProperty] : [])]);
  // Areas are values of one property, and mean nothing under another.
  const keepsAreas = areaProperty === undefined || areaProperty === stored.areaProperty;
  const limits = Object.entries({ ...(keepsAreas && stored.areas), ...areas });
  await updateRegister(trx, id, {
    ...{ name: name?.trim(), personal, areaProperty },
    areas: Object.fromEntries(limits.filter(([, values]) => values?.length > 0)),
  });
  for (const [formId, frequency] of Object.entries(due ?? {})) {
    await setFrequency(trx, id, formId, frequency);
  }
};

/** Deletes a register that no record has named, and no form can. */
export const deleteRegister = async (trx, id) => {
  for (const table of ['registerForms', 'entryVisits']) {
    const uses = trx.selectFrom(table).select('formId').where('registerId', '=', id);
    if (await uses.limit(1).executeTakeFirst()) {
      throw conflict('register_in_use', 'A register that forms or records use cannot be deleted');
    }
  }
  await trx.deleteFrom('registers').where('id', '=', id).execute();
};
