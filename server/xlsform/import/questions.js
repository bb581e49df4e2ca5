import { MAX_PHOTOS } from '../../../domain/limits.js';
import { allOf } from '../expression/logic.js';
import { kindSettings, refineKind } from './answerKind.js';
import { constraintSettings } from './constraints.js';
import { readRelevance } from './relevance.js';
import { quote } from './report.js';
import { readFlag } from './rowTypes.js';
import { readTexts } from './texts.js';
import { reportUnusedSettings } from './unusedSettings.js';

/** A question that is shown more often than its author meant is marked with what was lost. */
const conditionSettings = (row, { condition, cause }, group, report) => {
  const source = row.cells.relevant;
  if (cause) {
    report.changed(
      row,
      condition === true ? 'conditionDropped' : 'conditionWeakened',
      { source },
      cause,
    );
  } else if (group.weakened) {
    report.changed(row, 'inWeakenedGroup', { name: group.weakened.name });
  }
  const lost = cause ? source : group.weakened?.source;
  return {
    ...(condition !== true && { showIf: condition }),
    ...(lost && { lostCondition: quote(lost) }),
  };
};

const isRequired = (row, field, { draft, report }) => {
  const source = row.cells.required;
  const flag = readFlag(source);
  if (flag === false) return false;
  const refuse = (code, params) => {
    report.changed(row, code, params);
    return false;
  };
  if (field.type === 'note') return refuse('requiredNote');
  if (flag === undefined) return refuse('requiredDropped', { source });
  const isRequiredPhoto = ({ type, required }) => type === 'photo' && required;
  if (field.type === 'photo' && draft.form.fields.filter(isRequiredPhoto).length >= MAX_PHOTOS) {
    return refuse('tooManyPhotos', { limit: MAX_PHOTOS });
  }
  return !field.lostCondition;
};

/** The text question that `or_other` implies. */
const addOther = ({ row, field, shownWhen }, group, draft) => {
  const name = `${row.cells.name ?? field.key}_other`;
  const op = field.type === 'select' ? 'eq' : 'has';
  const showIf = { field: field.key, op, value: 'other' };
  const other = {
    key: draft.keyFor(name),
    label: 'Specify other.',
    type: 'text',
    required: false,
    showIf,
  };
  draft.add({ row, name, field: other, shownWhen: allOf([shownWhen, showIf]) }, group);
};

const addField = ({ row, kind, relevance }, group, context) => {
  const { draft, report } = context;
  const { name, type, constraint } = row.cells;
  const columns = ['label', 'hint', ...(constraint ? ['constraint_message'] : [])];
  const [label, hint, message] = readTexts(row, columns, context, kind.choiceList);
  const key = draft.keyFor(name, kind.type);
  if (key !== name && (name || kind.type !== 'note')) report.changed(row, 'renamed', { key });
  if (!label && !hint) report.changed(row, 'noLabel');
  if (kind.change) report.changed(row, kind.change, { type });

  const field = {
    key,
    label: label || hint || name || key,
    type: kind.type,
    ...(label && hint && { hint }),
    ...kindSettings(kind, row),
    ...conditionSettings(row, relevance, group, report),
  };
  field.required = isRequired(row, field, context);
  const shownWhen = allOf([group.condition, relevance.condition]);
  const question = { row, name, field, choices: kind.choices, shownWhen };
  if (kind.type !== 'note') {
    Object.assign(
      field,
      constraintSettings({ row, kind, message }, draft.scopeOf(question), report),
    );
  }
  reportUnusedSettings(row, kind.choiceList, report);

  draft.add(question, group);
  if (kind.hasOther) addOther(question, group, draft);
  // A typed answer is not the code or the moment that expressions expect.
  if (kind.change || kind.type === 'note') draft.passOver(name);
  for (let owner = group; owner.row; owner = owner.outer) report.leadTo(owner.row, key);
  report.leadTo(row, key);
};

/** Adds a question row to the draft, or reports why it is left out. */
export const importQuestion = (entry, group, context) => {
  const { draft, report, findList } = context;
  const { row } = entry;
  const leaveOut = (code, params) => {
    report.leftOut(row, code, params);
    draft.passOver(row.cells.name);
  };
  if (group.leftOut) return leaveOut(...group.leftOut);
  const kind = refineKind(entry, findList);
  if (kind.leftOut)
    return leaveOut(kind.leftOut, { type: row.cells.type ?? '', list: kind.list ?? '' });
  const relevance = readRelevance(row, draft.scope);
  if (relevance.condition === false) return leaveOut('neverShown', { source: row.cells.relevant });
  return addField({ row, kind, relevance }, group, context);
};
