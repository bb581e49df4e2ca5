import { useState } from 'react';
import { XLSX_TYPE } from '../../../../domain/xlsform/files';
import Chips from '../../../components/Chips';
import Choice from '../../../components/Choice';
import FormSheet from '../../../components/FormSheet';
import useAttempt from '../../../hooks/useAttempt';
import useFileDownload from '../../../redux/useFileDownload';
import { propertyTitle, words } from '../wording';

const TYPES = { xlsx: XLSX_TYPE, csv: 'text/csv' };
const FORMATS = [
  { value: 'xlsx', label: 'Excel' },
  { value: 'csv', label: 'CSV' },
];

const ExportSheet = ({ register, onClose }) => {
  const download = useFileDownload();
  const [format, setFormat] = useState('xlsx');
  const [personal, setPersonal] = useState(false);
  const attempt = useAttempt(async () => {
    await download({
      url: `/registers/${register.id}/entries.${format}`,
      params: { personal },
      fileName: `${register.key}.${format}`,
      type: TYPES[format],
    });
    onClose();
  });
  return (
    <FormSheet
      title={words('actions.export')}
      action={words('export.download')}
      {...{ attempt, onClose }}
    >
      <Chips label={words('export.format')} options={FORMATS} value={format} onChange={setFormat} />
      {register.personal.length > 0 && (
        <Choice
          label={words('export.personal')}
          hint={words('export.personalHint', {
            names: register.personal.map(propertyTitle).join(', '),
          })}
          checked={personal}
          onChange={setPersonal}
        />
      )}
    </FormSheet>
  );
};

export default ExportSheet;
