import { memo } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../themes';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';
import { inFlow } from '../webLayout';
import { choiceIcon } from './choices';

/** An option of a question. A chosen one turns dark, which shows in sunlight where a tick does not. */
const OptionButton = ({ value, label, hint, role = 'radio', checked, onChoose, style }) => (
  <Touchable
    role={role}
    label={label}
    aria-checked={checked}
    onPress={() => {
      if (Keyboard.isVisible()) Keyboard.dismiss();
      onChoose(value);
    }}
    style={[inFlow, styles.option, checked && styles.checked, style]}
  >
    <Icon name={choiceIcon(role, checked)} color={checked ? colors.page : colors.muted} />
    <Text variant='strong' color={checked ? 'page' : 'ink'} style={styles.label}>
      {label}
      {hint ? <Text variant='small' color={checked ? 'page' : 'muted'}>{`\n${hint}`}</Text> : null}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
  },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
  label: { flex: 1 },
});

export default memo(OptionButton);
