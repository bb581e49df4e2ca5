import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { EXPORT_TYPES } from '../../domain/tables/exportFormats.js';
import { withHeader } from '../http/csv.js';
import { photoPath } from '../uploads/photoFolder.js';
import { featureCollection } from './geoJson.js';
import { pagesOf } from './paging.js';
import { tableNamer, workbookFiles } from './workbook.js';
import { zipOf } from './zip.js';

const PHOTO_FOLDER = 'photos/';

const withOptions = (plan, more) => ({ ...plan, options: { ...plan.options, ...more } });

async function* chunksOf({ threads }, plan, writer) {
  const { table, options } = plan;
  const job = ['writeExportPage', pagesOf(plan, table), writer, table, options];
  // Programs poll the CSV, so it gets both threads. The heavier formats need the memory more.
  const runOnPages = writer === 'csv' ? threads.runOnPages : threads.runOnPagesSparingly;
  for await (const { text } of runOnPages(...job)) yield text;
}

const csv = (app, plan) =>
  withHeader(
    plan.table.columns.map(({ heading }) => heading),
    chunksOf(app, plan, 'csv'),
  );

/** A GIS gives each column one type, so a label among numbers would turn them all into text. */
const geojson = (app, plan) =>
  featureCollection(chunksOf(app, withOptions(plan, { keepsNumbers: true }), 'geojson'));

async function* xlsx(app, plan) {
  yield* zipOf(workbookFiles(app, plan));
}

/** Each photo of an `ExportPlan`, as its `name` in an export and its `path` on disk. */
export async function* photosOf({ threads, settings }, plan) {
  for (const table of plan.tables) {
    const pages = threads.runOnPagesSparingly('listExportPhotos', pagesOf(plan, table), table);
    for await (const page of pages)
      yield* page.map(({ id, name }) => ({ name, path: photoPath(settings.photosDir, id) }));
  }
}

async function* filesWithPhotos(app, given) {
  const plan = withOptions(given, { photosAt: PHOTO_FOLDER });
  yield { name: 'submissions.xlsx', content: xlsx(app, plan) };
  const nameOf = tableNamer();
  for (const table of plan.tables)
    yield { name: `${nameOf(table)}.csv`, content: csv(app, { ...plan, table }) };

  // A file that a restore has lost must not cost the user all the others.
  const missing = [];
  for await (const { name, path } of photosOf(app, plan)) {
    const content = await readFile(path).catch((error) => {
      if (error.code !== 'ENOENT') throw error;
    });
    if (content) yield { name: PHOTO_FOLDER + name, content };
    else missing.push(`${PHOTO_FOLDER}${name}\r\n`);
  }
  if (missing.length > 0) yield { name: 'missing-photos.txt', content: missing };
}

async function* zip(app, plan) {
  yield* zipOf(filesWithPhotos(app, plan));
}

/** The chunks of the file of an `ExportPlan`, each made only when it is asked for. */
export const writeExport = (app, plan, format) => ({ csv, geojson, xlsx, zip })[format](app, plan);

/** Streams an export. A failure midway cuts the connection, so that a part is never taken for the whole. */
export const sendExport = ({ server, method }, reply, plan, format) => {
  const fileName = `${encodeURIComponent(plan.table.key ?? 'submissions')}.${format}`;
  // Excel and GDAL ask with HEAD first, for which Fastify would make the whole file and drop it.
  const chunks = method === 'HEAD' ? [] : writeExport(server, plan, format);
  return reply
    .type(format === 'csv' ? `${EXPORT_TYPES.csv}; charset=utf-8` : EXPORT_TYPES[format])
    .header('content-disposition', `attachment; filename="${fileName}"`)
    .send(Readable.from(chunks, { highWaterMark: 1 }));
};
