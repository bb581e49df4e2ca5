const COMMON = { caption: 'label', value: 'name' };

// The older spellings that pyxform still reads, and two slips whose meaning is beyond doubt.
const ALIASES = {
  survey: {
    ...COMMON,
    command: 'type',
    tag: 'name',
    relevance: 'relevant',
    calculate: 'calculation',
    readonly: 'read_only',
    count: 'repeat_count',
    constraining_message: 'constraint_message',
    constraintmsg: 'constraint_message',
    requiredmsg: 'required_message',
    parameter: 'parameters',
    'read-only': 'read_only',
  },
  choices: { ...COMMON, listname: 'list_name' },
  settings: { title: 'form_title', set_form_title: 'form_title', id_string: 'form_id' },
};
ALIASES.external_choices = ALIASES.choices;

// `bind::relevant`, `media::image::French` and `bind::jr:constraintMsg` name the plain column.
const PREFIX = /^(?:(?:bind|body|control|media)\s*::?\s*)?(?:jr:)?/i;

const readHeading = (heading) => {
  const [, first, language = ''] = /^([^:]*)(?::+(.*))?$/s.exec(heading.replace(PREFIX, ''));
  return {
    column: first.trim().toLowerCase().replace(/\s+/g, '_'),
    language: language.trim().replace(/\s+/g, ' '),
  };
};

/**
 * Reads a header row. A heading such as ` Label :: English (en)` gives its place `at`, its `column`
 * and its `language` ('' for none).
 */
export const readHeaders = (sheet, cells) => {
  const headers = cells.flatMap((heading, at) => ({ at, heading, ...readHeading(heading) }));
  const aliases = new Map(Object.entries(ALIASES[sheet] ?? {}));
  const hasName = headers.some(({ column }) => column === 'name');
  return headers.map((header) => {
    const column = aliases.get(header.column) ?? header.column;
    // Beside a `name` column, one headed `value` or `tag` is the author's own.
    return column === 'name' && hasName ? header : { ...header, column };
  });
};
