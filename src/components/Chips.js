import { StyleSheet } from 'react-native';
import { colors, sizes, space } from '../themes';
import Inline from './Inline';
import Text from './Text';
import Touchable from './Touchable';

/** One choice among a few `{ value, label }` options, all in view: a filter or a switch of view. */
const Chips = ({ label, options, value, onChange, style }) => (
  <Inline wrap role='radiogroup' aria-label={label} style={style}>
    {options.map((option) => {
      const chosen = option.value === value;
      return (
        <Touchable
          key={String(option.value)}
          role='radio'
          label={option.label}
          aria-checked={chosen}
          onPress={() => onChange(option.value)}
          style={[styles.chip, chosen && styles.chosen]}
        >
          <Text variant='small' color={chosen ? 'page' : 'ink'}>
            {option.label}
          </Text>
        </Touchable>
      );
    })}
  </Inline>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: sizes.corner,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.ink },
});

export default Chips;
