import { useEffect, useState } from 'react';
import { formVersion, projectForms } from '../../api/publishedForms';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import ReadState from '../../components/ReadState';
import { t } from '../../i18n';
import useDraftStore from '../../redux/useDraftStore';
import useRead from '../../redux/useRead';
import DraftFill from './DraftFill';
import { openDraft } from './openDraft';

const useStoredDraft = (id) => {
  const store = useDraftStore();
  const [attempt, setAttempt] = useState(0);
  const [result, setResult] = useState({});
  useEffect(() => {
    if (!id) return;
    openDraft(store, id).then(
      (data) => setResult({ data }),
      (error) => setResult({ error }),
    );
  }, [store, id, attempt]);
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
  const stored = useStoredDraft(isNew ? undefined : id);
  const forms = useRead(projectForms, { projectId }, { skip: !isNew || Boolean(begunOn) });

  const listed = begunOn ?? forms.data?.find((form) => form.id === formId);
  const draft = isNew
    ? !obstacleTo(listed) && { id, projectId, formId, taskId, formVersion: listed.publishedVersion }
    : stored.data?.draft;
  const version = useRead(
    formVersion,
    { formId: draft?.formId, version: draft?.formVersion },
    { skip: !draft },
  );

  if (draft && version.data) {
    return (
      <DraftFill
        key={draft.formVersion}
        form={version.data}
        draft={{ formName: version.data.name, answers: {}, ...draft }}
        wasInterrupted={stored.data?.wasInterrupted}
        onTouched={() => setBegunOn(listed)}
        {...{ onStored, onSubmitted, onReload }}
      />
    );
  }
  const source = isNew ? forms : stored;
  return (
    <Page title={listed?.name ?? draft?.formName ?? t('common.tabs.Forms')}>
      <ReadState read={draft ? version : source}>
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
