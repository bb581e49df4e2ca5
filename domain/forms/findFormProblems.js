import { keysIn } from '../formulas/references.js';
import { MAX_PHOTOS, MAX_REPEAT_DEPTH, MAX_SECTION_DEPTH } from '../limits.js';
import { ENTRY_FORMULAS, entryProblems, saveToProblems } from '../registers/entryProblems.js';
import { conditionProblemsAt } from './conditionProblems.js';
import { findLoops } from './dependencies.js';
import { findDraftProblem } from './findDraftProblem.js';
import { findFormulaProblem, isKnownKey } from './formulaProblems.js';
import { foldKey, isReservedKey, isValidKey, MAX_KEY_LENGTH } from './keys.js';
import { choiceSourceProblems, listProblems } from './listProblems.js';
import { isWithin, outlineOf, repeatsAround } from './outline.js';
import { readRichText } from './richText.js';
import {
  boundProblems,
  defaultProblems,
  optionProblems,
  rowBoundProblems,
  specialValueProblems,
} from './settingProblems.js';
import { nameOf } from './texts.js';
import { isBlank, isSet, repeatsIn } from './values.js';

const MAX_LOOPS_TOLD = 10;
const MAX_NAMED_IN_LOOP = 8;

const when = (holds, code, params = {}) => (holds ? [{ code, params }] : []);

/** Flattens `{ part: problems }`, marking each problem with its part and its place. */
const placed = (problemsByPart, place) =>
  Object.keys(problemsByPart)
    .filter((part) => problemsByPart[part].length > 0)
    .flatMap((part) => problemsByPart[part].map((problem) => ({ ...problem, ...place, part })));

const placeOf = ({ field, key, index }) => (field ? { index, key } : { section: key });

const keyCheckerFor = (entries) => {
  const repeated = new Set(repeatsIn(entries.map(({ key }) => foldKey(key ?? ''))));
  return (key) =>
    isValidKey(key)
      ? when(repeated.has(foldKey(key)), 'duplicateKey', { key })
      : when(true, 'invalidKey', { limit: MAX_KEY_LENGTH });
};

const formulaProblems = (form, formula) =>
  isBlank(String(formula ?? '')) ? [] : [findFormulaProblem(form, String(formula))].filter(Boolean);

/** Quotes, in the default language, of answers that the form lacks. */
const quoteProblems = (form, ...texts) =>
  texts
    .filter((text) => text && text.includes('${'))
    .flatMap((text) => readRichText(text).flatMap(({ formula }) => keysIn(formula ?? '')))
    .filter((key) => !isKnownKey(form, key))
    .map((key) => ({ code: 'quoteUnknownKey', params: { key } }));

const triggerProblems = (form, { trigger }) => {
  if (!trigger) return [];
  const isAsked = (key) => outlineOf(form).nodeOf(key)?.field;
  const isComplete = trigger.on?.length > 0 && trigger.on.every(isAsked);
  return [...when(!isComplete, 'triggerFieldMissing'), ...formulaProblems(form, trigger.formula)];
};

/** A repeat with no `max` could need any number. */
const photosRequiredBy = (node) => {
  const { type, required, min } = node.field;
  if (type !== 'photo' || !required) return 0;
  return repeatsAround(node).reduce(
    (count, { section: { repeat } }) => count * (repeat.max ?? (Number(repeat.count) || Infinity)),
    Math.max(1, Number(min) || 0),
  );
};

/** The section that a field goes back into after other fields have come between, if any. */
const resumedSection = (node, previous) => {
  let outer = node.parent;
  while (outer.section && outer.index === node.index) outer = outer.parent;
  return outer.section && !isWithin(previous, outer) ? outer.key : undefined;
};

