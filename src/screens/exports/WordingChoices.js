import { languageTitle } from '../../components/answers/wording';
import Choice from '../../components/Choice';
import SelectField from '../../components/SelectField';
import Stack from '../../components/Stack';
import { t } from '../../i18n';

/** Codes or labels in a file's cells and headings, and which of the form's `languages` they are in. */
const WordingChoices = ({ picked, languages, language, children }) => {
  const tickBox = (name) => (
    <Choice
      label={t(`tables.${name}`)}
      checked={picked(name).value}
      onChange={picked(name).onChange}
    />
  );
  return (
    <>
      <Stack gap='xs'>
        {tickBox('labels')}
        {tickBox('worded')}
        {children}
      </Stack>
      {languages.length > 1 && (
        <SelectField
          label={t('tables.language')}
          options={languages.map((value) => ({ value, label: languageTitle(value, languages) }))}
          {...picked('language')}
          value={language}
        />
      )}
    </>
  );
};

export default WordingChoices;
