/** In format 1, an item's state had to be worked out from its other properties. */
const addItemState = (item) => {
  const { sent, refusal, document, write } = item;
  const isSubmission = ['submissions.create', 'submissions.correct'].includes(write);
  const state =
    (sent && 'sent') ||
    (!refusal && 'waiting') ||
    (document && refusal.status === 409 && 'conflict') ||
    (isSubmission && refusal.status === 403 && 'noAccess') ||
    'refused';
  return { ...item, state };
};

/**
 * The migrations of each folder of records, in order: the first turns format 1 into format 2. Add
 * to the end of a list, never change a released step, and let no step import the app's own code.
 *
 * Each record carries its format. It is migrated in memory whenever it is read, and stored in the
 * new format when it next changes. So an upgrade can be interrupted at any moment, and needs no
 * room on a full device.
 */
const MIGRATIONS = new Map([['queue', [addItemState]]]);

const migrationsOf = (name) => MIGRATIONS.get(name.split('/', 1)[0]) ?? [];

/** The format in which this release writes the record of this name. */
export const formatOf = (name) => 1 + migrationsOf(name).length;

/** A stored value in this release's shape. It throws for a format that only a later one knows. */
export const migrate = (name, { format, value }) => {
  if (!(format >= 1 && format <= formatOf(name)) || value === undefined) {
    throw new Error(`Unknown format: ${format}`);
  }
  return migrationsOf(name)
    .slice(format - 1)
    .reduce((older, step) => step(older), value);
};
