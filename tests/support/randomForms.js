import fc from 'fast-check';

const WORDS = ['Water', 'São Tomé', 'العمر', 'गाँव', "l'école", 'a "b" <c>', '100%', '=1+1', '井戸'];
const OPTIONS = ['piped', 'well', 'river', 'rain', '1', '2', 'none'];
const DATES = ['2020-02-29', '2024-12-31', '2025-03-01', '2025-03-02', '2031-01-01'];
const NUMBERS = [-3, 0, 0.5, 1, 2, 7, 12.5, 20, 21, 99];
const TYPES = ['text', 'number', 'select', 'multiselect', 'date', 'yesno', 'gps', 'photo', 'note'];
const ORDERED_OPS = ['eq', 'ne', 'lt', 'lte', 'gt', 'gte'];

/** A moment whose date lies between the dates that forms and answers draw from. */
export const CAPTURED_AT = '2025-03-01T00:30:00+05:30';

/** Choices made through fast-check, so that failures still shrink. */
const diceOf = (generate) => {
  const upTo = (max) => generate(fc.nat, max);
  const oneIn = (count) => upTo(count - 1) === count - 1;
  const pick = (items) => items[upTo(items.length - 1)];
  return {
    upTo,
    oneIn,
    pick,
    several: (max, make) => Array.from({ length: 1 + upTo(max - 1) }, (_, index) => make(index)),
    maybe: (name, make) => (oneIn(3) ? { [name]: make() } : {}),
    phrase: () => `${pick(WORDS)} ${upTo(99)}`,
  };
};

const choices = ({ upTo, maybe, phrase }) => {
  const options = OPTIONS.slice(upTo(4));
  const labels = () => Object.fromEntries(options.map((one) => [one, `${phrase()} ${one}`]));
  return { options, ...maybe('optionLabels', labels) };
};

const SETTINGS = {
  text: ({ maybe }) => ({ ...maybe('min', () => 2), ...maybe('max', () => 12) }),
  number: ({ maybe, oneIn, pick }) => ({
    ...maybe('integer', () => true),
    ...(oneIn(3)
      ? { min: 0, max: 20, specialValues: [{ value: 99, label: "Don't know" }] }
      : { ...maybe('min', () => pick([-3, 0, 1])), ...maybe('max', () => pick([7, 20])) }),
  }),
  select: choices,
  multiselect: (dice) => ({
    ...choices(dice),
    ...dice.maybe('exclusiveOptions', () => ['none']),
    ...dice.maybe('min', () => 1),
    ...dice.maybe('max', () => 2),
  }),
  date: ({ maybe, pick }) => ({
    ...maybe('min', () => '2024-12-31'),
    ...maybe('max', () => pick(['today', '2031-01-01'])),
  }),
  photo: ({ maybe, pick }) => maybe('max', () => pick([1, 2, 5])),
};

const comparisonOn = ({ key, type, options }, earlier, { pick, oneIn }) => {
  if (type === 'gps' || type === 'photo' || oneIn(5)) return { field: key, op: 'answered' };
  if (type === 'multiselect') return { field: key, op: 'has', value: pick(options) };

  const isOrdered = type === 'number' || type === 'date';
  const op = pick(isOrdered ? ORDERED_OPS : ['eq', 'ne']);
  const peers = earlier.filter((other) => other.type === type && other.key !== key);
  if (isOrdered && peers.length > 0 && oneIn(2)) {
    return { field: key, op, otherField: pick(peers).key };
  }
  const values = { text: WORDS, number: [1, 2, 7], date: DATES, yesno: [true, false] };
  return { field: key, op, value: pick(options ?? values[type]) };
};

const conditionOn = (earlier, dice, depth = 2) => {
  if (depth === 0 || !dice.oneIn(3)) return comparisonOn(dice.pick(earlier), earlier, dice);
  const part = () => conditionOn(earlier, dice, depth - 1);
  const kind = dice.pick(['all', 'any', 'not']);
  return { [kind]: kind === 'not' ? part() : [part(), part()] };
};

const answerable = (fields) => fields.filter(({ type }) => type !== 'note');

const maybeShowIf = (fields, dice) =>
  fields.length > 0 ? dice.maybe('showIf', () => conditionOn(answerable(fields), dice)) : {};

const nextField = (fields, dice) => {
  const index = fields.length;
  const type = dice.pick(index === 0 ? TYPES.slice(0, -1) : TYPES);
  const field = {
    key: `q${index}`,
    label: dice.phrase(),
    type,
    ...dice.maybe('hint', dice.phrase),
    ...(type !== 'note' && dice.maybe('required', () => true)),
    ...SETTINGS[type]?.(dice),
    ...maybeShowIf(fields, dice),
  };
  if (type !== 'number' && type !== 'date') return field;
  const check = () => ({ rule: comparisonOn(field, fields, dice), message: dice.phrase() });
  return { ...field, ...dice.maybe('checks', () => [check()]) };
};

const formFrom = (dice) => {
  const fields = [];
  const sections = [];
  const hasSections = dice.oneIn(2);
  dice.several(4, (index) => {
    const key = `part${index}`;
    if (hasSections) sections.push({ key, title: dice.phrase(), ...maybeShowIf(fields, dice) });
    dice.several(4, () =>
      fields.push({ ...nextField(fields, dice), ...(hasSections && { section: key }) }),
    );
  });
  return { name: dice.phrase(), fields, sections };
};

const ANSWERS = {
  text: (_, { pick }) => pick([...WORDS, ' padded ', 'x', '  ', 'longer than twelve']),
  number: (_, { pick }) => pick(NUMBERS),
  select: ({ options }, { pick }) => pick(options),
  multiselect: ({ options }, { oneIn }) => options.filter(() => oneIn(3)),
  date: (_, { pick }) => pick(DATES),
  yesno: (_, { oneIn }) => oneIn(2),
  gps: (_, { pick, maybe }) => ({
    lat: pick([-90, -1.2921, 0, 12.6392]),
    lng: pick([-8.0029, 0, 36.8219, 180]),
    accuracyM: pick([4, 18, 50, 50.1, null]),
    ...maybe('lowAccuracyAccepted', () => true),
    ...maybe('mocked', () => true),
  }),
  photo: (_, { several }, photos) => several(2, (index) => photos[index]),
};

const answersFrom = (form, dice, photos) =>
  Object.fromEntries(
    answerable(form.fields)
      .filter(({ required }) => !dice.oneIn(required ? 12 : 4))
      .map((field) => [field.key, ANSWERS[field.type](field, dice, photos)]),
  );

/** Forms that can be published, as `{ name, fields, sections }`, using every feature of the format. */
export const randomForm = fc.gen().map((generate) => formFrom(diceOf(generate)));

/**
 * `{ form, answerSets }`. Each answer has its field's type, but may be out of range, blank, missing
 * or hidden. Photo answers draw on the two `photos`.
 */
export const randomFormWithAnswers = ({ sets = 1, photos = ['local:a.jpg', 'local:b.jpg'] } = {}) =>
  fc.gen().map((generate) => {
    const dice = diceOf(generate);
    const form = formFrom(dice);
    const answerSets = Array.from({ length: sets }, () => answersFrom(form, dice, photos));
    return { form, answerSets };
  });
