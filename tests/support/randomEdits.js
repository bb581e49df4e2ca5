import fc from 'fast-check';
import * as items from '../../domain/forms/editing/items.js';
import { addLanguages, makeFirstLanguage } from '../../domain/forms/editing/languages.js';
import { hasOwnOptions } from '../../domain/forms/editing/names.js';
import { openDraft } from '../../domain/forms/editing/openDraft.js';
import * as options from '../../domain/forms/editing/options.js';
import {
  addReadySection,
  READY_SECTIONS,
  translateReadyTexts,
} from '../../domain/forms/editing/readySections/index.js';
import { shareOptions } from '../../domain/forms/editing/choiceSources.js';
import * as structure from '../../domain/forms/editing/structure.js';
import { toForm } from '../../domain/forms/editing/toForm.js';
import { FIELD_TYPES } from '../../domain/forms/fieldTypes.js';
import { randomFormWithAnswers } from './randomForms.js';

const at = (list, number) => list[number % list.length];
const sectionsIn = (draft) => draft.items.filter((item) => !items.isQuestion(item));

const onQuestion = (edit) => (draft, item, roll) =>
  items.isQuestion(item) ? edit(draft, item, roll) : draft;
const onOption = (edit) => (draft, item, roll) =>
  item.options?.length ? edit(draft, item.id, at(item.options, roll.number).id, roll) : draft;

const EDITS = {
  addQuestion: (draft, { id }, { text }) => structure.addItems(draft, id, [{ label: text }], []),
  addSection: (draft, { id }, { text }) =>
    structure.addItems(draft, id, [{ kind: 'section', label: text }], []),
  duplicate: (draft, { id }) => structure.duplicateItem(draft, id, []),
  remove: (draft, { id }) => structure.removeItem(draft, id),
  move: (draft, { id }, { number }) =>
    structure.moveItem(draft, id, number % (draft.items.length + 1)),
  step: (draft, { id }, { number }) => structure.stepItem(draft, id, number % 2 ? 1 : -1),
  ungroup: (draft, item) =>
    items.isQuestion(item) ? draft : structure.ungroupSection(draft, item.id),
  label: (draft, { id }, { text }) => items.setLabel(draft, id, text, []),
  settle: (draft, { id }) => items.settleItem(draft, id),
  section: (draft, { id }, { number }) =>
    structure.moveToSection(draft, id, at([undefined, ...sectionsIn(draft)], number)?.id),
  ready: (draft, { id }, { number }) =>
    addReadySection(draft, id, { name: at(READY_SECTIONS, number) }, []),
  french: (draft) =>
    draft.settings.languages
      ? makeFirstLanguage(draft, draft.settings.languages[1])
      : translateReadyTexts(addLanguages(draft, ['en', 'fr'])),
  share: onOption((draft, id) =>
    hasOwnOptions(items.itemOf(draft, id)) ? shareOptions(draft, id) : draft,
  ),
  key: onQuestion((draft, { id }, { text }) => items.setKey(draft, id, text)),
  type: onQuestion((draft, { id }, { number }) =>
    items.setType(draft, id, at(FIELD_TYPES, number)),
  ),
  bound: onQuestion((draft, { id }, { number }) => items.updateItem(draft, id, { max: number })),
  paste: onQuestion((draft, { id }, { text }) => options.addOptions(draft, id, [{ label: text }])),
  other: onOption((draft, id) =>
    options.addOtherSpecify(draft, id, { option: 'Other', question: 'Which?' }, []),
  ),
  optionValue: onOption((draft, id, option, { text }) =>
    options.updateOption(draft, id, option, { value: text }),
  ),
  moveOption: onOption((draft, id, option) => options.moveOption(draft, id, option, 0)),
  removeOption: onOption((draft, id, option) => options.removeOption(draft, id, option)),
};

/** Lists of the edits that the builder offers, for `applyEdit`. */
export const randomEdits = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(EDITS)),
    target: fc.nat(40),
    number: fc.nat(40),
    text: fc.constantFrom('age', 'Âge', 'العمر', 'well', 'two words', ''),
  }),
  { maxLength: 25, size: 'medium' },
);

export const applyEdit = (draft, { name, target, ...roll }) =>
  draft.items.length > 0 ? EDITS[name](draft, at(draft.items, target), roll) : draft;

/** `{ form, answers }`: a random form after a few edits, and answers made for it before them. */
export const editedForm = fc
  .tuple(randomFormWithAnswers(), randomEdits, fc.nat(8))
  .map(([{ form, answerSets }, edits, count]) => {
    // Random forms try the key "constructor" on the answer rules, but it cannot be published.
    const start = openDraft(JSON.parse(JSON.stringify(form).replaceAll('"constructor"', '"q2"')));
    return { form: toForm(edits.slice(0, count).reduce(applyEdit, start)), answers: answerSets[0] };
  });
