import { useState } from 'react';
import { importWorkbook, workbookLanguages } from '../../../api/xlsform';
import Button from '../../../components/Button';
import Choice from '../../../components/Choice';
import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { toast } from '../../../components/toast';
import { pickFile } from '../../../device/filePicker';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import { rethrowTranslated } from './wording';

/** Makes a draft from an XLSForm workbook, first asking which language if it has several. */
const ImportSheet = ({ projectId, onImported, onClose }) => {
  const listLanguages = useWrite(workbookLanguages);
  const send = useWrite(importWorkbook);
  const [workbook, setWorkbook] = useState();

  const finish = async ({ file, language }) => {
    const { data } = await send({ projectId, file, language }).catch(rethrowTranslated);
    if (data.report.length === 0) toast(t('xlsform.import.complete'));
    onImported(data.form);
  };
  const choose = async () => {
    const file = await pickFile(['xlsx', 'xls']);
    if (!file) return;
    setWorkbook(undefined);
    const { data } = await listLanguages({ projectId, file }).catch(rethrowTranslated);
    if (data.languages.length === 1) await finish({ file });
    else setWorkbook({ file, languages: data.languages, language: data.defaultLanguage });
  };
  const attempt = useAttempt((step) => step(workbook));

  return (
    <Sheet
      title={t('xlsform.import.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={attempt.error} />
          {workbook && (
            <Button
              title={t('xlsform.import.action')}
              busy={attempt.busy}
              onPress={() => attempt.run(finish)}
            />
          )}
          <Button
            kind={workbook ? 'plain' : 'main'}
            icon='upload-file'
            title={t(workbook ? 'xlsform.import.chooseAnother' : 'xlsform.import.choose')}
            busy={attempt.busy && !workbook}
            onPress={() => attempt.run(choose)}
          />
        </>
      }
    >
      {workbook ? (
        <>
          <Notice text={t('xlsform.import.severalLanguages', { name: workbook.file.name })} />
          <Stack gap='xs' role='radiogroup' aria-label={t('xlsform.import.language')}>
            {workbook.languages.map((language) => (
              <Choice
                key={language}
                role='radio'
                label={language === 'default' ? t('xlsform.import.unnamedLanguage') : language}
                checked={language === workbook.language}
                onChange={() => setWorkbook({ ...workbook, language })}
              />
            ))}
          </Stack>
        </>
      ) : (
        <>
          <Text>{t('xlsform.import.explanation')}</Text>
          <Text variant='small' color='muted'>
            {t('xlsform.import.limits')}
          </Text>
        </>
      )}
    </Sheet>
  );
};

export default ImportSheet;
