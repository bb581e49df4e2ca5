import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, space, widths } from '../themes';
import Notice from './Notice';
import { passToastOn } from './toast';

const draw = ({ type, text1, isVisible }) =>
  isVisible ? <Notice tone={type} text={text1} style={styles.toast} /> : null;

const LOOKS = { good: draw, error: draw, success: draw };

/** Draws toasts. Nothing outside a modal can cover it, so every sheet has a host of its own. */
const ToastHost = () => {
  // A sheet often closes just after raising a toast.
  useEffect(() => passToastOn, []);
  const { top } = useSafeAreaInsets();
  return <Toast config={LOOKS} topOffset={top + 64} visibilityTime={3000} />;
};

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: widths.narrow,
    padding: space.lg,
    boxShadow: `0 2px 8px ${colors.scrim}`,
  },
});

export default ToastHost;
