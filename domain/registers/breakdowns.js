import { registerPickedBy } from './asList.js';
import { LABEL } from './register.js';

// An indicator is split by a property of the entries that a question chooses with the key
// "QUESTION/PROPERTY". No question's own key has a slash.

const propertyKeyOf = (pickKey, property) => `${pickKey}/${property}`;

/** `{ pickKey, property }` for such a key. For any other, `property` is undefined. */
export const readPropertyKey = (key) => {
  const [pickKey, property] = key.split('/');
  return { pickKey, property };
};

const registerOf = (field, form, registers) =>
  registers.find(({ key }) => key === registerPickedBy(form, field));

/** `{ key, field, register, property }` for each property of what each of a form's questions chooses. */
export const propertiesChosenIn = (form, registers) =>
  form.fields.flatMap((field) => {
    const register = registerOf(field, form, registers);
    const describe = (property) => ({
      key: propertyKeyOf(field.key, property),
      field,
      register,
      property,
    });
    return register?.properties.map(describe) ?? [];
  });

/** The keys that would show a register's personal properties or, for a question itself, its labels. */
export const personalKeysFrom = (registers, form) =>
  form.fields.flatMap((field) => {
    const keyOf = (name) => (name === LABEL ? field.key : propertyKeyOf(field.key, name));
    return registerOf(field, form, registers)?.personal.map(keyOf) ?? [];
  });
