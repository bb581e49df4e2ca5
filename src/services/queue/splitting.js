import { newId } from '../newId.js';

const countOf = ({ arg, splitsBy }) => (splitsBy ? arg[splitsBy].length : 1);

const withListsCut = (values, start, end) =>
  Object.fromEntries(
    Object.entries(values).map(([key, value]) => [
      key,
      Array.isArray(value) ? value.slice(start, end) : value,
    ]),
  );

const partOf = (item, start, end) => {
  const id = newId();
  return {
    ...item,
    id,
    // The first part takes the whole's place. If it is set aside, the other must not wait for it.
    record: start === 0 ? item.record : id,
    arg: withListsCut(item.arg, start, end),
    request: { ...item.request, data: withListsCut(item.request.data, start, end) },
    title: [item.title[0], { ...item.title[1], count: end - start }],
  };
};

/** Whether a refusal may be the doing of only some of the rows that an item changes at once. */
export const blamesSomeRows = (item, { status }) => status === 409 && countOf(item) > 1;

/** Two items that together do what this one does, in its place in the order. */
export const halvesOf = (item) => {
  const middle = Math.ceil(countOf(item) / 2);
  return [partOf(item, 0, middle), partOf(item, middle, countOf(item))];
};
