import { useState } from 'react';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Sheet from '../../components/Sheet';
import useIsWide from '../../hooks/useIsWide';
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

/** Exports whatever the data table's `filters` show. On a phone, the tabs beside it need the room. */
const ExportButton = (props) => {
  const [isOpen, setOpen] = useState(false);
  const wide = useIsWide();
  const opening = { icon: 'download', onPress: () => setOpen(true) };
  return (
    <>
      {wide ? (
        <Button kind='plain' compact title={t('tables.export')} {...opening} />
      ) : (
        <IconButton label={t('tables.export')} {...opening} />
      )}
      {isOpen && <ExportSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
};

export default ExportButton;
