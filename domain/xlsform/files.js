import { slugOf } from '../forms/keys.js';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The name of the workbook that a form version is exported to. */
export const exportFileName = ({ name, version }) =>
  `${slugOf(name, 60) || 'form'}_v${version}.xlsx`;
