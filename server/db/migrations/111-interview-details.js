export const up = async (db) => {
  const columns = { startedAt: 'text', openSeconds: 'double precision', language: 'text' };
  for (const [name, type] of Object.entries(columns)) {
    await db.schema.alterTable('submissions').addColumn(name, type).execute();
  }
  await db
    .updateTable('submissions')
    .set((eb) => ({ startedAt: eb.ref('capturedAt') }))
    .execute();
};
