import { XLSX_TYPE } from '../../../../domain/xlsform/files';
import { readTable } from '../../../api/xlsform';
import { pickFile } from '../../../device/filePicker';
import { shareFile } from '../../../device/share';
import useProject from '../../../hooks/useProject';
import useAccount from '../../../redux/useAccount';
import useWrite from '../../../redux/useWrite';
import { rethrowTranslated } from '../xlsform/wording';

/** Reads and writes spreadsheets of `{ columns, rows }`, which is the server's work. */
const useSheets = () => {
  const { projectId } = useProject();
  const { client } = useAccount();
  const read = useWrite(readTable);
  return {
    /** Asks for a file, and gives its table with its `name`; nothing if that is cancelled. */
    open: async () => {
      const file = await pickFile(['xlsx', 'xls', 'csv']);
      return (
        file && {
          ...(await read({ projectId, file }).catch(rethrowTranslated)).data,
          name: file.name,
        }
      );
    },
    save: async (name, { columns, rows }) => {
      const request = {
        method: 'POST',
        url: '/forms/export/table',
        params: { projectId },
        data: { columns, rows },
      };
      const { data } = await client.request({ ...request, responseType: 'arraybuffer' });
      await shareFile({ fileName: `${name}.xlsx`, type: XLSX_TYPE, parts: [data] });
    },
  };
};

export default useSheets;
