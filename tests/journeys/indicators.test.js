import assert from 'node:assert/strict';
import { eventually, journey } from '#journey';
import { indicatorOn, saveIndicators, seedLogframe, valuesOf } from '../support/planSeed.js';
import { seedTeam } from '../support/serverSeed.js';
import { RECORDS, seedProgramme } from '../support/waterProgramme.js';

// What the programme's records come to, worked out here with none of the product's code.
const homes = RECORDS.households.map(([, answers]) => answers);
const share = (list, meets) => (100 * list.filter(meets).length) / list.length;
const mean = (list, amountOf) => list.reduce((sum, one) => sum + amountOf(one), 0) / list.length;
const children = homes
  .flatMap(({ members }) => members)
  .filter(({ months, muac }) => months >= 6 && months <= 59 && muac);
const malnourished = (sex) =>
  share(
    children.filter((child) => !sex || child.sex === sex),
    ({ muac }) => muac < 125,
  );
// Everybody came to the last of the three trainings.
const trainees = (meets) => RECORDS.trainings[2][1].members.filter(meets).length;
const lastVisits = new Map(
  [...RECORDS.visits]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([, visit]) => [visit.point, visit]),
);

const EXPECTED = {
  'Basic water': [
    share(
      homes.filter(({ source, minutes }) => source === 'river' || minutes !== 999),
      ({ source, minutes }) => source !== 'river' && minutes <= 30,
    ),
  ],
  'Acceptable diet': [
    share(
      homes,
      (h) =>
        2 * h.staples +
          3 * h.pulses +
          h.vegetables +
          h.fruit +
          4 * (h.meat + h.milk) +
          (h.sugar + h.oil) / 2 >
        35,
    ),
  ],
  Coping: [
    mean(homes, (h) => h.cheaper + 2 * h.borrowed + h.smaller + 3 * h.adultsLess + h.fewerMeals),
  ],
  Litres: [mean(homes, ({ litres, people }) => litres / people)],
  Malnutrition: [malnourished(), { sex: { f: malnourished('f'), m: malnourished('m') } }],
  Trained: [
    60,
    {
      sex: { f: 36, m: 24 },
      age: {
        '<18': trainees(({ age }) => age < 18),
        '18-<50': trainees(({ age }) => age >= 18 && age < 50),
        '50+': trainees(({ age }) => age >= 50),
      },
    },
  ],
  Working: [share([...lastVisits.values()], ({ works }) => works)],
};

