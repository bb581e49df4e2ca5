import { createContext, useMemo, useState } from 'react';
import { reportRowsOf } from '../../../../domain/xlsform/report';
import { importReport } from '../../../api/xlsform';
import useIsWide from '../../../hooks/useIsWide';
import useRead from '../../../redux/useRead';

/** Gives the builder's parts what `useImportReport` returns. */
export const ImportReportContext = createContext(null);

/**
 * The report of a form that was imported and not yet published, as `rows`. On a wide screen it
 * opens by itself until it is acknowledged.
 */
export const useImportReport = ({ id, projectId, imported, publishedVersion }) => {
  const applies = Boolean(imported && !publishedVersion);
  const { data, refetch } = useRead(importReport, { id, projectId }, { skip: !applies });
  const wide = useIsWide();
  const [wanted, setOpen] = useState();
  const rows = useMemo(() => reportRowsOf((applies && data?.report) || []), [applies, data]);

  return useMemo(() => {
    const isPending = rows.some(({ effect }) => effect !== 'info') && !data.acknowledged;
    const isOpen = rows.length > 0 && (wanted ?? (wide && isPending));
    return { formId: id, rows, isPending, isUnread: applies && !data, refetch, isOpen, setOpen };
  }, [id, rows, data, applies, refetch, wanted, wide]);
};
