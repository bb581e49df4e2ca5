// SQLite has only 0 and 1. These make its `boolean` columns behave as PostgreSQL's do.

export const bindable = (values) =>
  values.map((value) => (typeof value === 'boolean' ? +value : value));

/** Rows are fetched as arrays, because the driver takes twice as long to make objects as this. */
export const rowMakerFor = (columns) => {
  const blank = Object.fromEntries(columns.map(({ name }) => [name, null]));
  return (cells) => {
    const row = { ...blank };
    for (let index = 0; index < cells.length; index += 1) {
      const { name, type } = columns[index];
      const cell = cells[index];
      row[name] = cell !== null && type === 'boolean' ? cell === 1 : cell;
    }
    return row;
  };
};
