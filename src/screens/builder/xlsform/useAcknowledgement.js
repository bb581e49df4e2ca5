import { useContext, useState } from 'react';
import { acknowledgeReport } from '../../../api/xlsform';
import { t } from '../../../i18n';
import useWrite from '../../../redux/useWrite';
import { ImportReportContext } from './useImportReport';

/** The tick that accepts an import report. `record` throws while one is needed and missing. */
const useAcknowledgement = () => {
  const { formId, isPending, isUnread, refetch } = useContext(ImportReportContext);
  const acknowledge = useWrite(acknowledgeReport);
  const [ticked, setTicked] = useState(false);

  const record = async () => {
    if (isUnread) {
      refetch();
      throw new Error(t('xlsform.acknowledge.notLoaded'));
    }
    if (!isPending) return;
    if (!ticked) throw new Error(t('xlsform.acknowledge.needed'));
    await acknowledge({ id: formId });
  };
  return { ticked, setTicked, record };
};

export default useAcknowledgement;
