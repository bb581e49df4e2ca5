import { MAX_IMPORT_BYTES } from '../../domain/limits.js';
import { exportFileName, MAX_LIST_BYTES, XLSX_TYPE } from '../../domain/xlsform/files.js';
import { REPORT_EFFECTS } from '../../domain/xlsform/report.js';
import { needs } from '../access/permissions.js';
import { inProject, inProjectOf } from '../access/scopes.js';
import { createForm } from '../forms/editing.js';
import { describeFile, findKnownFiles } from '../forms/files.js';
import { readForm } from '../forms/reading.js';
import { form, table, versionParams } from '../forms/schemas.js';
import { withFileRows } from '../forms/versions.js';
import { acceptFiles, readUploadedFile, takesFile } from '../http/files.js';
import * as is from '../http/schemas.js';
import { convertOrRefuse } from './convert.js';
import { acknowledgeReport, keepReport, readReport } from './reports.js';

const report = is.listOf(
  is.record({
    sheet: is.text,
    row: is.count,
    name: is.text,
    label: is.text,
    reason: is.text,
    effect: is.oneOf(REPORT_EFFECTS),
    key: is.text,
  }),
);
const keptReport = { 200: is.record({ report, acknowledged: is.flag }) };

const importer = needs('editForms', inProject('query.projectId'));
const editor = needs('editForms', inProjectOf('forms'));

/** An export names its form's files by their hashes, so those that the user has here come along. */
const storeImport = async (trx, userId, projectId, imported) => {
  const newFiles = imported.listFiles.map(({ firstRows, ...list }) =>
    describeFile({ kind: 'list', ...list }),
  );
  const named = [
    ...(await findKnownFiles(trx, userId, imported.knownFiles)),
    ...newFiles.map(({ entry }) => entry),
  ];
  const files = [...new Map(named.map((file) => [file.name, file])).values()];
  const content = { ...imported.form, id: undefined, projectId, files: files[0] && files };
  const { id } = await createForm(trx, userId, content, newFiles);
  await keepReport(trx, id, imported.report);
  return id;
};

export default async (app) => {
  acceptFiles(app);
  app.post('/forms/import/languages', {
    config: importer,
    schema: {
      ...takesFile,
      summary: 'List the languages of an XLSForm workbook, creating nothing',
      querystring: is.object({ projectId: is.id }),
      response: { 200: is.record({ languages: is.listOf(is.text), defaultLanguage: is.text }) },
    },
    handler: async (request) =>
      convertOrRefuse('languages', await readUploadedFile(request, MAX_IMPORT_BYTES)),
  });

  app.post('/forms/import', {
    config: importer,
    schema: {
      ...takesFile,
      summary: 'Make a draft from an XLSForm workbook, and report what did not carry over',
      querystring: is.object({ projectId: is.id }, { language: is.text, fileName: is.text }),
      response: { 201: is.record({ form, report, language: is.text }) },
    },
    handler: async (request, reply) => {
      const { userId, query } = request;
      const { bytes, filename } = await readUploadedFile(request, MAX_IMPORT_BYTES);
      const { language, fileName = filename } = query;
      const imported = await convertOrRefuse('import', { bytes, fileName, language });
      return request.write(async (trx) => {
        const id = await storeImport(trx, userId, query.projectId, imported);
        reply.code(201);
        return {
          form: await readForm(trx, userId, id),
          report: (await readReport(trx, id)).report,
          language: imported.language,
        };
      });
    },
  });

  app.post('/forms/import/table', {
    config: importer,
    schema: {
      ...takesFile,
      summary: 'Read a CSV file, a workbook or a GeoJSON file as a table, storing nothing',
      querystring: is.object({ projectId: is.id }),
      response: { 200: is.record(table) },
    },
    handler: async (request, reply) => {
      const { bytes } = await readUploadedFile(request, MAX_LIST_BYTES);
      const { content } = await convertOrRefuse('list', { bytes });
      reply.type('application/json');
      return Buffer.from(content);
    },
  });

  app.post('/forms/export/table', {
    config: importer,
    bodyLimit: MAX_LIST_BYTES,
    schema: {
      summary: 'Write a table as a workbook, storing nothing',
      querystring: is.object({ projectId: is.id }),
      body: is.object(table),
      response: { 200: is.fileOf(XLSX_TYPE) },
    },
    handler: async ({ body }, reply) => {
      const bytes = await convertOrRefuse('writeTable', body);
      reply.type(XLSX_TYPE);
      return Buffer.from(bytes);
    },
  });

  app.get('/forms/:id/import-report', {
    config: editor,
    schema: {
      summary: 'Read the report of the import that made a form',
      params: is.byId,
      response: keptReport,
    },
    handler: ({ params }) => readReport(app.db, params.id),
  });

  app.post('/forms/:id/import-report/acknowledge', {
    config: editor,
    schema: { summary: 'Acknowledge an import report', params: is.byId, response: keptReport },
    handler: (request) =>
      request.write(async (trx) => {
        await acknowledgeReport(trx, request.params.id);
        return readReport(trx, request.params.id);
      }),
  });

  app.get('/forms/:id/versions/:n/xlsform', {
    config: needs('viewProject', inProjectOf('forms')),
    schema: {
      summary: 'Export one version as an XLSForm workbook',
      params: versionParams,
      response: { 200: is.fileOf(XLSX_TYPE) },
    },
    handler: async ({ userId, params }, reply) => {
      const version = await readForm(app.db, userId, params.id, params.n);
      const bytes = await convertOrRefuse('export', await withFileRows(app.db, version));
      const fileName = encodeURIComponent(exportFileName(version));
      reply
        .type(XLSX_TYPE)
        .header('content-disposition', `attachment; filename*=UTF-8''${fileName}`);
      return Buffer.from(bytes);
    },
  });
};
