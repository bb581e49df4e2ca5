import { projectIndicators } from '../../../api/indicators';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';

/** A warning for each indicator that reads a question which is not among the new `fields`. */
const useIndicatorWarnings = ({ id, projectId, publishedTypes }, fields) => {
  const keys = new Set(fields.map(({ key }) => key));
  const skip = Object.keys(publishedTypes).every((key) => keys.has(key));
  const { data, error, isFetching } = useRead(projectIndicators, { projectId }, { skip });
  const warnings = (data?.indicators ?? [])
    .filter(({ source, formId }) => source === 'form' && formId === id)
    .filter(({ fieldKey }) => fieldKey && !keys.has(fieldKey))
    .map(({ name, fieldKey }) => t('builder.publish.indicatorLosesField', { name, key: fieldKey }));
  return {
    warnings: error ? [t('builder.publish.indicatorsUnknown')] : [...new Set(warnings)],
    isChecking: isFetching,
  };
};

export default useIndicatorWarnings;
