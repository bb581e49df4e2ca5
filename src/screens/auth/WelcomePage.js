import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../../components/Icon';
import Inline from '../../components/Inline';
import LanguageChoice from '../../components/LanguageChoice';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import useIsWide from '../../hooks/useIsWide';
import usePageHeading from '../../hooks/usePageHeading';
import { t } from '../../i18n';
import { colors, space, widths } from '../../themes';
import DeviceNotices from '../people/DeviceNotices';

/** The frame of the screens that come before signing in. */
const WelcomePage = ({ title, children }) => {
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
            <LanguageChoice centred />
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
});

export default WelcomePage;
