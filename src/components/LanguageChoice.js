import { StyleSheet } from 'react-native';
import { currentLanguage, deskLanguage, LANGUAGES, t } from '../i18n';
import usePreferences from '../redux/usePreferences';
import Chips from './Chips';
import Stack from './Stack';
import Text from './Text';

/** Chooses the language of the app on this device. */
const LanguageChoice = ({ centred }) => {
  const { setLanguage } = usePreferences();
  return (
    <Stack gap='sm'>
      <Chips
        label={t('auth.language')}
        options={LANGUAGES}
        value={currentLanguage()}
        onChange={setLanguage}
        style={centred && styles.centredChips}
      />
      {currentLanguage() !== deskLanguage() && (
        <Text variant='small' color='muted' style={centred && styles.centredText}>
          {t('auth.modelWritten')}
        </Text>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  centredChips: { justifyContent: 'center' },
  centredText: { textAlign: 'center' },
});

export default LanguageChoice;
