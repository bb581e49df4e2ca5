import { can } from '../../domain/roles.js';
import { MAX_LIST_BYTES } from '../../domain/xlsform/files.js';
import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import { acceptFiles, takesFile } from '../http/files.js';
import * as is from '../http/schemas.js';
import { attachFile } from './editing.js';
import { readFile, storeFile } from './files.js';
import { readForm } from './reading.js';
import { fileParams, form, ifAtRevision, listFile, storedFile } from './schemas.js';
import { prepareList, receiveFile } from './uploadedFiles.js';

const reader = needs('viewProject', inProjectOf('forms'));
const editor = needs('editForms', inProjectOf('forms'));

export default async (app) => {
  acceptFiles(app);
  const receive = async (request) =>
    receiveFile(request, await readForm(app.db, request.userId, request.params.id));
  const store = (request, file) =>
    request.write(async (trx) => {
      await storeFile(trx, request.params.id, file);
      return { file: file.entry, firstRows: file.firstRows };
    });

  app.put('/forms/:id/files/:name', {
    config: editor,
    schema: {
      ...takesFile,
      summary: 'Put a list or a picture in the draft, starting one if there is none',
      params: fileParams,
      querystring: ifAtRevision,
      response: { 200: is.record({ ...form.properties, ...storedFile }) },
    },
    handler: async (request) => {
      const { userId, params, query } = request;
      const file = await receive(request);
      return request.write(async (trx) => {
        await attachFile(trx, userId, params.id, file, query.revision);
        const draft = await readForm(trx, userId, params.id);
        return { ...draft, file: file.entry, firstRows: file.firstRows };
      });
    },
  });

  app.post('/forms/:id/files/:name', {
    config: editor,
    schema: {
      ...takesFile,
      summary: 'Store a list or a picture for a later save of the draft to name',
      params: fileParams,
      response: { 200: is.record(storedFile) },
    },
    handler: async (request) => store(request, await receive(request)),
  });

  app.post('/forms/:id/list-files', {
    config: editor,
    bodyLimit: MAX_LIST_BYTES,
    schema: {
      summary: 'Store a table as a list for a later save of the draft to name',
      params: is.byId,
      body: listFile,
      response: { 200: is.record(storedFile) },
    },
    handler: async (request) => {
      const { name, ...table } = request.body;
      return store(request, await prepareList(name, { table }));
    },
  });

  app.get('/forms/:id/file-contents/:hash', {
    config: reader,
    schema: {
      summary: 'Download a file: a list as JSON, or a picture',
      params: is.object({ id: is.id, hash: is.text }),
      response: { 200: is.fileOf('*/*') },
    },
    handler: async ({ params, access }, reply) => {
      const withDraft = can(access.role, 'editForms');
      const { content, type } = await readFile(app.db, params.id, params.hash, { withDraft });
      reply.type(type);
      return content;
    },
  });
};
