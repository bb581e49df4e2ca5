import assert from 'node:assert/strict';
import { test } from 'node:test';
import { periodEndOf } from '../../domain/calendar.js';
import { refused, serverForFile } from '../../tests/support/serverTest.js';
import { seedProgramme, seedResults } from '../../tests/support/waterProgramme.js';

const programme = await seedProgramme(await serverForFile());
const { repaired, ...counted } = await seedResults(programme);
const { officer, manager, project, forms } = programme;

const listBehind = ({ id, formId, repeat = '' }, which) => {
  const figure = JSON.stringify({ indicatorId: id, ...which });
  return officer.get(
    `/submissions?${new URLSearchParams({ formId, repeat, figure, total: true })}`,
  );
};

test('behind every figure and part stand as many records or rows as it counted', async () => {
  const { indicators } = await officer.get(`/projects/${project.id}/report`);
  for (const indicator of Object.values(counted)) {
    const { values } = indicators.find(({ id }) => id === indicator.id);
    assert.ok(values.length > 0);
    for (const { periodStart: from, count, groups } of values) {
      const span = { from, to: periodEndOf(from, indicator.frequency) };
      assert.equal((await listBehind(indicator, span)).total, count, indicator.name);
      for (const [key, byGroup] of Object.entries(groups)) {
        for (const [group, part] of Object.entries(byGroup)) {
          assert.equal((await listBehind(indicator, { ...span, key, group })).total, part.count);
        }
      }
    }
  }
});

test('behind a quarter stands each water point’s latest visit, and no other', async () => {
  const { items } = await listBehind(counted.working, { from: '2025-01-01', to: '2025-03-31' });
  assert.deepEqual(
    items.map(({ answers, capturedAt }) => `${answers.point} ${capturedAt.slice(5, 10)}`).sort(),
    Array.from({ length: 20 }, (_, n) => `WP ${n} ${n < 8 ? '03-20' : '03-03'}`).sort(),
  );
});

test('a question that is marked personal splits no figure, old or new', async () => {
  const { id, revision, name, sections, fields } = forms.households;
  const marked = fields.map((field) => ({ ...field, personal: field.key === 'district' }));
  await manager.post(`/projects/${project.id}/closings`, { through: '2025-03-31' });
  await manager.put(`/forms/${id}/draft`, { revision, name, sections, fields: marked });
  await manager.post(`/forms/${id}/publish`);

  const [{ parts, lateValue }] = (
    await officer.get(`/indicators/${counted.malnutrition.id}/values`)
  ).items;
  assert.deepEqual([Object.keys(parts), lateValue], [['sex'], undefined]);
  assert.doesNotMatch(JSON.stringify(await officer.get(`/projects/${project.id}/report`)), /north/);
  const breakdowns = [{ key: 'district' }];
  await refused(
    manager.send('PATCH', `/indicators/${counted.coping.id}`, { breakdowns }),
    422,
    'invalid_indicator',
  );
});
