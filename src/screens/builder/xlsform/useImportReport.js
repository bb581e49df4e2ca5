import { createContext, useMemo, useState } from 'react';
import { importReport } from '../../../api/xlsform';
import useIsWide from '../../../hooks/useIsWide';
import useRead from '../../../redux/useRead';

/** Gives the builder's parts what `useImportReport` returns. */
export const ImportReportContext = createContext(null);

/** Gathers the entries about each workbook row. One that blocks publishing sets the row's effect. */
const byRow = (entries) => {
  const rows = new Map();
  entries.forEach((entry) => {
    const id = `${entry.sheet} ${entry.row} ${entry.name}`;
    const earlier = rows.get(id)?.entries ?? [];
    rows.set(id, { ...entry, id, entries: [...earlier, entry] });
  });
  return [...rows.values()];
};

/**
 * The report of a form that was imported and not yet published, as `rows`. On a wide screen it
 * opens by itself until it is acknowledged.
 */
export const useImportReport = ({ id, imported, publishedVersion }) => {
  const applies = Boolean(imported && !publishedVersion);
  const { data, refetch } = useRead(importReport, { id }, { skip: !applies });
  const wide = useIsWide();
  const [wanted, setOpen] = useState();
  const rows = useMemo(() => byRow((applies && data?.report) || []), [applies, data]);

  return useMemo(() => {
    const isPending = rows.length > 0 && !data.acknowledged;
    const isOpen = rows.length > 0 && (wanted ?? (wide && isPending));
    return { formId: id, rows, isPending, isUnread: applies && !data, refetch, isOpen, setOpen };
  }, [id, rows, data, applies, refetch, wanted, wide]);
};
