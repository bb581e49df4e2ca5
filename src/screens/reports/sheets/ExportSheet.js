import { projectForms } from '../../../api/publishedForms';
import Button from '../../../components/Button';
import ErrorNotice from '../../../components/ErrorNotice';
import SelectField from '../../../components/SelectField';
import Sheet from '../../../components/Sheet';
import Text from '../../../components/Text';
import useAttempt from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useFileDownload from '../../../redux/useFileDownload';
import useRead from '../../../redux/useRead';
import ExportChoices from '../../exports/ExportChoices';
import ExportProgress from '../../exports/ExportProgress';
import useRecordExport from '../../exports/useRecordExport';

const STATUSES = ['submitted', 'approved', 'rejected'];

/** Saves a file for the chosen `period`: the indicator values, or a form's submissions. */
const ExportSheet = ({ period, hasIndicators, onClose }) => {
  const { project, projectId, allows } = useProject();
  const { data: forms = [] } = useRead(
    projectForms,
    { projectId },
    { skip: !allows('viewAllSubmissions') },
  );
  const { values, picked } = useInputs({ formId: undefined, status: undefined });
  const published = forms.filter(({ publishedVersion }) => publishedVersion);
  const { formId = hasIndicators ? null : (published[0]?.id ?? null), status } = values;
  const form = published.find(({ id }) => id === formId);
  const suffix = period.range && period.label;
  const exporting = useRecordExport({
    form,
    filters: { ...period.range, status },
    initial: { format: 'csv', labels: false },
    suffix,
    onDone: onClose,
  });

  const download = useFileDownload();
  const attempt = useAttempt(async () => {
    const name = t('reports.export.indicatorFile', { name: project.name });
    await download({
      url: `/projects/${projectId}/indicators.csv`,
      params: period.range,
      fileName: `${[name, suffix].filter(Boolean).join(' ')}.csv`,
      type: 'text/csv',
    });
    onClose();
  });

  const contents = [
    { value: null, label: t('reports.export.indicators') },
    ...published.map(({ id, name }) => ({
      value: id,
      label: t('reports.export.submissions', { name }),
    })),
  ];
  const statuses = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`common.submissionStatus.${value}`) })),
  ];
  const footer = form ? (
    <ExportProgress exporting={exporting} />
  ) : (
    <>
      <ErrorNotice error={attempt.error} />
      <Button title={t('tables.export')} busy={attempt.busy} onPress={attempt.run} />
    </>
  );
  return (
    <Sheet title={t('tables.exportTitle')} {...{ footer, onClose }}>
      <SelectField
        label={t('reports.export.contents')}
        options={contents}
        {...picked('formId')}
        value={formId}
      />
      {form && (
        <SelectField label={t('reports.export.status')} options={statuses} {...picked('status')} />
      )}
      <Text color='muted'>{t('reports.export.period', { period: period.label })}</Text>
      {form && <ExportChoices exporting={exporting} onLeave={onClose} />}
    </Sheet>
  );
};

export default ExportSheet;
