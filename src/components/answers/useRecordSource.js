import { useMemo } from 'react';
import { readRecord } from '../../../domain/engine';
import { languageFor } from '../../../domain/forms/languages';
import { currentLanguage } from '../../i18n';

/** What the functions of wording.js read stored `answers` from: in the `wanted` language, or the app's. */
const useRecordSource = (form, answers, record, wanted) => {
  const language = languageFor(form, wanted ?? currentLanguage());
  const { id, startedAt, capturedAt, submittedByName: username } = record ?? {};
  return useMemo(() => {
    const facts = { id, startedAt, capturedAt, username, language };
    return { form, language, reading: readRecord(form, answers, facts) };
  }, [form, answers, language, id, startedAt, capturedAt, username]);
};

export default useRecordSource;
