import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const TEXT_COLOR = { main: 'page', good: 'page', outlined: 'action', tinted: 'ink', plain: 'ink' };

/**
 * `kind` is `main` (one per screen), `outlined`, `plain`, or `tinted` where crimson would pass for
 * an error. `good` is for approving. A `compact` button hugs its title.
 * `label` names it for screen readers where the title alone is not enough.
 */
const Button = ({ title, label = title, kind = 'main', icon, compact, busy, style, ...rest }) => {
  const color = TEXT_COLOR[kind];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
      {...rest}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!busy && icon && <Icon name={icon} size={20} color={colors[color]} />}
      <Text variant='strong' color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: sizes.corner,
  },
  main: { backgroundColor: colors.action },
  good: { backgroundColor: colors.good },
  outlined: { borderWidth: 1, borderColor: colors.action, backgroundColor: colors.page },
  tinted: { borderWidth: 1, borderColor: colors.muted, backgroundColor: colors.card },
  plain: { paddingHorizontal: space.sm },
  compact: { minHeight: sizes.target, alignSelf: 'flex-start' },
  title: { flexShrink: 1, textAlign: 'center' },
});

export default Button;
