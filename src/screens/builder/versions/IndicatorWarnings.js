import { projectIndicators } from '../../../api/indicators';
import Notice from '../../../components/Notice';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';

/** Names each indicator that reads a question which the version to be published lacks. */
const IndicatorWarnings = ({ form, fields }) => {
  const keys = new Set(fields.map(({ key }) => key));
  const removesAny = Object.keys(form.publishedTypes).some((key) => !keys.has(key));
  const { data, error } = useRead(
    projectIndicators,
    { projectId: form.projectId },
    { skip: !removesAny },
  );
  if (error) return <Notice tone='warning' text={t('builder.publish.indicatorsUnknown')} />;

  const isCutOff = ({ source, formId, fieldKey }) =>
    source === 'form' && formId === form.id && fieldKey && !keys.has(fieldKey);
  return data?.indicators
    .filter(isCutOff)
    .map(({ id, name, fieldKey }) => (
      <Notice
        key={id}
        tone='warning'
        text={t('builder.publish.indicatorLosesField', { name, key: fieldKey })}
      />
    ));
};

export default IndicatorWarnings;
