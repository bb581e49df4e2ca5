import { projectForms } from '../../api/publishedForms';
import FormSheet from '../../components/FormSheet';
import SelectField from '../../components/SelectField';
import Text from '../../components/Text';
import useAttempt from '../../hooks/useAttempt';
import useInputs from '../../hooks/useInputs';
import useProject from '../../hooks/useProject';
import { t } from '../../i18n';
import useFileDownload from '../../redux/useFileDownload';
import useRead from '../../redux/useRead';

const STATUSES = ['submitted', 'approved', 'rejected'];

/** Saves the indicator values, or one form's submissions, of the chosen `period` as a CSV file. */
const ExportSheet = ({ period, onClose }) => {
  const { project, projectId } = useProject();
  const { data: forms = [] } = useRead(projectForms, { projectId });
  const download = useFileDownload();
  const { values, picked } = useInputs({ formId: null, status: undefined });
  const form = forms.find(({ id }) => id === values.formId);

  const attempt = useAttempt(async () => {
    const name = form?.name ?? t('reports.export.indicatorFile', { name: project.name });
    await download({
      url: form ? '/submissions.csv' : `/projects/${projectId}/indicators.csv`,
      params: { ...period.range, ...(form && values) },
      fileName: `${[name, period.range && period.label].filter(Boolean).join(' ')}.csv`,
      type: 'text/csv',
    });
    onClose();
  });

  const contents = [
    { value: null, label: t('reports.export.indicators') },
    ...forms
      .filter(({ publishedVersion }) => publishedVersion)
      .map(({ id, name }) => ({
        value: id,
        label: t('reports.export.submissions', { name }),
      })),
  ];
  const statuses = [
    { value: undefined, label: t('common.all') },
    ...STATUSES.map((value) => ({ value, label: t(`common.submissionStatus.${value}`) })),
  ];
  return (
    <FormSheet
      title={t('reports.export.title')}
      action={t('reports.export.action')}
      {...{ attempt, onClose }}
    >
      <SelectField label={t('reports.export.contents')} options={contents} {...picked('formId')} />
      {form && (
        <SelectField label={t('reports.export.status')} options={statuses} {...picked('status')} />
      )}
      <Text color='muted'>{t('reports.export.period', { period: period.label })}</Text>
    </FormSheet>
  );
};

export default ExportSheet;
