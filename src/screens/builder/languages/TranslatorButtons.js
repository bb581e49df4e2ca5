import { useState } from 'react';
import {
  readTranslatorSheet,
  setTranslations,
  translatorSheet,
} from '../../../../domain/forms/editing/translations';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Inline from '../../../components/Inline';
import Notice from '../../../components/Notice';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import useSheets from '../lists/useSheets';
import { useEditor } from '../state/editorHooks';

const words = (name, params) => t(`builder.languages.${name}`, params);

/** Gives a translator a sheet of the form's texts, and takes it back filled in. */
const TranslatorButtons = ({ first, language }) => {
  const editor = useEditor();
  const sheets = useSheets();
  const [outcome, setOutcome] = useState();

  const download = useAttempt(() => {
    const { draft } = editor.getState();
    const headings = {
      id: words('sheetId'),
      remark: words('sheetRemark'),
      changedFrom: (text) => words('changedFrom', { text }),
    };
    return sheets.save(`${draft.name} - ${language}`, translatorSheet(draft, language, headings));
  });
  const upload = useAttempt(async () => {
    setOutcome(undefined);
    const table = await sheets.open();
    if (!table) return;
    const read = readTranslatorSheet(editor.getState().draft, language, table);
    if (!read) throw new Error(words('noColumns', { first, language }));
    if (read.texts.length > 0) editor.edit((draft) => setTranslations(draft, language, read.texts));
    setOutcome(read);
  });

  return (
    <>
      <Inline wrap gap='xs'>
        <Button
          kind='plain'
          compact
          icon='file-download'
          title={words('download')}
          busy={download.busy}
          onPress={download.run}
        />
        <Button
          kind='plain'
          compact
          icon='upload-file'
          title={words('upload')}
          busy={upload.busy}
          onPress={upload.run}
        />
      </Inline>
      <ErrorNotice error={upload.error ?? download.error} />
      {outcome && <Notice tone='good' text={words('takenIn', { count: outcome.texts.length })} />}
      {outcome?.skipped > 0 && (
        <Notice tone='warning' text={words('skipped', { count: outcome.skipped })} />
      )}
    </>
  );
};

export default TranslatorButtons;
