import { MAX_LIST_BYTES } from '../../domain/xlsform/files.js';
import { needs } from '../access/permissions.js';
import { inProject, inProjectOf } from '../access/scopes.js';
import * as is from '../http/schemas.js';
import { importSheet } from './editing.js';
import entryRoutes from './entryRoutes.js';
import erasingRoutes from './erasingRoutes.js';
import exportRoutes from './exportRoutes.js';
import { openRegister } from './reading.js';
import {
  changeRegister,
  createRegister,
  deleteRegister,
  describeRegisters,
  findUses,
} from './registers.js';
import { frequency, imported, register, settings, sheet, written } from './schemas.js';
import { findRegister, findRegistersOf } from './stored.js';

const inRegister = inProjectOf('registers');

const readRegister = async (db, request) => {
  const { caller, ...opened } = await openRegister(db, request);
  return (await describeRegisters(db, caller, [opened]))[0];
};

export default async (app) => {
  for (const routes of [entryRoutes, erasingRoutes, exportRoutes]) await app.register(routes);

  app.get('/projects/:id/registers', {
    config: needs('viewProject', inProject()),
    schema: {
      summary: 'List a project’s registers',
      params: is.byId,
      response: { 200: is.pageOf(register) },
    },
    handler: async ({ userId, params, access: { role } }) => {
      const registers = await findRegistersOf(app.db, params.id);
      return { items: await describeRegisters(app.db, { userId, role }, registers), next: null };
    },
  });

  app.post('/projects/:id/registers', {
    config: needs('editRegisters', inProject()),
    bodyLimit: MAX_LIST_BYTES,
    schema: {
      summary: 'Make a register, empty or from a sheet',
      params: is.byId,
      body: is.object({ name: is.name }, { id: is.id, sheet }),
      response: is.createdOrRepeated(register),
    },
    handler: (request, reply) =>
      request.write(async (trx) => {
        const { userId, access, params, body } = request;
        const { id, created } = await createRegister(trx, params.id, body);
        if (created && body.sheet) await importSheet(trx, userId, id, body.sheet);
        reply.code(created ? 201 : 200);
        return readRegister(trx, { userId, access, params: { id } });
      }),
  });

  app.get('/registers/:id', {
    config: needs('viewProject', inRegister),
    schema: { summary: 'Read a register', params: is.byId, response: { 200: register } },
    handler: (request) => readRegister(app.db, request),
  });

  app.patch('/registers/:id', {
    config: needs('editRegisters', inRegister),
    schema: {
      summary: 'Rename a register, limit people to areas, or set how often a form is due',
      params: is.byId,
      body: settings,
      response: { 200: register },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await changeRegister(trx, request.params.id, request.body);
        return readRegister(trx, request);
      }),
  });

  app.delete('/registers/:id', {
    config: needs('editRegisters', inRegister),
    schema: {
      summary: 'Delete a register that nothing uses',
      params: is.byId,
      response: { 200: written },
    },
    handler: (request) =>
      request.write(async (trx) => {
        await deleteRegister(trx, request.params.id);
        return { id: request.params.id };
      }),
  });

  app.post('/registers/:id/sheets', {
    config: needs('editRegisters', inRegister),
    bodyLimit: MAX_LIST_BYTES,
    schema: {
      summary: 'Add and update entries from a sheet: all of it, or none',
      params: is.byId,
      body: sheet,
      response: { 200: imported },
    },
    handler: (request) =>
      request.write((trx) => importSheet(trx, request.userId, request.params.id, request.body)),
  });

  app.get('/registers/:id/coverage', {
    config: needs('viewAllEntries', inRegister),
    schema: {
      summary: 'How many entries a form reached in each period',
      params: is.byId,
      querystring: is.object({ formId: is.id }, { frequency, missedIn: is.date }),
      response: {
        200: is.pageOf(is.record({ periodStart: is.date, expected: is.count, visited: is.count })),
      },
    },
    handler: async ({ params, query }) => {
      const use = (await findUses(app.db, [params.id])).find((one) => one.formId === query.formId);
      const asked = { frequency: use?.frequency ?? 'monthly', ...query };
      const found = await findRegister(app.db, params.id);
      return { items: await app.threads.run('readCoverage', found, asked, Date.now()), next: null };
    },
  });
};
