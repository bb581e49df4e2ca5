import { useMemo } from 'react';
import { optionLabel } from '../../../domain/answers/values';
import { languageFor } from '../../../domain/forms/languages';
import { translationOf } from '../../../domain/forms/texts';
import { savedBy } from '../../../domain/registers/effects';
import { formVersion, projectForms } from '../../api/publishedForms';
import useProject from '../../hooks/useProject';
import { currentLanguage } from '../../i18n';
import useRead from '../../redux/useRead';

const labelsOf = (field, language) => {
  const optionLabels = { ...field.optionLabels, ...translationOf(field, language).optionLabels };
  return new Map(field.options?.map((option) => [option, optionLabel({ optionLabels }, option)]));
};

/**
 * The register with `optionLabels`, by property and then by code. An entry holds only the code of a
 * chosen option, so its words come from the form that adds entries.
 */
const useOptionLabels = (register) => {
  const { projectId } = useProject();
  const formId = register?.forms.find(({ adds }) => adds)?.formId;
  const forms = useRead(projectForms, { projectId }, { skip: !formId }).data;
  const version = forms?.find(({ id }) => id === formId)?.publishedVersion;
  const form = useRead(formVersion, { formId, version }, { skip: !version }).data;
  const language = form && languageFor(form, currentLanguage());
  return useMemo(() => {
    if (!form) return register;
    const labels = savedBy(form).map((field) => [field.saveTo, labelsOf(field, language)]);
    return { ...register, optionLabels: new Map(labels) };
  }, [register, form, language]);
};

export default useOptionLabels;
