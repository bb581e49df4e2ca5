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
];

const EQUALITY = ['eq', 'ne', 'answered'];
const ORDER = ['eq', 'ne', 'lt', 'lte', 'gt', 'gte', 'answered'];

/** The comparisons that a condition may make on each type of field. */
export const OPS_FOR_TYPE = {
  text: EQUALITY,
  number: ORDER,
  select: EQUALITY,
  multiselect: ['has', 'answered'],
  yesno: EQUALITY,
  date: ORDER,
  gps: ['answered'],
  photo: ['answered'],
  note: [],
};

export const OPS = [...ORDER, 'has'];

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
