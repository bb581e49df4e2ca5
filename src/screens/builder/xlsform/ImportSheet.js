import { importWorkbook } from '../../../api/xlsform';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import { toast } from '../../../components/toast';
import { pickFile } from '../../../device/filePicker';
import useAttempt from '../../../hooks/useAttempt';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import { rethrowTranslated } from './wording';
import '../../../i18n/deskTexts';

/** Makes a draft from an XLSForm workbook. */
const ImportSheet = ({ projectId, onImported, onClose }) => {
  const send = useWrite(importWorkbook);
  const attempt = useAttempt(async () => {
    const file = await pickFile(['xlsx', 'xls']);
    if (!file) return;
    const { data } = await send({ projectId, file }).catch(rethrowTranslated);
    if (data.report.length === 0) toast(t('xlsform.import.complete'));
    onImported(data.form);
  });

  return (
    <Sheet
      title={t('xlsform.import.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={attempt.error} />
          <Button
            icon='upload-file'
            title={t('xlsform.import.choose')}
            busy={attempt.busy}
            onPress={attempt.run}
          />
        </>
      }
    >
      <Text>{t('xlsform.import.explanation')}</Text>
      <Text variant='small' color='muted'>
        {t('xlsform.import.limits')}
      </Text>
    </Sheet>
  );
};

export default ImportSheet;
