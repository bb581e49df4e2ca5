import { I18nManager, StyleSheet } from 'react-native';
import Bar from 'react-native-progress/Bar';
import { colors } from '../themes';
import { useIsRightToLeft } from './Direction';

// The library fills from the side where the phone's own language starts, whatever the app's is.
const FILLS_FROM_RIGHT = Boolean(I18nManager.isRTL);

/** `percent` runs from 0 to 100; `label` says what it measures. */
const ProgressBar = ({ percent, label, color = colors.good, track = colors.divider, style }) => (
  <Bar
    progress={percent / 100}
    animated={false}
    width={null}
    height={8}
    borderWidth={0}
    color={color}
    unfilledColor={track}
    style={[style, useIsRightToLeft() !== FILLS_FROM_RIGHT && styles.mirrored]}
    role='progressbar'
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(percent)}
  />
);

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default ProgressBar;
