import { memo } from 'react';
import { Keyboard, PixelRatio, StyleSheet } from 'react-native';
import { colors, sizes, space } from '../../themes';
import Text from '../Text';
import Touchable from '../Touchable';
import { inFlow } from '../webLayout';
import { StoredPicture, usePictureFinder } from './FormPicture';

const LETTER_WIDTH = 8;
const MIN_TILE_WIDTH = 48;

/** Room for the longest word of any label, and for the longest label on three lines. */
export const tileWidthFor = (choices) => {
  const letters = choices.flatMap(({ label }) => [
    label.length / 3,
    ...label.split(/\s/).map((word) => word.length),
  ]);
  const text = Math.max(...letters) * LETTER_WIDTH * PixelRatio.getFontScale();
  return Math.max(MIN_TILE_WIDTH, Math.ceil(text) + 12);
};

/** An option that stands beside its fellows: a step of a scale, or a picture. `width` is its least. */
const OptionTile = ({ value, label, picture, role = 'radio', checked, width, onChoose }) => {
  const file = usePictureFinder()(picture);
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={checked}
      onPress={() => {
        if (Keyboard.isVisible()) Keyboard.dismiss();
        onChoose(value);
      }}
      style={[
        inFlow,
        styles.tile,
        { flexBasis: width },
        file && styles.framed,
        checked && styles.checked,
      ]}
    >
      {file && <StoredPicture file={file} style={styles.picture} />}
      <Text variant='small' color={checked ? 'page' : 'ink'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.target,
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: sizes.corner,
  },
  framed: { maxWidth: '50%', justifyContent: 'flex-start' },
  checked: { backgroundColor: colors.ink, borderColor: colors.ink },
  picture: { height: 112, borderRadius: 2 },
  label: { fontWeight: '500', textAlign: 'center' },
});

export default memo(OptionTile);
