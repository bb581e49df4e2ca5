import { projectForms } from '../../../api/publishedForms';
import { formTables } from '../../../api/tables';
import FormSheet from '../../../components/FormSheet';
import SelectField from '../../../components/SelectField';
import Text from '../../../components/Text';
import useAttempt from '../../../hooks/useAttempt';
import useInputs from '../../../hooks/useInputs';
import useProject from '../../../hooks/useProject';
import { t } from '../../../i18n';
import useFileDownload from '../../../redux/useFileDownload';
import useRead from '../../../redux/useRead';

const STATUSES = ['submitted', 'approved', 'rejected'];

/** Saves a CSV file for the chosen `period`: indicator values, a form's submissions, or a repeat's rows. */
const ExportSheet = ({ period, hasIndicators, onClose }) => {
  const { project, projectId, allows } = useProject();
  const { data: forms = [] } = useRead(
    projectForms,
    { projectId },
    { skip: !allows('viewAllSubmissions') },
  );
  const download = useFileDownload();
  const { values, picked } = useInputs({ formId: undefined, repeat: undefined, status: undefined });
  const published = forms.filter(({ publishedVersion }) => publishedVersion);
  const { formId = hasIndicators ? null : (published[0]?.id ?? null), status } = values;
  const form = published.find(({ id }) => id === formId);
  const tables = useRead(formTables, { projectId, formId }, { skip: !form }).data?.items ?? [];
  const repeats = tables.filter(({ key }) => key);
  const repeat = repeats.find(({ key }) => key === values.repeat);

  const attempt = useAttempt(async () => {
    const name = form?.name ?? t('reports.export.indicatorFile', { name: project.name });
    await download({
      url: form ? '/submissions.csv' : `/projects/${projectId}/indicators.csv`,
      params: { ...period.range, ...(form && { formId, status, repeat: repeat?.key }) },
      fileName: `${[name, repeat?.key, period.range && period.label].filter(Boolean).join(' ')}.csv`,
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
  const lines = [
    { value: undefined, label: t('tables.record') },
    ...repeats.map(({ key, title }) => ({ value: key, label: t('tables.row', { title }) })),
  ];
  return (
    <FormSheet
      title={t('reports.export.title')}
      action={t('reports.export.action')}
      {...{ attempt, onClose }}
    >
      <SelectField
        label={t('reports.export.contents')}
        options={contents}
        {...picked('formId')}
        value={formId}
      />
      {repeats.length > 0 && (
        <SelectField
          label={t('tables.eachLine')}
          options={lines}
          {...picked('repeat')}
          value={repeat?.key}
        />
      )}
      {form && (
        <SelectField label={t('reports.export.status')} options={statuses} {...picked('status')} />
      )}
      <Text color='muted'>{t('reports.export.period', { period: period.label })}</Text>
    </FormSheet>
  );
};

export default ExportSheet;
