import { EXTRA, YES_NO_CHOICES } from '../extraColumns.js';
import { withOther } from './choiceLists.js';
import { readFlag, readParameters } from './rowTypes.js';

const ACKNOWLEDGEMENT = { choices: new Map([['OK', 'OK']]), options: ['OK'], optionLabels: {} };

const isYesNo = ({ cells }, { choices }) =>
  cells[EXTRA.type] === 'yesno' &&
  choices.size === YES_NO_CHOICES.size &&
  [...YES_NO_CHOICES.keys()].every((name) => choices.has(name));

const choiceKind = (row, kind, findList) => {
  if (/search ?\(/.test(row.cells.appearance)) return { type: 'text', change: 'externalChoices' };
  const list = kind.isAcknowledgement ? ACKNOWLEDGEMENT : findList(kind.sheet, kind.list);
  if (!list) return { leftOut: 'missingList', list: kind.list };
  if (kind.type === 'select' && isYesNo(row, list))
    return { type: 'yesno', choices: YES_NO_CHOICES };
  const choiceList = kind.hasOther ? withOther(list) : list;
  return { ...kind, choiceList, choices: choiceList.choices };
};

/** What a row becomes once its other cells are taken into account, in the shape `readType` gives. */
export const refineKind = ({ row, kind }, findList) => {
  const { cells } = row;
  if (kind.leftOut) return kind;
  const isReadOnly = readFlag(cells.read_only);
  const isShown = Boolean(cells.label ?? cells.hint);
  // With a trigger or once(), a calculation only offers a starting value.
  const isEditable =
    isShown && !isReadOnly && (cells.trigger || /^once ?\(/.test(cells.calculation));
  if (cells.calculation && !isEditable && kind.type !== 'note') return { leftOut: 'calculation' };

  // The "label" appearance draws only the heading of a table of choices.
  const isHeading = kind.list && /(^|\s)label(\s|$)/.test(cells.appearance);
  if (kind.type === 'note' || isReadOnly || isHeading) {
    if (!isShown) return { leftOut: 'emptyNote' };
    return { type: 'note', ...(kind.type !== 'note' && { change: 'changedToNote' }) };
  }
  if (kind.isRange) {
    const { start = 1, step = 1 } = readParameters(cells.parameters);
    return { ...kind, integer: [start, step].every((value) => Number.isInteger(Number(value))) };
  }
  return kind.list || kind.isAcknowledgement ? choiceKind(row, kind, findList) : kind;
};

/** The settings that come with a kind of question. */
export const kindSettings = ({ type, integer, choiceList }, { cells }) => {
  if (integer) return { integer };
  if (choiceList) {
    const { options, optionLabels } = choiceList;
    return { options, ...(Object.keys(optionLabels).length > 0 && { optionLabels }) };
  }
  if (type !== 'photo') return {};
  const [min, max] = [EXTRA.minPhotos, EXTRA.maxPhotos].map((column) => Number(cells[column]));
  return { ...(min > 0 && { min }), max: max > 0 ? max : 1 };
};
