import { useMemo, useState } from 'react';
import { IMPORTED_VERSION, reportRowsOf } from '../../../../domain/xlsform/report';
import { importReport } from '../../../api/xlsform';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';
import ReportList from './ReportList';
import ReportRow from './ReportRow';

/** A button that opens the report of the import that made this published version, if one did. */
const VersionReport = ({ form: { id, projectId, imported, version } }) => {
  const applies = Boolean(imported) && version === IMPORTED_VERSION;
  const { data } = useRead(importReport, { id, projectId }, { skip: !applies });
  const rows = useMemo(() => reportRowsOf(data?.report ?? []), [data]);
  const [isOpen, setOpen] = useState(false);
  if (!applies || rows.length === 0) return null;

  const title = t('xlsform.report.title');
  return (
    <>
      <Button kind='plain' compact icon='list-alt' title={title} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} scroll={false} tall onClose={() => setOpen(false)}>
          <ReportList rows={rows} renderRow={(row) => <ReportRow row={row} />} />
        </Sheet>
      )}
    </>
  );
};

export default VersionReport;
