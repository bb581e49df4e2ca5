import { StyleSheet, View } from 'react-native';
import { colors, sizes, space } from '../themes';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import { inFlow } from './webLayout';

const ICONS = {
  checkbox: ['check-box-outline-blank', 'check-box'],
  radio: ['radio-button-unchecked', 'radio-button-checked'],
};

/** A tick box or, with `role='radio'`, one of several. `onChange` gets the state asked for. */
const Choice = ({ label, hint, role = 'checkbox', checked, onChange, style, ...rest }) => (
  <Touchable
    role={role}
    label={label}
    aria-checked={Boolean(checked)}
    onPress={() => onChange(!checked)}
    style={[styles.row, style]}
    {...rest}
  >
    <Icon name={ICONS[role][checked ? 1 : 0]} color={checked ? colors.ink : colors.muted} />
    <View style={[inFlow, styles.words]}>
      <Text>{label}</Text>
      {hint ? (
        <Text variant='small' color='muted'>
          {hint}
        </Text>
      ) : null}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  words: { flexShrink: 1 },
});

export default Choice;
