import { useCallback, useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { deviceTimestamp } from '../../../domain/answers/deviceTime';
import { textIn } from '../../../domain/forms/texts';
import { answerChoosing } from '../../../domain/registers/effects';
import Page from '../../components/Page';
import { t } from '../../i18n';
import useAccount from '../../redux/useAccount';
import useDraftStore from '../../redux/useDraftStore';
import useSession from '../../redux/useSession';
import { confirmRecordsEntry } from '../registers/confirmNewEntry';
import DraftNotices from './DraftNotices';
import { createInterview } from './form/createInterview';
import Filler from './form/Filler';
import LanguageButton from './form/LanguageButton';
import useWatched from './form/useWatched';
import { keepDraft } from './keepDraft';
import SaveFailure, { isOvertaken } from './SaveFailure';
import SaveState from './SaveState';
import useFormLanguage from './useFormLanguage';
import useLeavingGuard, { isSavingPhoto } from './useLeavingGuard';

const formNameOf = ({ form, filling }) => textIn(form, 'name', filling.language());

/** Fills one draft, saving every change. One that has no `answers` is new, and may be `about` an entry. */
const DraftFill = ({ form, draft: given, lastSaved, wasInterrupted, about, ...events }) => {
  const { onSubmitted, onReload, onTouched, onStored } = events;
  const store = useDraftStore();
  const registers = useAccount()?.registers;
  const { user } = useSession();
  const [usualLanguage, rememberLanguage] = useFormLanguage(form);

  const [{ draft, interview, keeper }] = useState(() => {
    const opened = given.answers ? given : { ...given, startedAt: deviceTimestamp() };
    const { corrects, id, startedAt, capturedAt, language } = opened;
    const record = { id: corrects ?? id, startedAt, capturedAt, username: user?.name };
    const start = {
      ...opened,
      record,
      lastSaved,
      wasInterrupted,
      language: language ?? usualLanguage,
    };
    const parts = { draft: opened, interview: createInterview(form, start) };
    const chosen = about && answerChoosing(form, about);
    if (chosen) parts.interview.filling.answer(chosen.path, chosen.value);
    return { ...parts, keeper: keepDraft({ ...parts, store, onTouched, onStored }) };
  });
  useEffect(() => keeper.start(), [keeper]);

  const failure = useSyncExternalStore(keeper.subscribe, keeper.failure);
  const onBack = useLeavingGuard(interview, Boolean(failure) && !isOvertaken(failure));
  const formName = useWatched(formNameOf, interview);
  const awaitsPhoto = useWatched(isSavingPhoto, interview);
  const onSubmit = useCallback(
    async (result) => {
      const record = { id: draft.corrects ?? draft.id, capturedAt: result.capturedAt };
      const isWanted =
        !form.entry || (await confirmRecordsEntry(registers, form, result.answers, record));
      if (isWanted) onSubmitted(await keeper.submit(result));
    },
    [onSubmitted, keeper, registers, form, draft],
  );
  const notices = useMemo(() => <DraftNotices draft={draft} />, [draft]);

  return (
    <Page
      title={formName}
      subtitle={awaitsPhoto ? t('fill.photo.saving') : <SaveState keeper={keeper} />}
      actions={<LanguageButton interview={interview} onChoose={rememberLanguage} />}
      onBack={onBack}
      scroll={false}
    >
      {failure && <SaveFailure {...{ failure, onReload }} onRetry={keeper.save} />}
      <Filler {...{ interview, notices, onSubmit }} openCamera={keeper.openCamera} />
    </Page>
  );
};

export default DraftFill;
