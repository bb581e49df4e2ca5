import { personalKeysOf } from '../../domain/records/personal.js';
import { personalKeysFrom } from '../../domain/registers/breakdowns.js';
import { findRegistersOf } from '../registers/stored.js';
import { findPublishedVersions } from './versions.js';

/** The keys of a form's personal questions, across its published versions, and of its registers. */
export const findPersonalKeys = async (db, formId) => {
  const versions = await findPublishedVersions(db, { formId });
  const registers = versions.length > 0 ? await findRegistersOf(db, versions[0].projectId) : [];
  const fromRegisters = versions.flatMap((version) => personalKeysFrom(registers, version));
  return new Set([...personalKeysOf(versions), ...fromRegisters]);
};
