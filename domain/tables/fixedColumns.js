import { EXPORT_COLUMNS } from '../forms/keys.js';

// The columns that stand before and after the answers. No key can hold a slash or be "meta", so a
// heading that starts with "meta/" collides with none.

const TYPES = {
  formVersion: 'number',
  capturedAt: 'datetime',
  syncedAt: 'datetime',
  startedAt: 'datetime',
  lat: 'number',
  lng: 'number',
  accuracyM: 'number',
  openSeconds: 'number',
  mocked: 'yesno',
  clockFlagged: 'yesno',
  rowNumber: 'number',
};

const plain = (property) => ({ heading: property, type: TYPES[property] ?? 'text', property });
const meta = (property) => ({ ...plain(property), heading: `meta/${property}` });

export const RECORD_COLUMNS = {
  before: EXPORT_COLUMNS.map(plain),
  after: [
    ...['mocked', 'clockFlagged', 'formName', 'submittedByName', 'rejectReason'],
    ...['startedAt', 'openSeconds', 'language'],
  ].map(meta),
};

/** A row's `parentId` is the `rowId` of the row around it, or else its record's id. */
export const ROW_COLUMNS = {
  before: [plain('submissionId')],
  after: ['rowNumber', 'rowId', 'parentId', 'formVersion', 'status', 'capturedAt'].map(meta),
};
