import assert from 'node:assert/strict';
import { addPerson, publishForm, recordFor, seedTeam } from './serverSeed.js';

// A made-up household survey, for trying the quality rules. Amounts are log-normal, rounded as
// people report them, and often zero. No real interview is behind any of it.

const MINUTE = 60_000;
const DEGREES_PER_METRE = 1 / 111_320;
const INTERVIEWS_A_DAY = 10;
const DISTRICTS = ['north', 'lake', 'hills', 'town'];
const SOURCES = ['piped', 'borehole', 'well', 'river', 'dk'];
const CROPS = ['maize', 'beans', 'cassava', 'millet'];

const named = (values) => ({
  options: values,
  optionLabels: Object.fromEntries(
    values.map((one) => [one, one === 'dk' ? 'Don’t know' : one[0].toUpperCase() + one.slice(1)]),
  ),
});
const ask = (key, type, label, more) => ({ key, type, label, ...more });
const inSection = (section, fields) => fields.map((field) => ({ ...field, section }));
const hasConsent = { field: 'consent', op: 'eq', value: true };

export const SIMULATED_FORM = {
  name: 'Household survey',
  sections: [
    { key: 'home', title: 'The household', showIf: hasConsent },
    { key: 'members', title: 'Members', repeat: {}, showIf: hasConsent },
  ],
  fields: [
    ask('household', 'text', 'Household number', { required: true, unique: true }),
    ask('district', 'select', 'District', { required: true, ...named(DISTRICTS) }),
    ask('place', 'gps', 'Location'),
    ask('consent', 'yesno', 'May we ask some questions?', { required: true }),
    ...inSection('home', [
      ask('head', 'text', 'Name of the head', { personal: true }),
      ask('source', 'select', 'Main source of water', named(SOURCES)),
      ask('litres', 'number', 'Litres fetched yesterday'),
      ask('income', 'number', 'Income last month', {
        specialValues: [{ value: -99, label: 'Don’t know' }],
        min: 0,
      }),
      ask('debt', 'number', 'Debt'),
      ask('goats', 'number', 'Goats'),
      ask('hectares', 'number', 'Hectares farmed'),
      ask('crops', 'multiselect', 'Crops grown', named(CROPS)),
      ask('visited', 'date', 'Date of the visit'),
    ]),
    ...inSection('members', [
      ask('sex', 'select', 'Sex', named(['female', 'male'])),
      ask('age', 'number', 'Age'),
      ask('height', 'number', 'Height in cm', { showIf: { field: 'age', op: 'lt', value: 5 } }),
    ]),
  ],
};

const diceFrom = (seed) => {
  let state = seed * 7919;
  const even = () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
  const normal = () => Math.sqrt(-2 * Math.log(even())) * Math.cos(2 * Math.PI * even());
  const skewed = (median, sigma, step = 1) =>
    Math.ceil((median * Math.exp(sigma * normal())) / step) * step;
  return {
    even,
    normal,
    skewed,
    pick: (values) => values[Math.floor(even() ** 1.5 * values.length)],
  };
};

const householdOf = ({ even, normal, skewed, pick }, visited) => ({
  head: `Person ${Math.floor(even() * 1e6)}`,
  source: pick(SOURCES),
  litres: even() < 0.03 ? undefined : skewed(60, 0.7, 5),
  income: even() < 0.08 ? -99 : skewed(4000, 1.1, 100),
  debt: even() < 0.6 ? 0 : skewed(1500, 1.5, 50),
  goats: even() < 0.5 ? 0 : skewed(3, 0.9),
  hectares: skewed(8, 0.9) / 10,
  crops: CROPS.filter((_, at) => even() < 0.7 / (at + 1)),
  visited,
  members: Array.from({ length: Math.min(skewed(4, 0.5), 20) }, () => {
    const age = Math.floor(80 * even() ** 2);
    const height = age < 5 ? Math.round(60 + 10 * age + 4 * normal()) : undefined;
    return { sex: even() < 0.5 ? 'female' : 'male', age, height };
  }),
});

/**
 * Honest interviews, as `{ collector, answers, capturedAt, openSeconds }`. Collectors differ in
 * speed and walk from house to house, and one household in twenty refuses.
 */
export const simulateInterviews = (length, { collectors, firstDay, seed = 1 }) => {
  const dice = diceFrom(seed);
  const walks = Array.from({ length: collectors }, () => ({
    speed: Math.exp(0.2 * dice.normal()),
  }));
  return Array.from({ length }, (_, n) => {
    const [collector, turn] = [n % collectors, Math.floor(n / collectors)];
    const walk = walks[collector];
    const district = collector % DISTRICTS.length;
    if (turn % INTERVIEWS_A_DAY === 0) {
      walk.ms = Date.parse(`${firstDay}T06:00:00Z`) + (turn / INTERVIEWS_A_DAY) * 1440 * MINUTE;
      walk.lat = 0.15 * (district % 2) + 0.04 * dice.normal();
      walk.lng = 34.5 + 0.12 * district + 0.04 * dice.normal();
    }
    const [metres, bearing] = [dice.skewed(70, 0.7), 2 * Math.PI * dice.even()];
    walk.lat += metres * Math.cos(bearing) * DEGREES_PER_METRE;
    walk.lng += metres * Math.sin(bearing) * DEGREES_PER_METRE;
    const consent = dice.even() > 0.05;
    const answers = {
      household: `HH-${1000 + n}`,
      district: DISTRICTS[district],
      place: { lat: walk.lat, lng: walk.lng, accuracyM: 8 },
      consent,
      ...(consent && householdOf(dice, new Date(walk.ms).toISOString().slice(0, 10))),
    };
    const usual = consent ? 420 + 90 * answers.members.length : 60;
    const openSeconds = dice.skewed(usual * walk.speed, 0.4);
    walk.ms += openSeconds * 1000 + dice.skewed(8, 0.5) * MINUTE;
    return { collector, answers, capturedAt: new Date(walk.ms).toISOString(), openSeconds };
  });
};

/** Sends each interview as its collector among `people`, and gives the records in the same order. */
export const sendInterviews = async (form, people, interviews) => {
  const records = interviews.map(({ collector, answers, ...details }) =>
    recordFor(form, answers, details),
  );
  for (const [at, person] of people.entries()) {
    const own = records.filter((_, n) => interviews[n].collector === at);
    while (own.length > 0) {
      const { items } = await person.post('/submissions/batch', { items: own.splice(0, 100) });
      assert.equal(
        items.find(({ error }) => error),
        undefined,
      );
    }
  }
  return records;
};

/** A team with such a survey under way. The first two interviews share a number, and the third has 8,000 litres. */
export const seedSurvey = async (server, length) => {
  const team = await seedTeam(server, { sites: [{ name: 'Field office', lat: 0.08, lng: 34.62 }] });
  const people = [team.field, await addPerson(team, 'field', 'Second collector'), team.officer];
  await addPerson(team, 'field', 'Silent collector');
  const form = await publishForm(team, SIMULATED_FORM);
  const interviews = simulateInterviews(length, {
    collectors: 3,
    firstDay: team.project.startDate,
  });
  interviews[1].answers.household = interviews[0].answers.household;
  Object.assign(interviews[2].answers, { consent: true, litres: 8000 });
  const records = await sendInterviews(form, people, interviews);
  return { ...team, form, records, dataPath: `projects/${team.project.id}/forms/${form.id}/data` };
};
