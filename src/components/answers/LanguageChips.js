import { languageFor } from '../../../domain/forms/languages';
import { currentLanguage, t } from '../../i18n';
import Chips from '../Chips';
import { languageTitle } from './wording';

/** Picks the language in which a stored record's questions are read, where its form has several. */
const LanguageChips = ({ form, value = currentLanguage(), onChange }) =>
  form.languages?.length > 1 && (
    <Chips
      label={t('fill.language')}
      options={form.languages.map((name) => ({
        value: name,
        label: languageTitle(name, form.languages),
      }))}
      value={languageFor(form, value)}
      onChange={onChange}
    />
  );

export default LanguageChips;
