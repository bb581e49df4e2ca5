// The files around the sheets of an Excel workbook (ECMA-376): their list, and their styles.

const SCHEMAS = 'http://schemas.openxmlformats.org';
export const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
export const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';

const NUMBER_FORMATS = { 164: 'yyyy\\-mm\\-dd', 165: 'yyyy\\-mm\\-dd\\ hh:mm:ss', 166: 'hh:mm' };
const FONTS = ['<sz val="11"/>', '<b/><sz val="11"/>', '<u/><sz val="11"/><color rgb="FF0563C1"/>'];
const STYLES = {
  plain: {},
  heading: { fontId: 1, fillId: 2, numFmtId: 49 },
  link: { fontId: 2 },
  text: { numFmtId: 49 },
  whole: { numFmtId: 1 },
  time: { numFmtId: 166 },
  date: { numFmtId: 164 },
  datetime: { numFmtId: 165 },
};

/** The attribute that gives a cell each style. */
export const STYLED = Object.fromEntries(
  Object.keys(STYLES).map((name, at) => [name, ` s="${at}"`]),
);

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
// The format writes what XML cannot hold as `_x0001_`, and so must also escape text that looks so.
// eslint-disable-next-line no-control-regex -- these are the characters in question
const UNSAFE = /[&<>"\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4})/gi;
const codeOf = (character) => character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');

export const escaped = (text) =>
  text.replace(UNSAFE, (one) => ENTITIES[one] ?? `_x${codeOf(one)}_`);

const listOf = (tag, items) => `<${tag} count="${items.length}">${items.join('')}</${tag}>`;

const styleSheet = () => {
  const formatOf = ([id, code]) => `<numFmt numFmtId="${id}" formatCode="${code}"/>`;
  const fontOf = (look) => `<font>${look}<name val="Calibri"/></font>`;
  const fillOf = (pattern, color = '') =>
    `<fill><patternFill patternType="${pattern}">${color}</patternFill></fill>`;
  const styleOf = ({ numFmtId = 0, fontId = 0, fillId = 0 }) =>
    `<xf numFmtId="${numFmtId}" fontId="${fontId}" fillId="${fillId}" borderId="0" xfId="0" ` +
    'applyNumberFormat="1" applyFont="1" applyFill="1"/>';
  return [
    `<styleSheet ${MAIN}>`,
    listOf('numFmts', Object.entries(NUMBER_FORMATS).map(formatOf)),
    listOf('fonts', FONTS.map(fontOf)),
    // Excel reserves the first two fills.
    listOf('fills', [
      fillOf('none'),
      fillOf('gray125'),
      fillOf('solid', '<fgColor rgb="FFDDF3FF"/>'),
    ]),
    listOf('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    listOf('cellStyleXfs', ['<xf numFmtId="0" fontId="0" fillId="0" borderId="0"/>']),
    listOf('cellXfs', Object.values(STYLES).map(styleOf)),
    listOf('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
    '</styleSheet>',
  ].join('');
};

const relationships = (targets) => {
  const lines = targets.map(
    ([kind, path], at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${lines.join('')}</Relationships>`;
};

const contentTypes = (parts) => {
  const vendor = 'application/vnd.openxmlformats';
  const overrideOf = ([kind, path]) =>
    `<Override PartName="/xl/${path}" ContentType="${vendor}-officedocument.spreadsheetml.${kind}+xml"/>`;
  return [
    `<Types xmlns="${SCHEMAS}/package/2006/content-types">`,
    `<Default Extension="rels" ContentType="${vendor}-package.relationships+xml"/>`,
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...parts.map(overrideOf),
    '</Types>',
  ].join('');
};

/** Where the sheet at this place lies, within the workbook's folder `xl/`. */
export const sheetPath = (at) => `worksheets/sheet${at + 1}.xml`;

/** All the files of a workbook but its sheets, as `{ name, content }`, given the sheets' names. */
export const workbookParts = (names) => {
  const parts = [...names.map((_, at) => ['worksheet', sheetPath(at)]), ['styles', 'styles.xml']];
  const sheets = names.map(
    (name, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  const views = '<bookViews><workbookView/></bookViews>';
  return Object.entries({
    '[Content_Types].xml': contentTypes([['sheet.main', 'workbook.xml'], ...parts]),
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONS}">${views}<sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': styleSheet(),
  }).map(([name, xml]) => ({ name, content: PROLOGUE + xml }));
};
