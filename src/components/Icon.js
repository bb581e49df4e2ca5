import MaterialIcons from '@react-native-vector-icons/material-icons/static';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../themes';
import { useIsRightToLeft } from './Direction';
import { inFlow } from './webLayout';

const POINTS_SIDEWAYS = /^(chevron-|arrow-back|arrow-forward|send$)/;

/** A Material icon. It is decoration: whatever holds it carries the name that is read aloud. */
const Icon = ({ name, size = 24, color = colors.ink, style }) => {
  const mirror = useIsRightToLeft() && POINTS_SIDEWAYS.test(name) && styles.mirrored;
  return <MaterialIcons {...{ name, size, color }} style={[inFlow, mirror, style]} aria-hidden />;
};

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });

export default memo(Icon);
