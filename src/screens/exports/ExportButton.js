import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { t } from '../../i18n';
import ExportChoices from './ExportChoices';
import ExportProgress from './ExportProgress';
import useRecordExport from './useRecordExport';

const ExportSheet = ({ form, filters, language, onClose }) => {
  const exporting = useRecordExport({
    form: { id: filters.formId, name: form.name },
    filters,
    initial: { language },
    onDone: onClose,
  });
  return (
    <Sheet
      title={t('tables.exportTitle')}
      onClose={onClose}
      footer={<ExportProgress exporting={exporting} />}
    >
      <ExportChoices exporting={exporting} onLeave={onClose} />
    </Sheet>
  );
};

/** Exports whatever the data table's `filters` show. */
const ExportButton = (props) => {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        kind='plain'
        compact
        icon='download'
        title={t('tables.export')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ExportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

export default ExportButton;
