import { slugOf } from '../forms/keys.js';

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** The name of the workbook that a form version is exported to. */
export const exportFileName = ({ name, version }) =>
  `${slugOf(name, 60) || 'form'}_v${version}.xlsx`;

export const MAX_LIST_BYTES = 30_000_000;
export const MAX_PICTURE_BYTES = 5_000_000;

/** Whether a form's file is meant to be a picture. Any other is a list. */
export const isPictureName = (name) => /\.(jpe?g|png|webp|gif|svg|bmp)$/i.test(name);

/** XLSForm's formulas know a list by its file's name without the extension. */
export const listNameOf = (fileName) => fileName.replace(/\.(csv|tsv|xlsx?|xml|geojson)$/i, '');