const fieldProblems = (form, publishedTypes) => {
  const { fields, sectionOf } = outlineOf(form);
  const repeats = (form.sections ?? []).filter(({ repeat }) => repeat);
  const keyProblems = keyCheckerFor([...form.fields, ...repeats]);
  let requiredPhotos = 0;

  return fields.flatMap((node, index) => {
    const { field, key } = node;
    const { section } = field;
    const type = publishedTypes.get(key) ?? field.type;
    const resumed = resumedSection(node, fields[index - 1]);
    const photos = photosRequiredBy(node);
    requiredPhotos += Number.isFinite(photos) ? photos : 0;
    const hasTooManyPhotos = photos > MAX_PHOTOS || (photos > 0 && requiredPhotos > MAX_PHOTOS);
    const needsLabel = field.type !== 'calculated' && !field.unlabelled;

    const problemsByPart = {
      label: [
        ...when(needsLabel && isBlank(field.label), 'blankLabel'),
        ...(field.richText ? quoteProblems(form, field.label, field.hint) : []),
      ],
      key: [...keyProblems(key), ...when(isReservedKey(key), 'reservedKey', { key })],
      type: when(type !== field.type, 'typeChanged', { key, type }),
      required: when(
        hasTooManyPhotos,
        node.repeat ? 'tooManyPhotosInRows' : 'tooManyRequiredPhotos',
        { limit: MAX_PHOTOS },
      ),
      section: [
        ...when(isSet(section) && !sectionOf(section), 'unknownSection', { section }),
        ...when(resumed !== undefined, 'sectionSplit', { section: resumed }),
      ],
      options: optionProblems(field),
      list: choiceSourceProblems(form, field),
      filter: formulaProblems(form, field.filter),
      bounds: boundProblems(field),
      specialValues: specialValueProblems(field),
      formula: formulaProblems(form, field.formula),
      default: [...defaultProblems(field), ...formulaProblems(form, field.defaultFormula)],
      trigger: triggerProblems(form, field),
      saveTo: saveToProblems(form, field, node.repeat),
      showIf: conditionProblemsAt(form, field.showIf, node, index),
      requiredIf: conditionProblemsAt(form, field.requiredIf, node, Infinity),
      readOnlyIf: conditionProblemsAt(form, field.readOnlyIf, node, Infinity),
      checks: (field.checks ?? []).flatMap(({ rule, message }) => [
        ...conditionProblemsAt(form, rule, node, index + 1),
        ...when(isBlank(message) && !('formula' in rule), 'blankCheckMessage'),
      ]),
    };
    return placed(problemsByPart, placeOf(node));
  });
};

const sectionProblems = (form) => {
  const sections = form.sections ?? [];
  const { sectionOf, root } = outlineOf(form);
  const keyProblems = keyCheckerFor(sections);
  return sections.flatMap((section) => {
    const { key, title, parent, repeat } = section;
    const node = sectionOf(key) ?? root;
    const isMisplaced = isSet(parent) && node.parent?.key !== parent;
    const problemsByPart = {
      label: [
        ...when(isBlank(title) && !section.unlabelled, 'blankSectionTitle'),
        ...(section.richText ? quoteProblems(form, title) : []),
      ],
      key: [...keyProblems(key), ...when(repeat && isReservedKey(key), 'reservedKey', { key })],
      section: when(isMisplaced, sectionOf(parent) ? 'sectionTooDeep' : 'unknownSection', {
        section: parent,
        limit: MAX_SECTION_DEPTH,
      }),
      repeat: [
        ...when(repeat && repeatsAround(node).length >= MAX_REPEAT_DEPTH, 'repeatTooDeep', {
          limit: MAX_REPEAT_DEPTH,
        }),
        ...rowBoundProblems(repeat ?? {}),
        ...formulaProblems(form, repeat?.count),
      ],
      rowTitle: quoteProblems(form, section.rowTitle),
      showIf: conditionProblemsAt(form, section.showIf, node.parent ?? root, node.index),
    };
    return placed(problemsByPart, { section: key });
  });
};

const loopProblems = (form) =>
  findLoops(form)
    .slice(0, MAX_LOOPS_TOLD)
    .map((loop) => {
      const names = loop
        .slice(0, MAX_NAMED_IN_LOOP)
        .map((node) => `“${nameOf(node.field ?? node.section)}”`);
      const cause =
        loop.find(({ field }) => field?.formula) ??
        loop.find((node) => (node.field ?? node.section).showIf);
      const part = cause.field?.formula ? 'formula' : 'showIf';
      return {
        code: 'formulaLoop',
        params: { questions: names.join(', ') },
        ...placeOf(cause),
        part,
      };
    });

const registerProblems = (form) => [
  ...entryProblems(form.entry),
  ...ENTRY_FORMULAS.flatMap((name) => formulaProblems(form, form.entry[name])),
  ...(form.metadata ?? []).flatMap((item) => saveToProblems(form, item)),
];

/**
 * Everything that stops a form from being published. A field's problem carries its `index` and
 * `key`, a section's its `section` key, and both the `part` of the settings that is at fault.
 * `publishedTypes` maps each key that was ever published to its type.
 */
export const findFormProblems = (form, { publishedTypes } = {}) => {
  const unstorable = findDraftProblem(form);
  if (unstorable) return [unstorable];
  const problems = [
    ...when(form.fields.length === 0, 'noFields'),
    ...fieldProblems(form, new Map(Object.entries(publishedTypes ?? {}))),
    ...sectionProblems(form),
    ...placed({
      lists: listProblems(form),
      languages: when(
        form.languages?.some(isBlank) || repeatsIn(form.languages ?? []).length > 0,
        'unclearLanguages',
      ),
      recordName: formulaProblems(form, form.recordName),
      entry: form.entry ? registerProblems(form) : [],
    }),
  ];
  // A condition on a later question is the likeliest cause of a loop, and has been told already.
  return problems.some(({ code }) => code === 'conditionFieldLater')
    ? problems
    : [...problems, ...loopProblems(form)];
};
