import { createContext, useMemo, useState } from 'react';
import { filesAskedIn, reportRowsOf } from '../../../../domain/xlsform/report';
import { importReport } from '../../../api/xlsform';
import useIsWide from '../../../hooks/useIsWide';
import useRead from '../../../redux/useRead';

/** Gives the builder's parts what `useImportReport` returns. */
export const ImportReportContext = createContext(null);

/**
 * The report of a form that was imported and not yet published, as `rows`, and the `files` that it
 * asks for. On a wide screen it opens by itself until it is acknowledged.
 */
export const useImportReport = ({ id, projectId, imported, publishedVersion }) => {
  const applies = Boolean(imported && !publishedVersion);
  const { data, refetch } = useRead(importReport, { id, projectId }, { skip: !applies });
  const wide = useIsWide();
  const [wanted, setOpen] = useState();
  const rows = useMemo(() => reportRowsOf((applies && data?.report) || []), [applies, data]);
  // The report stops asking for a file once it has come, but it stays listed while the builder is open.
  const [files, setFiles] = useState([]);
  const unlisted = filesAskedIn((applies && data?.report) || []).filter(
    ({ name }) => !files.some((file) => file.name === name),
  );
  if (unlisted.length > 0)
    setFiles([...files, ...unlisted.map((file) => ({ ...file, id: file.name }))]);

  return useMemo(() => {
    const isPending = rows.some(({ effect }) => effect !== 'info') && !data.acknowledged;
    const isOpen = rows.length > 0 && (wanted ?? (wide && isPending));
    return {
      formId: id,
      rows,
      files,
      isPending,
      isUnread: applies && !data,
      refetch,
      isOpen,
      setOpen,
    };
  }, [id, rows, files, data, applies, refetch, wanted, wide]);
};
