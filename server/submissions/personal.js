import { personalKeysOf } from '../../domain/records/personal.js';
import { findPublishedVersions } from './versions.js';

/** The keys of a form's personal questions, across its published versions. */
export const findPersonalKeys = async (db, formId) =>
  personalKeysOf(await findPublishedVersions(db, { formId }));
