import { keysIn } from '../../domain/formulas/references.js';
import { personalKeysOf } from '../../domain/records/personal.js';
import {
  lacksFile,
  withPersonalMarks,
  withRegistersLinked,
} from '../../domain/registers/asList.js';
import { savedBy, usesOf } from '../../domain/registers/effects.js';
import { LABEL, MAX_PROPERTIES, withNames } from '../../domain/registers/register.js';
import { upsertRows } from '../db/rows.js';
import { createRegister, refuse } from './registers.js';
import { findRegister, findRegistersOf, updateRegister } from './stored.js';

/** A draft in which each list whose file is missing stands for the project's register of that name. */
export const linkRegisters = async (db, projectId, content) =>
  content.lists?.some((list) => lacksFile(content, list))
    ? withRegistersLinked(content, await findRegistersOf(db, projectId))
    : content;

const addProperties = async (trx, registerId, content) => {
  const register = await findRegister(trx, registerId);
  const saved = savedBy(content);
  const properties = withNames(
    register.properties,
    saved.map(({ saveTo }) => saveTo),
  );
  if (properties.length > MAX_PROPERTIES) {
    refuse('entry', 'tooManyProperties', { limit: MAX_PROPERTIES });
  }
  const personalKeys = personalKeysOf([content]);
  const inLabel = keysIn(content.entry.labelFormula ?? '').map((key) => ({ key, saveTo: LABEL }));
  const personal = [...saved, ...inLabel].flatMap(({ key, saveTo }) =>
    personalKeys.has(key) ? saveTo : [],
  );
  await updateRegister(trx, registerId, {
    properties,
    personal: withNames(register.personal, personal),
  });
};

/** On publishing: makes the registers and properties that a version names, and notes how it uses them. */
export const noteRegistersUsed = async (trx, { id: formId, projectId }, content) => {
  const registers = await findRegistersOf(trx, projectId);
  const uses = [];
  for (const { register: key, ...use } of usesOf(content)) {
    const { id } =
      registers.find((register) => register.key === key) ??
      (await createRegister(trx, projectId, { key, name: key }));
    if (content.entry?.register === key)
      await addProperties(trx, id, withPersonalMarks(content, registers));
    uses.push({ registerId: id, formId, ...use });
  }
  await upsertRows(trx, 'registerForms', ['registerId', 'formId'], uses);
  await trx
    .deleteFrom('registerForms')
    .where('formId', '=', formId)
    .where((eb) => eb.and(uses.map(({ registerId }) => eb('registerId', '!=', registerId))))
    .execute();
};
