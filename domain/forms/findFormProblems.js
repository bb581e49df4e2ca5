import { MAX_PHOTOS } from '../limits.js';
import { conditionCheckerFor } from './conditionProblems.js';
import { findDraftProblem } from './findDraftProblem.js';
import { foldKey, isReservedKey, isValidKey, MAX_KEY_LENGTH } from './keys.js';
import { boundProblems, optionProblems, specialValueProblems } from './settingProblems.js';
import { isBlank, isSet, repeatsIn } from './values.js';

const when = (holds, code, params = {}) => (holds ? [{ code, params }] : []);

/** Flattens `{ part: problems }`, marking each problem with its part and its place. */
const placed = (problemsByPart, place) =>
  Object.keys(problemsByPart)
    .filter((part) => problemsByPart[part].length > 0)
    .flatMap((part) => problemsByPart[part].map((problem) => ({ ...problem, ...place, part })));

const keyCheckerFor = (entries) => {
  const repeated = new Set(repeatsIn(entries.map(({ key }) => foldKey(key ?? ''))));
  return (key) =>
    isValidKey(key)
      ? when(repeated.has(foldKey(key)), 'duplicateKey', { key })
      : when(true, 'invalidKey', { limit: MAX_KEY_LENGTH });
};

const photosRequiredBy = ({ type, required, min }) =>
  type === 'photo' && required ? Math.max(1, Number(min) || 0) : 0;

const fieldProblems = ({ fields, sections }, publishedTypes, conditionProblems) => {
  const keyProblems = keyCheckerFor(fields);
  const sectionKeys = new Set(sections.map(({ key }) => key));
  const begunSections = new Set();
  let requiredPhotos = 0;

  return fields.flatMap((field, index) => {
    const { key, section } = field;
    const type = publishedTypes.get(key) ?? field.type;
    const resumes = begunSections.has(section) && fields[index - 1].section !== section;
    if (isSet(section)) begunSections.add(section);
    const photos = photosRequiredBy(field);
    requiredPhotos += photos;

    const problemsByPart = {
      label: when(isBlank(field.label), 'blankLabel'),
      key: [...keyProblems(key), ...when(isReservedKey(key), 'reservedKey', { key })],
      type: when(type !== field.type, 'typeChanged', { key, type }),
      required: when(photos > 0 && requiredPhotos > MAX_PHOTOS, 'tooManyRequiredPhotos', {
        limit: MAX_PHOTOS,
      }),
      section: [
        ...when(isSet(section) && !sectionKeys.has(section), 'unknownSection', { section }),
        ...when(resumes, 'sectionSplit', { section }),
      ],
      options: optionProblems(field),
      bounds: boundProblems(field),
      specialValues: specialValueProblems(field),
      showIf: conditionProblems(field.showIf, index),
      checks: (field.checks ?? []).flatMap(({ rule, message }) => [
        ...conditionProblems(rule, index + 1),
        ...when(isBlank(message), 'blankCheckMessage'),
      ]),
    };
    return placed(problemsByPart, { index, key });
  });
};

const sectionProblems = ({ fields, sections }, conditionProblems) => {
  const keyProblems = keyCheckerFor(sections);
  const startOf = new Map(fields.map(({ section }, index) => [section, index]).reverse());
  return sections.flatMap(({ key, title, showIf }) =>
    placed(
      {
        label: when(isBlank(title), 'blankSectionTitle'),
        key: keyProblems(key),
        showIf: conditionProblems(showIf, startOf.get(key) ?? fields.length),
      },
      { section: key },
    ),
  );
};

/**
 * Everything that stops a form from being published. A field's problem carries its `index` and
 * `key`, a section's its `section` key, and both the `part` of the settings that is at fault.
 * `publishedTypes` maps each key that was ever published to its type.
 */
export const findFormProblems = (form, { publishedTypes } = {}) => {
  const unstorable = findDraftProblem(form);
  if (unstorable) return [unstorable];
  const whole = { fields: form.fields, sections: form.sections ?? [] };
  const conditionProblems = conditionCheckerFor(whole.fields);
  return [
    ...when(whole.fields.length === 0, 'noFields'),
    ...fieldProblems(whole, new Map(Object.entries(publishedTypes ?? {})), conditionProblems),
    ...sectionProblems(whole, conditionProblems),
  ];
};