journey(
  'seven indicators that donors ask for are defined with pickers alone',
  async ({ app, server }) => {
    const { manager, project } = await seedProgramme(server);
    await app.signIn(manager, `projects/${project.id}/logframe`);

    const define = async (name, form, calculation, details) => {
      await app.press('Add indicator to Goal');
      await app.type('Name', name);
      await app.choose('Data source', 'Answers to a form');
      await app.choose('Form', form);
      await app.choose('Calculation', calculation);
      await app.type('Target', '100');
      await app.choose('Frequency', 'Quarterly');
      await details();
      await app.press('Save');
      await app.see(`Actions for ${name}`);
    };
    /** Adds comparisons to a condition. `earlier` is how many other conditions stand above it. */
    const compare = async (start, comparisons, earlier = 0) => {
      for (const [index, [question, op, value]] of comparisons.entries()) {
        await app.press(index === 0 ? start : 'Add condition');
        const place = { within: earlier ? start.slice(0, -1) : `Condition ${index + 1}` };
        await app.choose('Question', question, place);
        await app.choose('Comparison', op, place);
        await (typeof value === 'number'
          ? app.type('Value', `${value}`, place)
          : app.choose('Value', value, place));
      }
    };
    const breakDown = async (number, question) => {
      await app.press('Add breakdown');
      await app.choose(`Breakdown ${number}`, question);
    };
    const TOP = 'The percentage for which…';

    await define('Basic water', 'Household survey', 'Percentage', () =>
      compare(TOP, [
        ['2. Main water source', 'is not', 'River'],
        ['3. Minutes to fetch water', 'is at most', 30],
      ]),
    );
    await define('Acceptable diet', 'Household survey', 'Percentage', () =>
      compare(TOP, [['19. Food consumption score', 'is more than', 35]]),
    );
    await define('Coping', 'Household survey', 'Average', () =>
      app.choose('Question', 'Coping index'),
    );
    await define('Litres', 'Household survey', 'Average', () =>
      app.choose('Question', 'Litres for each person'),
    );
    await define('Malnutrition', 'Household survey', 'Percentage', async () => {
      await app.choose('What is counted', 'Rows of “Household members”');
      await compare('Only count when…', [
        ['23. Age in months', 'is at least', 6],
        ['23. Age in months', 'is at most', 59],
      ]);
      await compare(TOP, [['24. MUAC', 'is less than', 125]], 1);
      await breakDown(1, 'Sex');
      await app.see(
        'Percentage of “Household members” where “Age in months” is at least 6 and “Age in months” is at most 59, for which “MUAC” is less than 125, by “Sex”',
      );
      await app.see(`of ${children.length}`);
      await app.screenshot('indicator-sentence');
    });
    await define('Trained', 'Training attendance', 'Count', async () => {
      await app.choose('What is counted', 'Rows of “Participants”');
      await app.choose('Count once for each', 'ID card');
      await app.choose('Date that sets the period', 'Date of training');
      await breakDown(1, 'Sex');
      await breakDown(2, 'Age');
      await app.type('Bands of breakdown 2 start at', '18, 50');
      await app.see('Left out: 90 with the same “ID card” as another.');
    });
    await define('Working', 'Water point visit', 'Percentage', async () => {
      await compare(TOP, [['2. Does water come?', 'is', 'Yes']]);
      await app.choose('Count once for each', 'Water point');
    });

    await eventually(async () => {
      const { indicators } = await manager.get(`/projects/${project.id}/indicators`);
      assert.deepEqual(
        indicators.map(({ name }) => name),
        Object.keys(EXPECTED),
      );
      for (const { id, name, progress } of indicators) {
        const [actual, parts = {}] = EXPECTED[name];
        assert.ok(
          Math.abs(progress.actual - actual) < 1e-9,
          `${name}: ${progress.actual}, not ${actual}`,
        );
        assert.deepEqual((await manager.get(`/indicators/${id}/values`)).items[0].parts, parts);
      }
    });
  },
  { width: 'desktop' },
);

journey(
  'offline edits go one by one: a refused one is set aside, and an overtaken one asks',
  async ({ app, server }) => {
    const team = await seedTeam(server, { startDate: '2025-01-01', endDate: '2025-12-31' });
    const { admin, manager, project } = team;
    const url = `/projects/${project.id}`;
    const { goal } = await seedLogframe(team);
    const [wells, taps] = await saveIndicators(
      team,
      ...['Wells', 'Taps'].map((name) => indicatorOn(goal, { name })),
    );
    await app.signIn(manager, `${url.slice(1)}/reports`);
    await app.choose('Period', 'Sept 2025');
    await app.see('Enter value: Wells');
    await app.goOffline();

    const enter = async (value, period) => {
      await app.press('Enter value: Wells');
      if (period) await app.choose('For the period', period);
      await app.type('Value', value);
      await app.press('Save');
    };
    const edit = async (name, change) => {
      await app.press(`Actions for ${name}`);
      await app.press('Edit');
      await change();
      await app.press('Save');
    };
    await enter('5');
    await enter('3', 'Jan 2025');
    await edit('Taps', () => app.choose('Frequency', 'Annual'));
    await edit('Wells', () => app.type('Target', '10'));
    await app.see('50% achieved');

    await admin.post(`/indicators/${wells.id}/values`, { periodStart: '2025-09-01', value: 7 });
    await admin.post(`${url}/closings`, { through: '2025-01-31' });
    await admin.post(`${url}/indicators`, indicatorOn(goal, { name: 'Pumps' }));
    await app.goOnline();
    await app.press('sync-status');
    await app.see('Edit of indicator: Taps');
    await app.see('This period is closed. A manager can reopen it.');
    await app.see('Test admin');
    await app.screenshot('indicator-conflict');
    await app.press('Keep my version');

    await eventually(async () => {
      assert.deepEqual(await valuesOf(admin, wells), { '2025-09-01': 5 });
      const { indicators } = await admin.get(`${url}/indicators`);
      assert.deepEqual(
        indicators.map(({ name, target, frequency }) => [name, target, frequency]),
        [
          ['Wells', 10, 'monthly'],
          ['Taps', 100, taps.frequency],
          ['Pumps', 100, 'monthly'],
        ],
      );
    });
  },
);
