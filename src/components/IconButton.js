import { StyleSheet } from 'react-native';
import { sizes } from '../themes';
import Icon from './Icon';
import Touchable from './Touchable';

/** A thumb-sized icon. It needs a `label`, since it shows no words. */
const IconButton = ({ icon, color, style, children, ...rest }) => (
  <Touchable style={[styles.button, style]} {...rest}>
    <Icon name={icon} color={color} />
    {children}
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.corner,
  },
});

export default IconButton;
