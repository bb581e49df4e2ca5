import { languageFor } from '../../../domain/forms/languages';
import { EXPORT_TYPES, holdsEveryTable } from '../../../domain/tables/exportFormats';
import { exportSize } from '../../api/exports';
import { formTables } from '../../api/tables';
import useAttempt from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import useProject from '../../hooks/useProject';
import { currentLanguage } from '../../i18n';
import useRead from '../../redux/useRead';
import useLargeDownload from './useLargeDownload';

const hasColumn = (tables, test) => tables.some(({ columns }) => columns.some(test));

/**
 * The choices for exporting what `filters` show of a `form`, and the `attempt` that does it.
 * `initial` sets the choices to start from, and `suffix` ends the file's name.
 */
const useRecordExport = ({ form, filters, initial, suffix, onDone }) => {
  const { projectId } = useProject();
  const ofForm = { projectId, formId: form?.id };
  const { data: described } = useRead(formTables, ofForm, { skip: !form });
  const { items: tables = [], languages = [] } = described ?? {};
  const { values, picked } = useInputs({ format: 'xlsx', labels: true, ...initial });

  const formats = [
    'xlsx',
    'csv',
    hasColumn(tables, ({ part }) => part) && 'geojson',
    hasColumn(tables, ({ type }) => type === 'photo') && 'zip',
  ].filter(Boolean);
  const format = formats.includes(values.format) ? values.format : 'csv';
  const canPickTable = !holdsEveryTable(format) && !filters.repeat && tables.length > 1;
  const pickedTable = canPickTable && tables.find(({ key }) => key === values.repeat);
  const repeat = pickedTable ? pickedTable.key : filters.repeat;
  const held = holdsEveryTable(format) ? tables : tables.filter(({ key }) => key === repeat);
  // The labels of a register's entries may be personal too.
  const hasPersonal = hasColumn(
    held,
    (column) => column.isPersonal || (column.picksEntry && values.labels),
  );
  const params = {
    ...filters,
    ...ofForm,
    repeat,
    labels: values.labels || undefined,
    headings: values.worded ? 'labels' : undefined,
    personal: (hasPersonal && values.personal) || undefined,
    language: languageFor({ languages }, values.language ?? currentLanguage()) ?? currentLanguage(),
  };
  const size = useRead(exportSize, { ...params, format }, { skip: !described });

  const download = useLargeDownload();
  const attempt = useAttempt(async () => {
    const fileName = `${[form.name, repeat, suffix].filter(Boolean).join(' ')}.${format}`;
    const file = { url: `/submissions.${format}`, params, fileName, type: EXPORT_TYPES[format] };
    if (await download.start(file)) onDone();
  });
  const isPlaceHidden =
    format === 'geojson' &&
    !params.personal &&
    !hasColumn(held, ({ part, isPersonal }) => part && !isPersonal);

  return {
    ...{ tables, languages, formats, format, canPickTable, hasPersonal, isPlaceHidden },
    ...{ params, picked, size, download, attempt },
  };
};

export default useRecordExport;
