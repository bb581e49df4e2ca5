import { useState } from 'react';
import { Keyboard } from 'react-native';
import Choice from '../../../components/Choice';
import IconButton from '../../../components/IconButton';
import Sheet from '../../../components/Sheet';
import Stack from '../../../components/Stack';
import { t } from '../../../i18n';
import { languageTitle } from '../../../components/answers/wording';
import useWatched from './useWatched';

const languageOf = ({ filling }) => filling.language();

/** Switches the language of the questions, where the form has several. `onChoose` hears which. */
const LanguageButton = ({ interview, onChoose }) => {
  const [open, setOpen] = useState(false);
  const current = useWatched(languageOf, interview);
  const { languages } = interview.form;
  if (!(languages?.length > 1)) return null;

  const choose = (name) => {
    setOpen(false);
    interview.setLanguage(name);
    onChoose?.(name);
  };
  return (
    <>
      <IconButton
        icon='translate'
        label={t('fill.language')}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      {open && (
        <Sheet title={t('fill.language')} onClose={() => setOpen(false)}>
          <Stack gap='xs' role='radiogroup' aria-label={t('fill.language')}>
            {languages.map((name) => (
              <Choice
                key={name}
                role='radio'
                label={languageTitle(name, languages)}
                checked={name === current}
                onChange={() => choose(name)}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
};

export default LanguageButton;
