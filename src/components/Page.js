import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space, widths } from '../themes';
import Button from './Button';
import PageContext from './PageContext';
import PageHeader from './PageHeader';
import StandInNotice from './StandInNotice';
import SyncBanner from './sync/SyncBanner';

/**
 * The frame of every screen. The header takes `title`, `subtitle`, `onBack`, `actions` (icon
 * buttons) and `search` (from useSearch, with a `label`). Children scroll, spaced and at most
 * `width` wide, unless `scroll` is false. `footer` stays in view; `add` is the floating button.
 * A `textOnly` page takes the focus itself, so that the arrow keys can scroll it.
 */
const Page = ({
  scroll = true,
  scrollRef,
  textOnly,
  width = 'reading',
  footer,
  add,
  children,
  ...header
}) => {
  const { aboveTabs, guide } = useContext(PageContext);
  const { bottom, left, right } = useSafeAreaInsets();
  const column = [styles.column, { maxWidth: widths[width] }];
  const clear = { paddingBottom: aboveTabs ? 0 : bottom, paddingLeft: left, paddingRight: right };
  return (
    <KeyboardAvoidingView behavior='padding' style={styles.page}>
      <PageHeader {...header} />
      <StandInNotice />
      <SyncBanner />
      <View style={[styles.page, clear]}>
        {guide}
        <View style={styles.page}>
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              tabIndex={textOnly ? 0 : undefined}
              keyboardShouldPersistTaps='handled'
              contentContainerStyle={[column, styles.content, add && styles.clearOfButton]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {add && <Button icon='add' {...add} style={styles.floating} />}
        </View>
        {footer && (
          <View style={styles.footer}>
            <View style={[column, styles.footerContent]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', alignSelf: 'center' },
  content: { padding: space.lg, gap: space.lg },
  clearOfButton: { paddingBottom: 88 },
  floating: { position: 'absolute', end: space.lg, bottom: space.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider },
  footerContent: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.sm },
});

export default Page;
