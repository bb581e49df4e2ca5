import { FUNCTIONS } from '../../../domain/formulas/functions/index.js';
import { parseFormula } from '../../../domain/formulas/parseFormula.js';
import { allParts, FORMULA_COLUMNS } from '../../../domain/xlsform/formulas.js';
import { TEXT_COLUMNS } from './languages.js';
import { headerOf } from './report.js';
import { readAppearance, readFlag, readParameters } from './rowTypes.js';

// What a workbook asks for that the form does not do, or that its author may not have meant.

const RANGE_PARAMETER =
  /^((start|end|step)=-?[\d.]+|(tick_interval|tick_labelset|placeholder)=.*)$/;
// Photos are always compressed, and the rest are carried or only change how a question is drawn.
const HARMLESS_PARAMETER = /^(max-pixels|rows|value|label|randomize)=/;
const OTHER_WAYS_TO_ANSWER = ['placement-map', 'annotate', 'bearing', 'masked'];
const CONDITION_COLUMNS = ['relevant', 'required', 'read_only', 'constraint', 'calculation'];

const isBareWord = (cell) =>
  /^\p{L}[\p{L}\p{N}_-]*$/u.test(cell) && readFlag(cell) === undefined && parseFormula(cell).tree;

/** A calculation, unless it calls a function that only another tool has. Its value then stays blank. */
export const ifRunnable = (formula, row, report) => {
  const isUnknown = ({ type, name }) => type === 'call' && !FUNCTIONS[name];
  const unknown = formula && allParts(parseFormula(formula).tree).find(isUnknown);
  if (!unknown) return formula;
  report.changed(row, 'unknownFunction', { name: unknown.name, source: formula });
  return undefined;
};

/** Reports the cells of a question or a group that have no effect. */
export const reportRow = ({ row, kind }, report) => {
  const { cells } = row;
  const parameters = [...readParameters(cells.parameters)].map((pair) => pair.join('='));
  const known = kind.isRange ? RANGE_PARAMETER : HARMLESS_PARAMETER;
  const unused = parameters.filter((pair) => !kind.source && !known.test(pair));
  const words = readAppearance(cells.appearance);
  const lost = [...(kind.isRange ? unused : []), ...words.filter((word) => word.startsWith('ex:'))];
  const minor = [
    ...(kind.isRange ? words.filter((word) => word.includes('=')) : unused),
    ...words.filter((word) => OTHER_WAYS_TO_ANSWER.includes(word)),
    ...(cells.accuracythreshold ? [`accuracyThreshold=${cells.accuracythreshold}`] : []),
  ];
  if (lost.length > 0) report.changed(row, 'settingDropped', { source: lost.join(', ') });
  if (minor.length > 0) report.info(row, 'settingDropped', { source: minor.join(', ') });
  if (kind.source === 'start-geopoint') report.info(row, 'noStartPoint');
  if (kind.isBarcode) report.changed(row, 'barcode');
  if (cells.audio ?? cells.video) report.changed(row, 'soundDropped');
  for (const column of CONDITION_COLUMNS.filter((one) => cells[one] && isBareWord(cells[one]))) {
    report.info(row, 'bareWord', { column, word: cells[column] });
  }
};

const LOGIC_COLUMNS = [...FORMULA_COLUMNS, 'parameters', 'trigger', 'save_to'];
const KNOWN_COLUMNS = [
  ...LOGIC_COLUMNS,
  ...TEXT_COLUMNS,
  'appearance',
  'type',
  'name',
  'list_name',
];

/** Whether two words differ by at most `edits` letters added, dropped, changed or swapped. */
const isNear = (one, other, edits) => {
  if (one === other) return true;
  if (one[0] === other[0]) return isNear(one.slice(1), other.slice(1), edits);
  const skips = [
    [1, 0],
    [0, 1],
    [1, 1],
  ];
  if (one[0] === other[1] && one[1] === other[0]) skips.push([2, 2]);
  return edits > 0 && skips.some(([a, b]) => isNear(one.slice(a), other.slice(b), edits - 1));
};

/** Reports filled columns that are ignored for a slip in their heading, or for having a twin. */
const reportHeadings = (sheet, report) => {
  const { headers, rows } = sheet;
  const firsts = new Map();
  for (const { at, heading, column, language } of headers) {
    const place = headerOf(sheet, heading);
    const first = firsts.get(`${column} ${language}`) ?? at;
    firsts.set(`${column} ${language}`, first);
    const differs = ({ texts }) => texts[at] && texts[first] && texts[at] !== texts[first];
    if (KNOWN_COLUMNS.includes(column)) {
      if (first !== at && rows.some(differs)) report.leftOut(place, 'repeatedColumn');
    } else if (sheet.name === 'survey') {
      const meant = KNOWN_COLUMNS.find((one) => isNear(column, one, one.length > 7 ? 2 : 1));
      const effect = LOGIC_COLUMNS.includes(meant) ? 'leftOut' : 'info';
      if (meant && rows.some(({ texts }) => texts[at])) {
        report[effect](place, 'misspeltColumn', { column: meant });
      }
    }
  }
};

/** Reports what concerns the workbook as a whole. */
export const reportWorkbook = ({ survey, choices, settings }, report) => {
  reportHeadings(survey, report);
  reportHeadings(choices, report);
  if (choices.rows.length > 0 && !choices.headers.some(({ column }) => column === 'label')) {
    report.info(headerOf(choices, 'label'), 'noChoiceLabels');
  }
  if (settings.rows[0]?.cells.public_key) {
    report.leftOut({ ...settings.rows[0], cells: { name: 'public_key' } }, 'encryption');
  }
};
