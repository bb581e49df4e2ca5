import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addPerson, publishForm, seedTeam, submit } from '../../tests/support/serverSeed.js';
import { idsOf, readAll, refused, serverForFile } from '../../tests/support/serverTest.js';

const server = await serverForFile();

const dayIn = (timeZone, time) => new Date(time).toLocaleDateString('en-CA', { timeZone });

test('any filters, at any page size, give the visible records, latest first', async () => {
  const near = await seedTeam(server, { timeZone: 'Pacific/Kiritimati' });
  const { admin, officer, field } = near;
  const { portfolioId, startDate, endDate } = near.project;
  const details = { portfolioId, startDate, endDate, name: 'Far', timeZone: 'Pacific/Pago_Pago' };
  const far = {
    admin,
    project: await admin.post('/projects', { ...details, memberIds: [field.id] }),
  };
  const forms = [await publishForm(near), await publishForm(near), await publishForm(far)];
  const zones = Object.fromEntries(
    [near, far].map(({ project }) => [project.id, project.timeZone]),
  );

  const records = [];
  const plan = fc.tuple(
    fc.constantFrom(...forms),
    fc.constantFrom(admin, field),
    fc.nat(72),
    fc.boolean(),
  );
  for (const [form, author, hour, approved] of fc.sample(plan, { seed: 5, numRuns: 60 })) {
    const capturedAt = new Date(Date.UTC(2026, 2, 1, hour)).toISOString();
    const record = await submit(author, form, undefined, { capturedAt });
    const review = `/submissions/${record.id}/review`;
    records.unshift(approved ? await admin.post(review, { decision: 'approve' }) : record);
  }
  records.sort((a, b) => b.capturedAt.localeCompare(a.capturedAt));

  const day = fc.constantFrom('2026-03-01', '2026-03-02', '2026-03-03');
  const anyFilters = fc.record(
    {
      projectId: fc.constant(near.project.id),
      formId: fc.constantFrom(...idsOf(forms.slice(0, 2))),
      status: fc.constantFrom('submitted', 'approved'),
      from: day,
      to: day,
      mine: fc.boolean(),
      withIds: fc.subarray(idsOf(records), { minLength: 1 }),
      limit: fc.integer({ min: 3, max: 20 }),
    },
    { requiredKeys: ['limit'] },
  );
  const property = fc.asyncProperty(
    fc.constantFrom(admin, officer, field),
    anyFilters,
    async (person, filters) => {
      const { from = '0', to = '9', mine, withIds, limit, ...equal } = filters;
      const expected = records
        .filter((record) => Object.keys(equal).every((name) => record[name] === equal[name]))
        .filter(({ id }) => !withIds || withIds.includes(id))
        .filter(({ submittedBy }) => !(mine || person === field) || submittedBy === person.id)
        .filter(({ projectId }) => person !== officer || projectId === near.project.id)
        .filter(({ projectId, capturedAt }) => {
          const captured = dayIn(zones[projectId], capturedAt);
          return captured >= from && captured <= to;
        });
      const listed = await readAll(person, `/submissions?${new URLSearchParams(filters)}`);
      assert.deepEqual(idsOf(listed), idsOf(expected));
    },
  );
  await fc.assert(property, { seed: 5, numRuns: 200 });
});

test("a field user cannot open a colleague's record", async () => {
  const team = await seedTeam(server);
  const { id } = await submit(await addPerson(team, 'field'), await publishForm(team));
  await refused(team.field.send('GET', `/submissions/${id}`), 403, 'forbidden');
});

test('a bad limit, cursor or date is refused', async () => {
  const { admin } = await seedTeam(server);
  const wrongCursor = Buffer.from('["a","b"]').toString('base64url');
  for (const query of [
    'limit=1001',
    'limit=0',
    'cursor=x',
    `cursor=${wrongCursor}`,
    'from=1/3/26',
  ]) {
    await refused(admin.send('GET', `/submissions?${query}`), 400, 'malformed');
  }
});
