const COMMON = { caption: 'label', value: 'name' };

// The older spellings that pyxform still reads.
const ALIASES = {
  survey: {
    ...COMMON,
    command: 'type',
    tag: 'name',
    relevance: 'relevant',
    calculate: 'calculation',
    readonly: 'read_only',
    constraining_message: 'constraint_message',
    constraintmsg: 'constraint_message',
    requiredmsg: 'required_message',
  },
  choices: { ...COMMON, listname: 'list_name' },
  settings: { title: 'form_title', set_form_title: 'form_title', id_string: 'form_id' },
};
ALIASES.external_choices = ALIASES.choices;

// `bind::relevant`, `media::image::French` and `bind::jr:constraintMsg` name the plain column.
const PREFIX = /^(?:(?:bind|body|control|media)\s*::?\s*)?(?:jr:)?/i;

/** Reads a heading such as ` Label :: English (en)` as a column and a language ('' for none). */
export const readHeader = (sheet, heading) => {
  const [, first, language = ''] = /^([^:]*)(?:::?(.*))?$/s.exec(heading.replace(PREFIX, ''));
  const column = first.trim().toLowerCase().replace(/\s+/g, '_');
  return {
    column: Object.hasOwn(ALIASES[sheet] ?? {}, column) ? ALIASES[sheet][column] : column,
    language: language.trim().replace(/\s+/g, ' '),
  };
};
