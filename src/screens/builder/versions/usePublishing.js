import { publishForm } from '../../../api/forms';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';

// Publishing cannot go on without the save, and a long form takes a while on a slow link.
const SAVE_PATIENCE_MS = 60_000;

const textOf = ({ name, fields, sections }) => JSON.stringify([name, fields, sections]);

/**
 * Gives a function that publishes exactly `content`, never a draft that someone else has changed.
 * It resolves to false when there is a conflict to settle first.
 */
const usePublishing = (form, content, autosave) => {
  const write = useWrite(publishForm);
  const publishAt = (revision) => write({ id: form.id, revision }).then(() => true);

  const saveAndPublish = async () => {
    const { data, conflict } = await autosave.saveNow({ patienceMs: SAVE_PATIENCE_MS });
    if (conflict) return false;
    if (!data) throw new Error(t('builder.publish.notOnServer'));
    return publishAt(data.revision);
  };

  return () => {
    const isDraft = form.version !== form.publishedVersion;
    if (!isDraft || form.unsent || textOf(form) !== textOf(content)) return saveAndPublish();
    // A save turns a stale revision into a conflict that the user can settle.
    return publishAt(form.revision).catch((error) =>
      error.code === 'stale_revision' ? saveAndPublish() : Promise.reject(error),
    );
  };
};

export default usePublishing;
