/** Columns for what XLSForm cannot say. Other tools ignore them. */
export const EXTRA = {
  type: 'fieldframe_type',
  key: 'fieldframe_key',
  minPhotos: 'fieldframe_min_photos',
  maxPhotos: 'fieldframe_max_photos',
  specialValues: 'fieldframe_special_values',
  exact: 'fieldframe_exact',
  value: 'fieldframe_value',
};

/** The choices that stand for a yes/no field's answers. */
export const YES_NO_CHOICES = new Map([
  ['yes', true],
  ['no', false],
]);

/** A value as JSON, with the characters that converters act on spelt by their codes. */
export const toJsonCell = (value) =>
  JSON.stringify(value).replace(
    /[$‘’“”\u00a0]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** The value in a JSON cell, or undefined when it is empty or was edited into something else. */
export const fromJsonCell = (cell) => {
  try {
    return cell && JSON.parse(cell);
  } catch {
    return undefined;
  }
};
