import { languageCode } from '../../../domain/forms/languages';
import { currentLanguage } from '../../i18n';
import usePreferences from '../../redux/usePreferences';

const LATEST = 'latest';

/**
 * The language to open a form in, and the way to remember another. It is the one last chosen for this
 * form, or for any form, or else the app's, as far as the form has them.
 */
const useFormLanguage = ({ id, languages }) => {
  const { formLanguages, setFormLanguages } = usePreferences();
  const isOffered = (wanted) =>
    languages?.some(
      (name) => name === wanted || languageCode(name) === (languageCode(wanted) ?? ''),
    );
  return [
    [formLanguages?.[id], formLanguages?.[LATEST], currentLanguage()].find(isOffered),
    (name) => setFormLanguages({ ...formLanguages, [id]: name, [LATEST]: name }),
  ];
};

export default useFormLanguage;
