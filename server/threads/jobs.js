import { readChanges } from '../changes/log.js';
import { listExportPhotos, writeCodebook, writeExportPage } from '../exports/pages.js';
import { readTables } from '../exports/tables.js';
import { findRowsBehind } from '../indicators/behind.js';
import { previewIndicator } from '../indicators/preview.js';
import { readAnswersTo } from '../map/legend.js';
import { readMap } from '../map/points.js';
import { inspectRecords, listChangedRecords, readNorms, readTraces } from '../quality/jobs.js';
import { readCoverage } from '../registers/reading.js';
import { makeTrackingWorkbook, makeWordReport } from '../reports/files.js';
import { listSubmitters } from '../submissions/counts.js';
import { listSubmissionKeys } from '../submissions/filters.js';
import { readRevisions, scanRecords } from '../submissions/scanning.js';
import { tallyMatches } from '../summary/counting.js';
import { makeSummaryWorkbook } from '../summary/workbook.js';

/**
 * The long reads that `app.threads` runs by name. Each is a function `(db, ...args)` that only
 * reads, and whose arguments and result are plain data.
 */
export default {
  findRowsBehind,
  listExportPhotos,
  inspectRecords,
  listChangedRecords,
  listSubmissionKeys,
  listSubmitters,
  readChanges,
  makeSummaryWorkbook,
  makeTrackingWorkbook,
  makeWordReport,
  previewIndicator,
  readCoverage,
  readAnswersTo,
  readMap,
  readNorms,
  readRevisions,
  readTables,
  readTraces,
  scanRecords,
  tallyMatches,
  writeCodebook,
  writeExportPage,
};
