import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { REPORT_FILES } from '../../../../domain/reports/files';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import SelectField from '../../../components/SelectField';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import Text from '../../../components/Text';
import { printPage, printVerb } from '../../../device/printer';
import useAttempt from '../../../hooks/useAttempt';
import useProject from '../../../hooks/useProject';
import { DESK_LANGUAGES, deskLanguage, t } from '../../../i18n';
import useFileDownload from '../../../redux/useFileDownload';

const word = (key, params) => t(`reports.download.${key}`, params);

const FileButton = ({ file, period, params, ...look }) => {
  const { project, projectId } = useProject();
  const download = useFileDownload();
  const { name, type } = REPORT_FILES[file];
  const attempt = useAttempt(() =>
    download({
      url: `/projects/${projectId}/${name}`,
      params: { ...period.range, ...params },
      fileName: `${[word(`${file}Name`, project), period.range && period.label].filter(Boolean).join(' ')}.${name.split('.')[1]}`,
      type,
    }),
  );
  return (
    <Stack gap='xs'>
      <Button {...look} title={word(file)} busy={attempt.busy} onPress={attempt.run} />
      <Text variant='small' color='muted'>
        {word(`${file}Hint`)}
      </Text>
      <ErrorNotice error={attempt.error} />
    </Stack>
  );
};

/** Saves the chosen `period` as a Word report or an Excel tracking table, or prints it. */
const DownloadSheet = ({ period, onClose }) => {
  const { by } = useRoute().params ?? {};
  const [language, setLanguage] = useState(deskLanguage());
  return (
    <Sheet title={word('title', { period: period.label })} onClose={onClose}>
      <SelectField
        label={word('language')}
        options={DESK_LANGUAGES}
        value={language}
        onChange={setLanguage}
      />
      <FileButton file='document' icon='description' period={period} params={{ language }} />
      <FileButton
        file='workbook'
        icon='table-chart'
        kind='outlined'
        period={period}
        params={{ language, by }}
      />
      {printVerb === 'print' && (
        <Button kind='outlined' icon='print' title={word('print')} onPress={printPage} />
      )}
    </Sheet>
  );
};

export default DownloadSheet;
