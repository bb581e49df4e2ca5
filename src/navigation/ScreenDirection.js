import { StyleSheet } from 'react-native';
import { can } from '../../domain/roles';
import Direction from '../components/Direction';

/** A screen that `needs` more than a collector's role has no Arabic, so it is never mirrored. */
const ScreenDirection = ({ needs, style, children }) => (
  <Direction isLeftToRight={needs && !can('field', needs)} style={[styles.screen, style]}>
    {children}
  </Direction>
);

const styles = StyleSheet.create({ screen: { flex: 1 } });

export default ScreenDirection;
