import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Inline from '../../../components/Inline';
import ProgressBar from '../../../components/ProgressBar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { t } from '../../../i18n';
import { colors, sizes, space, tones, widths } from '../../../themes';

const Shortcut = ({ tone, icon, text, onPress }) => {
  const { color, tint } = tones[tone];
  return (
    <Touchable onPress={onPress} style={{ backgroundColor: tint }}>
      <Inline style={[styles.column, styles.shortcut]}>
        <Icon name={icon} size={20} color={color} />
        <Text variant='strong' aria-live='polite' style={[styles.wide, { color }]}>
          {text}
        </Text>
        <Icon name='chevron-right' color={color} />
      </Inline>
    </Touchable>
  );
};

/**
 * The way on and back, always under the thumb. `main` holds the props of the widest button, and
 * `shortcut` those of a strip above it. Children go above the buttons.
 */
const FillFooter = ({ progress, shortcut, main, onPrevious, onJump, children }) => (
  <View>
    {shortcut && <Shortcut {...shortcut} />}
    <ProgressBar
      label={t('fill.progress')}
      percent={(100 * progress.answered) / Math.max(progress.total, 1)}
      style={styles.progress}
    />
    <View style={[styles.column, styles.controls]}>
      {children}
      <Inline>
        {onPrevious && (
          <IconButton
            icon='chevron-left'
            label={t('fill.previous')}
            onPress={onPrevious}
            style={styles.square}
          />
        )}
        {onJump && (
          <IconButton
            icon='format-list-numbered'
            label={t('fill.pages')}
            onPress={onJump}
            style={styles.square}
          />
        )}
        <Button {...main} style={styles.wide} />
      </Inline>
    </View>
  </View>
);

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: widths.reading,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  shortcut: { minHeight: sizes.target },
  progress: { height: 4, borderRadius: 0 },
  controls: { gap: space.sm, paddingVertical: space.sm },
  square: { width: sizes.control, height: sizes.control, backgroundColor: colors.card },
  wide: { flex: 1 },
});

export default FillFooter;
