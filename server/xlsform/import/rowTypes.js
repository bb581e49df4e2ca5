/**
 * @typedef {object} Kind What a survey row's type makes of it. It has one of the first five.
 * @property {string} [type] A field's type.
 * @property {'group'|'repeat'} [begins] It opens a section.
 * @property {'group'|'repeat'} [ends] It closes one.
 * @property {string} [source] It is metadata.
 * @property {string} [leftOut] Why it cannot be imported.
 * @property {string} [list] A select's list, file or question, as the type names it.
 */

const table = (kinds) =>
  new Map(kinds.flatMap(([names, kind]) => names.split(', ').map((name) => [name, kind])));

const wholeUpTo = (max) => ({
  type: 'number',
  integer: true,
  constraint: `. >= 0 and . <= ${max}`,
});

const METADATA = [
  ...['start, start time', 'end, end time', 'today', 'username', 'email', 'phonenumber', 'audit'],
  ...['deviceid, device id, imei', 'simserial, sim id', 'subscriberid, subscriber id'],
  'start-geopoint',
  // SurveyCTO's own.
  ...['caseid', 'comments', 'text audit', 'speed violations count', 'speed violations list'],
];

const TYPES = table([
  ['text, string', { type: 'text' }],
  ['integer, int', { type: 'number', integer: true }],
  ['decimal', { type: 'number' }],
  ['range', { type: 'number', isRange: true }],
  ['percentage', wholeUpTo(100)],
  ['number of days in last month', wholeUpTo(31)],
  ['number of days in last six months', wholeUpTo(183)],
  ['number of days in last year', wholeUpTo(365)],
  ['phone number', { type: 'text', constraint: "regex(., '^\\d*$')" }],
  ['date', { type: 'date' }],
  ['time', { type: 'time' }],
  ['datetime, date time', { type: 'datetime' }],
  ['geopoint, gps, location', { type: 'gps' }],
  ['image, photo, picture', { type: 'photo' }],
  ['note', { type: 'note' }],
  ['acknowledge, trigger', { type: 'select', isAcknowledgement: true }],
  ['barcode', { type: 'text', isBarcode: true }],
  ['calculate, hidden', { type: 'calculated' }],
  ['csv-external', { fileExtension: 'csv' }],
  ['xml-external', { fileExtension: 'xml' }],
  ...METADATA.map((names) => [names, { source: names.split(', ')[0] }]),
  [
    'audio, video, file, geotrace, geoshape, background-geopoint, background-audio, audio audit',
    { leftOut: 'unsupportedType' },
  ],
]);

const BOUNDARY = /^(begin|end)[ _]*(group|repeat|lgroup|looped group|kobomatrix)(?: |$)/;
const SELECT =
  /^(?:add )?select[ _]?(one|1|multiple|all that apply)([ _]from[ _]file|[ _]external| from| prompt using| using)? (\S+)( or[ _](?:specify )?other)?$/i;

/** Reads a `type` cell as a `Kind`. */
export const readType = (cell = '') => {
  const text = cell.replace(/\s+/g, ' ');
  const [, edge, container] = BOUNDARY.exec(text.toLowerCase()) ?? [];
  if (edge) {
    const isMatrix = container === 'kobomatrix';
    return { [`${edge}s`]: isMatrix || container === 'group' ? 'group' : 'repeat', isMatrix };
  }

  const [, count, source = '', list, other] = SELECT.exec(text) ?? [];
  if (list) {
    return {
      type: /one|1/i.test(count) ? 'select' : 'multiselect',
      list,
      isFile: /file/i.test(source) || /\.(csv|xml|geojson)$/i.test(list),
      isExternal: /external/i.test(source),
      hasOther: Boolean(other),
    };
  }
  if (/^(rank|osm)\b/i.test(text)) return { leftOut: 'unsupportedType' };

  const name = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\.$/, '')
    .replace(/^(q |get |uri:)|^add (.+) prompt$/, '$2');
  return TYPES.get(name) ?? { leftOut: text ? 'notAType' : 'noType' };
};

/** A yes-or-no cell as true or false, or undefined when it holds something else. */
export const readFlag = (cell = '') => {
  if (/^(yes|true|true\(\)|1)$/i.test(cell)) return true;
  return /^(no|false|false\(\)|0|)$/i.test(cell) ? false : undefined;
};

/** A formula cell. Like pyxform, it reads a lone yes or no as true() or false(). */
export const readFormula = (cell) =>
  /^(yes|true|no|false)$/i.test(cell) ? `${readFlag(cell)}()` : cell;

/** A `parameters` cell, such as `start=1 end=5`, as a Map. A comma may also be a decimal mark. */
export const readParameters = (cell = '') =>
  new Map(
    cell
      .replace(/\s*=\s*/g, '=')
      .replace(/(\d),(?=\d)/g, '$1.')
      .split(/[\s,;]+/)
      .filter(Boolean)
      .map((pair) => pair.split('='))
      .map(([name, value = '']) => [name.toLowerCase(), value]),
  );

/** The words of an `appearance` cell. */
export const readAppearance = (cell = '') => cell.toLowerCase().split(/\s+/);
