import { useContext, useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { changedAnswers } from '../../../../domain/answers/changedAnswers';
import { photosOf } from '../../../../domain/answers/derive';
import { tellingName } from '../../../../domain/answers/overview';
import { mapAnswers } from '../../../../domain/answers/paths';
import { localPhotoName } from '../../../../domain/localPhotos';
import { editsBetween } from '../../../../domain/records/edits';
import { editSubmission } from '../../../api/data';
import { submission } from '../../../api/submissions';
import AnswerChanges from '../../../components/answers/AnswerChanges';
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import Page from '../../../components/Page';
import PageContext from '../../../components/PageContext';
import ReadState from '../../../components/ReadState';
import { toast } from '../../../components/toast';
import { takePhoto } from '../../../device/camera';
import * as photoFiles from '../../../device/photoFiles';
import useConfirmLeaving from '../../../hooks/useConfirmLeaving';
import useFormVersion from '../../../hooks/useFormVersion';
import { currentLanguage, t } from '../../../i18n';
import useAccount from '../../../redux/useAccount';
import useRead from '../../../redux/useRead';
import useWrite from '../../../redux/useWrite';
import { photoNamesIn } from '../../../services/drafts';
import { createInterview } from '../../fill/form/createInterview';
import Filler from '../../fill/form/Filler';
import LanguageButton from '../../fill/form/LanguageButton';
import ReasonSheet from '../../review/ReasonSheet';

/** Uploads the photos that were added here, and gives the answers with their addresses. */
const withUploadedPhotos = async (client, form, answers) => {
  const urls = new Map();
  for (const photo of photosOf(form, answers).filter(localPhotoName)) {
    const data = new FormData();
    data.append('file', await photoFiles.uploadPart(localPhotoName(photo)));
    const headers = { 'Content-Type': 'multipart/form-data' };
    urls.set(
      photo,
      (await client.request({ method: 'post', url: '/uploads', data, headers })).data.url,
    );
  }
  return mapAnswers(form, answers, 'photo', (photos) => photos.map((one) => urls.get(one) ?? one));
};

/** An edit is no draft, so the photos taken for it are of no use once it is over. */
const useClearingPhotos = ({ subscribe, filling }) =>
  useEffect(() => {
    const taken = new Set();
    const stop = subscribe(() => photoNamesIn(filling.draft()).forEach((name) => taken.add(name)));
    return () => {
      stop();
      taken.forEach((name) => photoFiles.remove(name).catch(() => {}));
    };
  }, [subscribe, filling]);

const Editor = ({ form, present, onReload }) => {
  const { onBack } = useContext(PageContext);
  const { client } = useAccount();
  const edit = useWrite(editSubmission);
  const [record] = useState(present);
  const [interview] = useState(() => {
    const { id, answers, startedAt, capturedAt, submittedByName: username } = record;
    const facts = { id, startedAt, capturedAt, username };
    return createInterview(form, { answers, record: facts, language: currentLanguage() });
  });
  useClearingPhotos(interview);

  const [finished, setFinished] = useState(null);
  const [isDone, setDone] = useState(false);
  const isTouched = useSyncExternalStore(interview.subscribe, () =>
    Boolean(interview.lastAnswered()),
  );
  const isOutdated = present.revision !== record.revision && !finished;
  useConfirmLeaving(isTouched && !isDone);
  const follow = useEffectEvent(() => (isDone ? onBack() : isOutdated && !isTouched && onReload()));
  useEffect(() => {
    follow();
  }, [isDone, isOutdated]);

  const onSubmit = ({ answers }) => {
    const changes = changedAnswers(form, record.answers, answers);
    if (changes.length > 0) setFinished({ after: answers, changes });
    else toast(t('review.unchanged'));
  };
  const save = async (reason) => {
    const answers = await withUploadedPhotos(client, form, finished.after);
    const { id, revision } = record;
    await edit({ id, revision, reason, answers: editsBetween(form, record.answers, answers) });
    toast(t('data.edit.done'));
    setDone(true);
  };

  return (
    <Page
      title={t('data.edit.title')}
      subtitle={tellingName(form, record.answers, record) || record.formName}
      scroll={false}
      actions={
        <>
          <LanguageButton interview={interview} />
          <Button
            kind='plain'
            title={t('common.save')}
            icon='check'
            onPress={() => interview.finish().then((result) => result && onSubmit(result))}
          />
        </>
      }
    >
      {isOutdated && isTouched && (
        <Notice tone='warning' text={t('errors.stale_revision')}>
          <Button kind='tinted' compact title={t('data.edit.reload')} onPress={onReload} />
        </Notice>
      )}
      <Filler
        {...{ interview, onSubmit }}
        submitTitle={t('data.edit.save')}
        openCamera={takePhoto}
      />
      {finished && !isDone && (
        <ReasonSheet
          title={t('data.edit.why')}
          action={t('data.edit.save')}
          hint={t('data.edit.hint')}
          onGiven={save}
          onClose={() => setFinished(null)}
        >
          <AnswerChanges {...{ form, record, ...finished }} before={record.answers} />
        </ReasonSheet>
      )}
    </Page>
  );
};

/** An officer's edit of a record, in the version of the form that it was made on. */
const EditScreen = ({ route: { params } }) => {
  const read = useRead(submission, { id: params.submissionId });
  const form = useFormVersion(read.data?.formId, read.data?.formVersion);
  const [attempt, setAttempt] = useState(0);
  if (read.data && form.data)
    return (
      <Editor
        key={attempt}
        form={form.data}
        present={read.data}
        onReload={() => setAttempt(attempt + 1)}
      />
    );
  return (
    <Page title={t('data.edit.title')}>
      <ReadState read={read.data ? form : read} />
    </Page>
  );
};

export default EditScreen;
