import { exportFileName, XLSX_TYPE } from '../../domain/xlsform/files.js';

const upload = (url, file, params) => {
  const data = new FormData();
  data.append('file', file);
  return { method: 'POST', url, params, data, headers: { 'Content-Type': 'multipart/form-data' } };
};

/** The file's name goes in the query too, because phones percent-encode the one in the body. */
export const importWorkbook = {
  name: 'xlsform.import',
  request: ({ projectId, file }) =>
    upload('/forms/import', file, { projectId, fileName: file.name }),
  needsConnection: true,
};

/** Gives a CSV file, workbook or GeoJSON file as `{ columns, rows }`, and stores nothing. */
export const readTable = {
  name: 'xlsform.readTable',
  request: ({ projectId, file }) => upload('/forms/import/table', file, { projectId }),
  needsConnection: true,
};

/** Stores a list or picture, and gives the `file` entry for the builder to put in its draft. */
export const storeFormFile = {
  name: 'xlsform.storeFile',
  request: ({ id, name, file }) => upload(`/forms/${id}/files/${encodeURIComponent(name)}`, file),
  needsConnection: true,
};

/** The same for a table of `{ name, columns, rows }`. */
export const storeListFile = {
  name: 'xlsform.storeList',
  request: ({ id, ...data }) => ({ method: 'POST', url: `/forms/${id}/list-files`, data }),
  needsConnection: true,
};

export const importReport = {
  name: 'xlsform.report',
  follows: ['forms'],
  request: ({ id }) => ({ url: `/forms/${id}/import-report` }),
};

export const acknowledgeReport = {
  name: 'xlsform.acknowledge',
  request: ({ id }) => ({
    method: 'POST',
    url: `/forms/${id}/import-report/acknowledge`,
    data: {},
  }),
  needsConnection: true,
};

/** The download of a form version as an XLSForm. */
export const exportedWorkbook = ({ id, name, version }) => ({
  url: `/forms/${id}/versions/${version}/xlsform`,
  fileName: exportFileName({ name, version }),
  type: XLSX_TYPE,
});
