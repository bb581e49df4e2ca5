import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Chips from '../../components/Chips';
import Icon from '../../components/Icon';
import Inline from '../../components/Inline';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useIsWide from '../../hooks/useIsWide';
import usePageHeading from '../../hooks/usePageHeading';
import { currentLanguage, LANGUAGES, t } from '../../i18n';
import usePreferences from '../../redux/usePreferences';
import { colors, space, widths } from '../../themes';
import DeviceNotices from '../people/DeviceNotices';

/** The frame of the screens that come before signing in. */
const WelcomePage = ({ title, children }) => {
  const { setLanguage } = usePreferences();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const heading = usePageHeading(title);
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps='handled'
        contentContainerStyle={[styles.page, wide && styles.sideBySide, { paddingBottom: bottom }]}
      >
        <View style={[styles.band, wide && styles.fill, { paddingTop: top + space.xxl }]}>
          <Inline>
            <Icon name='fact-check' size={36} color={colors.action} />
            <Text variant='display'>Fieldframe</Text>
          </Inline>
          <Text style={styles.centred}>{t('auth.tagline')}</Text>
        </View>
        <View style={[styles.side, wide && styles.fill]}>
          <Stack style={styles.form}>
            <Text ref={heading} variant='title' role='heading' aria-level={1}>
              {title}
            </Text>
            <DeviceNotices />
            {children}
            <Chips
              label={t('auth.language')}
              options={LANGUAGES}
              value={currentLanguage()}
              onChange={setLanguage}
              style={styles.languages}
            />
          </Stack>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
    backgroundColor: colors.band,
  },
  centred: { textAlign: 'center' },
  side: { alignItems: 'center', justifyContent: 'center' },
  form: { width: '100%', maxWidth: widths.narrow, padding: space.xl },
  languages: { justifyContent: 'center' },
});

export default WelcomePage;
