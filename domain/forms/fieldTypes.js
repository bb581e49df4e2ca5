export const FIELD_TYPES = [
  'text',
  'number',
  'select',
  'multiselect',
  'yesno',
  'date',
  'gps',
  'photo',
  'note',
  'time',
  'datetime',
  'calculated',
];

/** What a calculation can give. */
export const RESULT_TYPES = ['number', 'text', 'date', 'yesno'];

const EQUALITY = ['eq', 'ne', 'answered'];
const ORDER = ['eq', 'ne', 'lt', 'lte', 'gt', 'gte', 'answered'];

/** The comparisons that a condition may make on each type of field. A calculation's result type may narrow its own. */
export const OPS_FOR_TYPE = {
  text: EQUALITY,
  number: ORDER,
  select: EQUALITY,
  multiselect: ['has', 'answered'],
  yesno: EQUALITY,
  date: ORDER,
  time: ORDER,
  datetime: ORDER,
  calculated: ORDER,
  gps: ['answered'],
  photo: ['answered'],
  note: [],
};

export const OPS = [...ORDER, 'has'];

/** What a condition may ask of a repeat's rows. The comparisons are on how many match. */
export const ROW_OPS = ['any', 'all', 'eq', 'ne', 'lt', 'lte', 'gt', 'gte'];

/** What `min` and `max` bound. The other types ignore them. */
export const BOUNDS_FOR_TYPE = {
  text: 'length',
  number: 'value',
  multiselect: 'choices',
  date: 'date',
  photo: 'photos',
};

/** Whether a field is answered by choosing from its `options`. */
export const hasOptions = ({ type }) => type === 'select' || type === 'multiselect';

/** Whether `op` may compare two fields, and not only a field with a value. */
export const comparesFields = (op) => op !== 'has' && op !== 'answered';
