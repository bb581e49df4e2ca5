import { outlineOf } from '../../../../domain/forms/outline';
import { keysReadBy } from '../../../../domain/indicators/keysRead';
import { projectIndicators } from '../../../api/indicators';
import { t } from '../../../i18n';
import useRead from '../../../redux/useRead';

/** Where a version stores the answers under a key: in the rows of a repeat, or '' for the record itself. */
const placeOf = (form, key) => {
  const node = outlineOf(form).nodeOf(key);
  return node?.field || node?.isRepeat ? (node.repeat?.key ?? '') : undefined;
};

/** A warning for each indicator that reads a question which `content` lacks, or stores in another place. */
const useIndicatorWarnings = ({ id, projectId, publishedTypes }, content, published) => {
  const fateOf = (key) => {
    const [before, after] = [published && placeOf(published, key), placeOf(content, key)];
    if (after === undefined)
      return (before !== undefined || key in publishedTypes) && 'indicatorLosesField';
    return before !== undefined && before !== after && 'indicatorFieldMoves';
  };
  const skip = ![
    ...Object.keys(publishedTypes),
    ...(published?.sections ?? []).map(({ key }) => key),
  ].some(fateOf);
  const { data, error, isFetching } = useRead(projectIndicators, { projectId }, { skip });
  const warnings = (data?.indicators ?? [])
    .filter(({ source, formId }) => source === 'form' && formId === id)
    .flatMap((indicator) =>
      keysReadBy(indicator)
        .filter(fateOf)
        .map((key) => t(`builder.publish.${fateOf(key)}`, { name: indicator.name, key })),
    );
  return {
    warnings: error ? [t('builder.publish.indicatorsUnknown')] : [...new Set(warnings)],
    isChecking: isFetching,
  };
};

export default useIndicatorWarnings;
