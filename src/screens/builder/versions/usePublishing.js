import { useRef } from 'react';
import { textOfContent } from '../../../../domain/forms/editing/patches';
import { publishForm, wholeForm } from '../../../api/forms';
import { t } from '../../../i18n';
import useAccount from '../../../redux/useAccount';
import useWrite from '../../../redux/useWrite';

// Publishing cannot go on without the save, and a long form takes a while on a slow link.
const SAVE_PATIENCE_MS = 60_000;

/**
 * Gives a function that publishes exactly `content`, never a draft that someone else has changed.
 * It resolves to false when there is a conflict to settle first.
 */
const usePublishing = (form, content, autosave) => {
  const { client } = useAccount();
  const write = useWrite(publishForm);
  const hasTried = useRef(false);
  const holdsContent = (copy) => textOfContent(copy) === textOfContent(content);
  const isDraft = (copy) => copy.version !== copy.publishedVersion;

  /** A request that failed may have arrived, and lost only its reply. */
  const isPublishedAlready = () =>
    client.request(wholeForm.request(form)).then(
      ({ data }) => !isDraft(data) && holdsContent(data),
      () => false,
    );

  const publishAt = async (revision) => {
    hasTried.current = true;
    try {
      await write({ id: form.id, revision });
    } catch (error) {
      if (!(await isPublishedAlready())) throw error;
    }
    return true;
  };

  const saveAndPublish = async () => {
    const { data, conflict } = await autosave.saveNow({ patienceMs: SAVE_PATIENCE_MS });
    if (conflict) return false;
    if (!data) throw new Error(t('builder.publish.notOnServer'));
    return publishAt(data.revision);
  };

  return async () => {
    if (hasTried.current && (await isPublishedAlready())) return true;
    if (!isDraft(form) || form.unsent || !holdsContent(form)) return saveAndPublish();
    // A save turns a stale revision into a conflict that the user can settle.
    return publishAt(form.revision).catch((error) =>
      error.code === 'stale_revision' ? saveAndPublish() : Promise.reject(error),
    );
  };
};

export default usePublishing;
