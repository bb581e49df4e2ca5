import { useEffect, useState } from 'react';
import { projectForms } from '../../api/publishedForms';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import useFormVersion from '../../hooks/useFormVersion';
import { t } from '../../i18n';
import useDraftStore from '../../redux/useDraftStore';
import useRead from '../../redux/useRead';
import DraftFill from './DraftFill';
import { openDraft } from './openDraft';

/** What the device holds for a form: the draft `id`, if one is named, and its last answers. */
const useStored = (id, formId) => {
  const store = useDraftStore();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  useEffect(() => {
    Promise.all([id && openDraft(store, id), store.lastSaved(formId)]).then(
      ([opened, lastSaved]) => setResult({ data: { ...opened, lastSaved } }),
      (error) => setResult({ error }),
    );
  }, [store, id, formId, attempt]);
  return { ...result, refetch: () => setAttempt(attempt + 1) };
};

const obstacleTo = (listed) => {
  if (!listed) return 'common.notFound';
  if (listed.retired) return 'fill.retired';
  return listed.publishedVersion ? undefined : 'fill.notPublished';
};

/**
 * Finds the stored draft `id` or starts a new one, and loads the version of the form that it is on.
 * A new one follows the newest version until it holds an answer, and keeps that version from then on.
 */
const DraftLoader = ({ id, params, onStored, onSubmitted, onStartNew, onReload }) => {
  const { projectId, formId, taskId } = params;
  const [isNew] = useState(!params.draftId);
  const [begunOn, setBegunOn] = useState();
  const stored = useStored(isNew ? undefined : id, formId);
  const forms = useRead(projectForms, { projectId }, { skip: !isNew || Boolean(begunOn) });

  const listed = begunOn ?? forms.data?.find((form) => form.id === formId);
  const draft = isNew
    ? !obstacleTo(listed) && { id, projectId, formId, taskId, formVersion: listed.publishedVersion }
    : stored.data?.draft;

  // Reads can be emptied at any time, and opening the form again would lose what was typed since.
  const [opened, setOpened] = useState();
  const form = draft && opened?.version === draft.formVersion ? opened?.form : undefined;
  const version = useFormVersion(form ? undefined : draft?.formId, draft?.formVersion);
  if (draft && !form && version.data) setOpened({ version: draft.formVersion, form: version.data });

  if (form && stored.data) {
    return (
      <DraftFill
        key={draft.formVersion}
        form={form}
        draft={{ formName: form.name, ...draft }}
        about={isNew && params.entryId ? params : undefined}
        lastSaved={stored.data.lastSaved}
        wasInterrupted={stored.data.wasInterrupted}
        onTouched={() => setBegunOn(listed)}
        {...{ onStored, onSubmitted, onReload }}
      />
    );
  }
  const awaited = draft ? version : forms;
  return (
    <Page title={listed?.name ?? draft?.formName ?? t('common.tabs.Forms')}>
      <ReadState read={stored.data && (draft || isNew) ? awaited : stored}>
        {() => (
          <EmptyState icon='assignment' text={t(isNew ? obstacleTo(listed) : 'fill.draftGone')}>
            {!isNew && <Button title={t('fill.startNew')} onPress={onStartNew} />}
          </EmptyState>
        )}
      </ReadState>
    </Page>
  );
};

export default DraftLoader;
