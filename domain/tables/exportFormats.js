import { XLSX_TYPE } from '../xlsform/files.js';

/** The media type of each kind of export, by its file extension. */
export const EXPORT_TYPES = {
  xlsx: XLSX_TYPE,
  csv: 'text/csv',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

/** A workbook holds all of a form's tables. The other files hold one. */
export const holdsEveryTable = (format) => format === 'xlsx' || format === 'zip';
