import MaterialIcons from '@react-native-vector-icons/material-icons/static';
import { memo } from 'react';
import { colors } from '../themes';
import { inFlow } from './webLayout';

/** A Material icon. It is decoration: whatever holds it carries the name that is read aloud. */
const Icon = ({ name, size = 24, color = colors.ink, style }) => (
  <MaterialIcons name={name} size={size} color={color} style={[inFlow, style]} aria-hidden />
);

export default memo(Icon);
