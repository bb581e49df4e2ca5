const table = (kinds) =>
  new Map(kinds.flatMap(([names, kind]) => names.split(', ').map((name) => [name, kind])));

const wholeUpTo = (max) => ({
  type: 'number',
  integer: true,
  constraint: `. >= 0 and . <= ${max}`,
});

/** What each XLSForm type becomes: a field's `type`, perhaps with a `change` to report, or `leftOut`. */
const TYPES = table([
  ['text, string', { type: 'text' }],
  ['integer, int', { type: 'number', integer: true }],
  ['decimal', { type: 'number' }],
  ['range', { type: 'number', isRange: true }],
  ['percentage', wholeUpTo(100)],
  ['number of days in last month', wholeUpTo(31)],
  ['number of days in last six months', wholeUpTo(183)],
  ['number of days in last year', wholeUpTo(365)],
  ['date', { type: 'date' }],
  ['geopoint, gps, location', { type: 'gps' }],
  ['image, photo, picture', { type: 'photo' }],
  ['note', { type: 'note' }],
  ['acknowledge, trigger', { type: 'select', isAcknowledgement: true }],
  ['datetime, date time', { type: 'date', change: 'changedToDate' }],
  ['time, barcode, phone number', { type: 'text', change: 'changedToText' }],
  ['calculate', { leftOut: 'calculation' }],
  [
    'start, end, today, start time, end time, deviceid, device id, imei, simserial, sim id, ' +
      'subscriberid, subscriber id, phonenumber, username, email, audit',
    { leftOut: 'metadata' },
  ],
  [
    'audio, video, file, geotrace, geoshape, hidden, xml-external, csv-external, ' +
      'start-geopoint, background-geopoint, background-audio, form_title, form_id',
    { leftOut: 'unsupportedType' },
  ],
]);

const BOUNDARY = /^(begin|end)[ _]?(group|repeat|lgroup|looped group|loop)(?: |$)/i;
const SELECT =
  /^(?:add )?select[ _]?(one|1|multiple|all that apply)([ _]from[ _]file|[ _]external| from| prompt using| using)? (\S+)( or[ _](?:specify )?other)?$/i;

/**
 * Reads a `type` cell as `{ begins }` or `{ ends }` ('group' or 'repeat'), or as an entry of the
 * table above. A select adds its `list`, and whether it `hasOther`.
 */
export const readType = (cell = '') => {
  const text = cell.replace(/\s+/g, ' ');
  const [, edge, container] = BOUNDARY.exec(text.toLowerCase()) ?? [];
  if (edge) return { [`${edge}s`]: container === 'group' ? 'group' : 'repeat' };

  const [, count, source = '', list, other] = SELECT.exec(text) ?? [];
  if (list) {
    if (/file/i.test(source) || /^\$\{|\.(csv|xml|geojson)$/i.test(list)) {
      return { type: 'text', change: 'externalChoices' };
    }
    const type = /one|1/i.test(count) ? 'select' : 'multiselect';
    const sheet = /external/i.test(source) ? 'external_choices' : 'choices';
    return { type, sheet, list, hasOther: Boolean(other) };
  }
  if (/^(rank|osm)\b/i.test(text)) return { leftOut: 'unsupportedType' };

  const name = text.toLowerCase().replace(/^(q |get |uri:)|^add (.+) prompt$/, '$2');
  return TYPES.get(name) ?? { leftOut: text ? 'notAType' : 'noType' };
};

/** A yes-or-no cell as true or false, or undefined when it holds something else. */
export const readFlag = (cell = '') => {
  if (/^(yes|true|true\(\)|1)$/i.test(cell)) return true;
  return /^(no|false|false\(\)|0|)$/i.test(cell) ? false : undefined;
};

/** A `parameters` cell, such as `start=1 end=5`, as an object. */
export const readParameters = (cell = '') =>
  Object.fromEntries(
    cell
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .replace(/ ?= ?/g, '=')
      .split(/[ ,;]/)
      .filter(Boolean)
      .map((pair) => pair.split('=')),
  );
