import { useEffect, useEffectEvent, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { onWindowBack } from '../device/desk';
import { afterModalCloses, modalsTakeTurns } from '../device/modals';
import useIsWide from '../hooks/useIsWide';
import { t } from '../i18n';
import { colors, sizes, space } from '../themes';
import Direction from './Direction';
import IconButton from './IconButton';
import Text from './Text';
import ToastHost from './ToastHost';

/** A tap beside a sheet that has only just opened is the rest of the one that opened it. */
const DOUBLE_TAP_MS = 500;
const ASIDE_WIDTH = 420;

/**
 * The look of a sheet: it rises from the bottom of a phone, and is a dialog on a wide screen. There,
 * an `aside` stays in view beside the scrolling children.
 */
const SheetFrame = ({ title, onClose, footer, scroll = true, tall, aside, children, above }) => {
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const [openedAt] = useState(Date.now);
  // This sheet may be taking the place of another.
  const [isItsTurn, setIsItsTurn] = useState(!modalsTakeTurns());
  useEffect(() => afterModalCloses(() => setIsItsTurn(true)), []);
  const close = useEffectEvent(onClose);
  useEffect(() => onWindowBack(() => close()), []);
  if (!isItsTurn) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={wide || modalsTakeTurns() ? 'none' : 'slide'}
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior='padding'
        style={[styles.screen, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          aria-hidden
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => Date.now() - openedAt > DOUBLE_TAP_MS && onClose()}
        />
        <Direction
          style={[
            styles.panel,
            wide && styles.dialog,
            tall && styles.tall,
            aside && styles.withAside,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.top}>
            {/* Unless an input asks for it, the focus starts here, where Enter closes nothing. */}
            <Text variant='title' role='heading' aria-level={2} tabIndex={-1} style={styles.title}>
              {title}
            </Text>
            <IconButton icon='close' label={t('common.close')} onPress={onClose} />
          </View>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
          {aside && (
            <ScrollView tabIndex={0} style={styles.aside} contentContainerStyle={styles.asideBody}>
              {aside}
            </ScrollView>
          )}
        </Direction>
      </KeyboardAvoidingView>
      <ToastHost />
      {above}
    </Modal>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center', alignItems: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.page,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
  },
  dialog: {
    width: 560,
    marginBottom: space.xl,
    borderRadius: sizes.corner,
    borderTopLeftRadius: sizes.corner,
    borderTopRightRadius: sizes.corner,
  },
  withAside: { width: 560 + ASIDE_WIDTH, maxWidth: '96%', paddingRight: ASIDE_WIDTH },
  aside: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: ASIDE_WIDTH,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
  asideBody: { padding: space.lg },
  tall: { height: 720 },
  top: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingStart: space.lg },
  title: { flex: 1, outlineStyle: 'solid', outlineWidth: 0, paddingVertical: space.sm },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  footer: { padding: space.lg, paddingTop: space.sm, gap: space.sm },
});

export default SheetFrame;
