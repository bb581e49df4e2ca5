import { exportedWorkbook } from '../../../api/xlsform';
import { toastError } from '../../../components/toast';
import { t } from '../../../i18n';
import useFileDownload from '../../../redux/useFileDownload';

/** The words for a refused conversion are many, so they are fetched only when there is one. */
const rethrowTranslated = async (error) => {
  if (!error.problems) throw error;
  (await import('./wording')).rethrowTranslated(error);
};

/** Gives a function that saves or shares a form version as an XLSForm, or says why it cannot. */
const useExport = () => {
  const download = useFileDownload();
  return (form) =>
    form.unsent
      ? toastError(new Error(t('xlsform.exportUnsent')))
      : download(exportedWorkbook(form)).catch(rethrowTranslated).catch(toastError);
};

export default useExport;
