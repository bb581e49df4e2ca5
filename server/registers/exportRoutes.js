import { LABEL, valueOf } from '../../domain/registers/register.js';
import { ID_COLUMN, STATE_COLUMN } from '../../domain/registers/sheets.js';
import { XLSX_TYPE } from '../../domain/xlsform/files.js';
import { needs } from '../access/permissions.js';
import { inProjectOf } from '../access/scopes.js';
import { logActivity } from '../activity/log.js';
import { csvLines, sendCsv } from '../http/csv.js';
import * as is from '../http/schemas.js';
import { convertOrRefuse } from '../xlsform/convert.js';
import { listEntries, openRegister } from './reading.js';
import { HELD } from './stored.js';

async function* pagesOfRows(db, register, names, format) {
  let cursor;
  do {
    const { items, next } = await listEntries(db, register, { states: HELD, cursor });
    yield format(
      items.map((one) => [one.id, ...names.map((name) => valueOf(one, name)), one.state]),
    );
    cursor = next;
  } while (cursor);
}

/** An export's `columns`, and `pages(format)` of its rows. One with personal properties is logged. */
const startExport = async (app, request, format) => {
  const register = await openRegister(app.db, request);
  const { personal } = request.query;
  const names = [LABEL, ...register.properties].filter(
    (name) => personal || !register.personal.includes(name),
  );
  if (personal && register.personal.length > 0) {
    const details = { format, personal, registerName: register.name };
    const download = { userId: request.userId, projectId: register.projectId, details };
    await app.store.write((trx) => logActivity(trx, [{ ...download, action: 'downloaded' }]));
  }
  return {
    columns: [ID_COLUMN, ...names, STATE_COLUMN],
    pages: (formatRows) => pagesOfRows(app.db, register, names, formatRows),
  };
};

const exporting = (type) => ({
  config: needs('viewAllEntries', inProjectOf('registers')),
  schema: {
    summary: 'Export a register; `personal` includes its personal properties',
    params: is.byId,
    querystring: is.object({}, { personal: is.flag }),
    response: { 200: is.fileOf(type) },
  },
});

export default async (app) => {
  app.get('/registers/:id/entries.csv', exporting('text/csv'), async (request, reply) => {
    const { columns, pages } = await startExport(app, request, 'csv');
    return sendCsv(reply, 'entries.csv', columns, pages(csvLines));
  });

  app.get('/registers/:id/entries.xlsx', exporting(XLSX_TYPE), async (request, reply) => {
    const { columns, pages } = await startExport(app, request, 'xlsx');
    const rows = [];
    for await (const page of pages((some) => some)) rows.push(...page);
    const bytes = await convertOrRefuse('writeTable', { columns, rows });
    reply.type(XLSX_TYPE).header('content-disposition', 'attachment; filename="entries.xlsx"');
    return Buffer.from(bytes);
  });
};
